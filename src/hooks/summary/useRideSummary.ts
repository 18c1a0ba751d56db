import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { findRide, type RideRecord } from '@/database/rideRepository';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectMarksToReview } from '@/store/marks/marksSlice';

/** `ride` is undefined while it loads, and null when it cannot be read. The marks do not depend on it. */
export function useRideSummary(rideId: string) {
  const { database } = useServices();
  const [ride, setRide] = useState<RideRecord | null>();
  const marks = useAppSelector(
    (state) =>
      selectMarksToReview(state).filter((mark) => mark.rideId === rideId),
    shallowEqual,
  );

  useEffect(() => {
    findRide(database, rideId).then(setRide, () => setRide(null));
  }, [database, rideId]);

  return { ride, marks };
}
