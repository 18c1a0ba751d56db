import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 10, md: 14, lg: 18, xl: 28, pill: 999 };

export const sizes = { touchTarget: 48, button: 54, ridingTouchTarget: 64 };

export const typography = {
  hero: { fontSize: 52, lineHeight: 58, fontWeight: '700', letterSpacing: -1 },
  display: {
    fontSize: 30,
    lineHeight: 36,
    fontWeight: '700',
    letterSpacing: -0.5,
  },
  title: {
    fontSize: 23,
    lineHeight: 29,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

/** Text follows the system's size up to this factor. */
export const MAX_FONT_SCALE = 2;

/** Display type gains as many points as body text does, as on iOS, instead of doubling. */
export function getMaxFontScale(variant: keyof typeof typography): number {
  const { fontSize } = typography[variant];
  if (fontSize < typography.title.fontSize) return MAX_FONT_SCALE;
  return 1 + (typography.body.fontSize * (MAX_FONT_SCALE - 1)) / fontSize;
}

// The faint white ring outlines a dark element on the dark map, where a shadow is invisible.
export const shadows = {
  floating: {
    boxShadow:
      '0 0 0 1px rgba(255, 255, 255, 0.14), 0 2px 10px rgba(15, 20, 28, 0.16)',
  },
  sheet: {
    boxShadow:
      '0 0 0 1px rgba(255, 255, 255, 0.1), 0 -2px 18px rgba(15, 20, 28, 0.14)',
  },
};

export const pressedStyle = { opacity: 0.7 };
