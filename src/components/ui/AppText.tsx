import { Text, type TextProps } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useFontScale';
import { getMaxFontScale, typography, useTheme, type ColorName } from '@/theme';

export interface AppTextProps extends Omit<TextProps, 'maxFontSizeMultiplier'> {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that a changing number keeps its width. */
  isNumeric?: boolean;
  /** Like `numberOfLines`, except that large text wraps in full. */
  softLineLimit?: number;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  softLineLimit,
  style,
  ...props
}: AppTextProps) {
  const isLargeText = useIsLargeText();
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      numberOfLines={isLargeText ? undefined : softLineLimit}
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
