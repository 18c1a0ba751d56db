import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        isNumeric && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
