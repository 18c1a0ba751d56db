import { memo, useMemo } from 'react';

import type { Route } from '@/api/types';
import { RouteLine } from '@/components/map/RouteLine';
import { getRouteLine, sliceLine } from '@/guidance/routeLine';

const NEAR_PART_LENGTH_M = 1000;

interface RouteProgressProps {
  route: Route;
  offsetM: number;
}

/**
 * Draws the part still to ride over the whole, faded line. A fix changes only the piece up to the next
 * multiple of NEAR_PART_LENGTH_M, so a long route is not sent to the map every second.
 */
export const RouteProgress = memo(function RouteProgress({
  route,
  offsetM,
}: RouteProgressProps) {
  const line = getRouteLine(route);
  const splitM = Math.min(
    line.lengthM,
    (Math.floor(offsetM / NEAR_PART_LENGTH_M) + 1) * NEAR_PART_LENGTH_M,
  );
  const farPositions = useMemo(
    () => sliceLine(line, { fromM: splitM, toM: line.lengthM }),
    [line, splitM],
  );
  return (
    <>
      <RouteLine variant='ridden' positions={route.geometry.coordinates} />
      {splitM < line.lengthM && (
        <RouteLine variant='selected' positions={farPositions} />
      )}
      <RouteLine
        variant='selected'
        positions={sliceLine(line, { fromM: offsetM, toM: splitM })}
      />
    </>
  );
});
