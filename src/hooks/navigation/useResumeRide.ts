import { showSaveFailure } from '@/components/feedback/saveFailure';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { resumeRide } from '@/store/ride/rideActions';
import {
  selectActiveRide,
  selectInterruptedRide,
} from '@/store/ride/rideSlice';
import { endInterruptedRide } from '@/store/ride/rideStorage';

import { useRideNavigation } from './useRideNavigation';

export function useResumeRide() {
  const dispatch = useAppDispatch();
  const { openNavigation, openSummary } = useRideNavigation();
  const interrupted = useAppSelector(selectInterruptedRide);
  const runningDestination = useAppSelector(
    (state) => selectActiveRide(state)?.guidance.destination,
  );

  function openRide(): void {
    void dispatch(resumeRide());
    openNavigation();
  }

  async function endAndOpenSummary(): Promise<void> {
    if (!interrupted) return;
    try {
      await dispatch(endInterruptedRide());
      openSummary(interrupted.id);
    } catch {
      showSaveFailure();
    }
  }

  return {
    destination: runningDestination ?? interrupted?.destination ?? null,
    isInterrupted: interrupted !== null,
    openRide,
    endAndOpenSummary,
  };
}
