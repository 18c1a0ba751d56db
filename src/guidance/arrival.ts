import type { Coordinate } from '@/api/types';
import { measureDistanceM } from '@/utils/geo';

import { isStartingLoop } from './matching';
import { getRouteLine, locateOffset } from './routeLine';
import { isOnLine } from './tracking';
import type { GuidanceState } from './types';

const ARRIVAL_DISTANCE_M = 20;
/** The line may pass its own end earlier on. Only this last part of it counts as the end. */
const FINAL_APPROACH_M = 100;

export function hasReachedDestination(
  { destination, tracking }: GuidanceState,
  position: Coordinate,
): boolean {
  const isNear = (target: Coordinate): boolean =>
    measureDistanceM(position, target) <= ARRIVAL_DISTANCE_M;
  if (!tracking) return isNear(destination);
  if (isStartingLoop(tracking)) return false;

  const line = getRouteLine(tracking.route);
  const remainingM = line.lengthM - tracking.offsetM;
  if (isOnLine(tracking) && remainingM > FINAL_APPROACH_M)
    return !tracking.keepsLine && isNear(destination);

  // Sparse or displaced fixes can miss the arrival circle, and then the rider runs out of line.
  const hasPassedEnd = tracking.status === 'onRoute' && remainingM < 1;
  return (
    isNear(destination) ||
    isNear(locateOffset(line, line.lengthM)) ||
    hasPassedEnd
  );
}
