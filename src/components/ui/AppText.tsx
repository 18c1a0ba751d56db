import { Text, type TextProps } from 'react-native';

import { typography, useTheme, type ColorName } from '@/theme';

/** Titles are large already and scale less, as the system's own do. */
const MAX_TEXT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  hero: 1.1,
  display: 1.4,
  title: 1.6,
};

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
      maxFontSizeMultiplier={MAX_TEXT_SCALES[variant] ?? 2}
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
