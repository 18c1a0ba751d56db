import { useState } from 'react';

import { useHardwareBack } from '@/hooks/common/useHardwareBack';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  requestBackgroundLocationAccess,
  requestLocationAccess,
} from '@/store/location/locationActions';
import {
  selectIsLocationAllowed,
  selectLocationPermission,
} from '@/store/location/locationSlice';
import { settingsChanged } from '@/store/settings/settingsSlice';

export const ONBOARDING_PAGES = [
  'welcome',
  'location',
  'background',
  'bell',
] as const;

export type OnboardingPageName = (typeof ONBOARDING_PAGES)[number];

export function useOnboarding() {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectLocationPermission);
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  const [requestedPage, setPage] = useState<OnboardingPageName>('welcome');

  // A page whose permission is already granted is skipped, also when it was granted in the system settings.
  function getPage(): OnboardingPageName {
    if (requestedPage !== 'location' || !isLocationAllowed)
      return requestedPage;
    return permission === 'background' ? 'bell' : 'background';
  }

  useHardwareBack(requestedPage !== 'welcome', () => setPage('welcome'));

  return {
    page: getPage(),
    permission,
    setPage,
    requestLocation: () => dispatch(requestLocationAccess()),
    async requestBackgroundLocation(): Promise<void> {
      await dispatch(requestBackgroundLocationAccess());
      setPage('bell');
    },
    finishOnboarding: () =>
      void dispatch(settingsChanged({ hasCompletedOnboarding: true })),
  };
}
