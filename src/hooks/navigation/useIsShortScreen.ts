import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsLargeText } from '@/hooks/common/useFontScale';

const MIN_TALL_SCREEN_HEIGHTS = { regularText: 720, largeText: 840 };

/** True where Navigation must save height, so that the road ahead stays visible. */
export function useIsShortScreen(): boolean {
  const textSize = useIsLargeText() ? 'largeText' : 'regularText';
  return useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHTS[textSize];
}

/** True where large text on a short screen leaves room only for the essentials. */
export function useIsMinimalLayout(): boolean {
  const isLargeText = useIsLargeText();
  return useIsShortScreen() && isLargeText;
}
