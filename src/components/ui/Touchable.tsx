import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { pressedStyle } from '@/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed state. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role='button'
      {...props}
      style={({ pressed }) => [style, pressed && pressedStyle]}
    />
  );
}
