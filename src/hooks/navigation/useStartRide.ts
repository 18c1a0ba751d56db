import { useAppDispatch } from '@/store/hooks';
import { startRide, type RidePlan } from '@/store/ride/rideActions';

import { useRideNavigation } from './useRideNavigation';

/** Returns a function that starts the ride and opens Navigation. */
export function useStartRide(): (plan: RidePlan) => Promise<void> {
  const dispatch = useAppDispatch();
  const { openNavigation } = useRideNavigation();
  return async (plan) => {
    const saving = dispatch(startRide(plan));
    openNavigation();
    await saving;
  };
}
