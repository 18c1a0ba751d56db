import { createSelector } from '@reduxjs/toolkit';
import { bbox } from '@turf/bbox';

import type { BoundingBox } from '@/api/types';

import type { RootState } from '..';
import { selectIsForeground, selectIsOnline } from '../app/appSlice';
import { selectActiveRoute } from '../ride/rideSlice';
import { selectViewedBbox } from './hazardsSlice';

/** Covers the hazards beside a route's outermost points, up to about 75° of latitude. */
const ROUTE_MARGIN_DEG = 0.001;

const selectRouteBbox = createSelector(
  (state: RootState) => selectActiveRoute(state)?.geometry,
  (geometry): BoundingBox | null => {
    if (!geometry) return null;
    const [west, south, east, north] = bbox(geometry);
    return [
      Math.max(-180, west - ROUTE_MARGIN_DEG),
      Math.max(-90, south - ROUTE_MARGIN_DEG),
      Math.min(180, east + ROUTE_MARGIN_DEG),
      Math.min(90, north + ROUTE_MARGIN_DEG),
    ];
  },
);

/** The area to receive new reports for, or null while the stream must be closed. */
export function selectStreamBbox(state: RootState): BoundingBox | null {
  if (!selectIsOnline(state)) return null;
  return (
    selectRouteBbox(state) ??
    (selectIsForeground(state) ? selectViewedBbox(state) : null)
  );
}
