import { useEffect, useState } from 'react';

import type { MarkOutcome, Ride } from '@/store/ride/rideSlice';

const FEEDBACK_DURATION_MS = 4000;

/** Returns the outcome of the latest mark for a few seconds, and null afterwards. */
export function useMarkFeedback(
  lastMark: Ride['lastMark'],
): MarkOutcome | null {
  const [expiredMark, setExpiredMark] = useState(lastMark);
  useEffect(() => {
    if (!lastMark) return;
    const timer = setTimeout(
      () => setExpiredMark(lastMark),
      lastMark.atMs + FEEDBACK_DURATION_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [lastMark]);
  return lastMark && lastMark !== expiredMark ? lastMark.outcome : null;
}
