import { StyleSheet } from 'react-native';

import {
  radius,
  shadows,
  sizes,
  useStyles,
  type ColorName,
  type Palette,
} from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const DEFAULT_SIZES = {
  plain: sizes.touchTarget,
  floating: sizes.touchTarget,
  outlined: sizes.button,
};

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  variant?: keyof typeof DEFAULT_SIZES;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  size = DEFAULT_SIZES[variant],
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon
        name={icon}
        size={size >= sizes.ridingTouchTarget ? 30 : 24}
        color={isDisabled ? 'borderStrong' : color}
      />
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
    plain: { borderRadius: radius.pill },
    floating: {
      borderRadius: radius.pill,
      backgroundColor: colors.surface,
      ...shadows.floating,
    },
    outlined: {
      borderRadius: radius.lg,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
