import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Both screens replace whatever led to them, so that going back never returns to a finished plan or ride. */
export function useRideNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openNavigation: (): void =>
        navigation.reset({
          index: 1,
          routes: [{ name: 'Tabs' }, { name: 'Navigation' }],
        }),
      openSummary: (rideId: string): void =>
        navigation.reset({
          index: 1,
          routes: [
            { name: 'Tabs' },
            { name: 'RideSummary', params: { rideId } },
          ],
        }),
    }),
    [navigation],
  );
}
