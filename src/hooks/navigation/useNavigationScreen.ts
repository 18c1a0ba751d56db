import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { endRide, markHazard } from '@/store/ride/rideActions';
import { selectIsVoiceOn, toggleVoice } from '@/store/ride/rideOutput';
import { selectCurrentRide, selectIsRiding } from '@/store/ride/rideSlice';

import { useRideNavigation } from './useRideNavigation';

/** How long "You have arrived" shows before the summary opens. */
const ARRIVAL_DISPLAY_MS = 2000;

export function useNavigationScreen() {
  const dispatch = useAppDispatch();
  const { openSummary } = useRideNavigation();
  const ride = useAppSelector(selectCurrentRide);
  const isRiding = useAppSelector(selectIsRiding);
  const isVoiceOn = useAppSelector(selectIsVoiceOn);
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  // Android's back button asks, as End Ride does.
  usePreventRemove(isRiding, () => setIsConfirmingEnd(true));

  const endedRideId = ride?.isSummaryReady ? ride.id : null;
  const hasArrived = ride?.guidance.hasArrived ?? false;
  useEffect(() => {
    if (!endedRideId) return;
    const timer = setTimeout(
      () => openSummary(endedRideId),
      hasArrived ? ARRIVAL_DISPLAY_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [endedRideId, hasArrived, openSummary]);

  return {
    ride,
    isRiding,
    isVoiceOn,
    isConfirmingEnd: isConfirmingEnd && isRiding,
    requestEnd: () => setIsConfirmingEnd(true),
    cancelEnd: () => setIsConfirmingEnd(false),
    confirmEnd: () => void dispatch(endRide()),
    markHazard: () => void dispatch(markHazard('button')),
    toggleVoice: () => dispatch(toggleVoice()),
  };
}
