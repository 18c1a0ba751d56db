import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/theme';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** The factor by which the system's text size scales body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True where layouts must stack their rows and omit decoration. */
export function useIsLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
