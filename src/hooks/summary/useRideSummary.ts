import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Position } from '@/api/types';
import type { Database } from '@/database/database';
import {
  findRide,
  listTrackPositions,
  type RideRecord,
} from '@/database/rideRepository';
import { useServices } from '@/services/ServicesContext';
import { useAppSelector } from '@/store/hooks';
import { selectMarksToReview } from '@/store/marks/marksSlice';

interface StoredRide {
  ride: RideRecord | null;
  /** Undefined when the rider never moved. */
  trackPositions?: Position[];
}

async function loadRide(
  database: Database,
  rideId: string,
): Promise<StoredRide> {
  const ride = await findRide(database, rideId);
  const positions = await listTrackPositions(database, rideId);
  return { ride, trackPositions: positions.length > 1 ? positions : undefined };
}

/** `ride` is undefined while it loads, and null when it cannot be read. The marks do not depend on it. */
export function useRideSummary(rideId: string) {
  const { database } = useServices();
  const [storedRide, setStoredRide] = useState<StoredRide>();
  const marks = useAppSelector(
    (state) =>
      selectMarksToReview(state).filter((mark) => mark.rideId === rideId),
    shallowEqual,
  );

  useEffect(() => {
    loadRide(database, rideId).then(setStoredRide, () =>
      setStoredRide({ ride: null }),
    );
  }, [database, rideId]);

  return { ...storedRide, marks };
}
