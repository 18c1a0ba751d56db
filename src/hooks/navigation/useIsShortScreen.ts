import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TALL_SCREEN_HEIGHT = 720;

/** True where Navigation must save height, so that the road ahead stays visible. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < MIN_TALL_SCREEN_HEIGHT;
}
