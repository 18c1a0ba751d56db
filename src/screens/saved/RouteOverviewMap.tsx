import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Hazard } from '@/api/types';
import { HazardMarkers } from '@/components/hazards/HazardMarkers';
import { AppMap } from '@/components/map/AppMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { RouteLine } from '@/components/map/RouteLine';
import { StartMarker } from '@/components/map/StartMarker';
import type { RouteDetails } from '@/offline/savedRoute';

/** A longer route may not fit the view at the lowest stored zoom. */
const MAX_STORED_OVERVIEW_DISTANCE_M = 25_000;

interface RouteOverviewMapProps {
  details: RouteDetails;
  hazards: Hazard[];
  isMapStored: boolean;
  coveredHeight: number;
}

export function RouteOverviewMap({
  details: { route, origin, destination },
  hazards,
  isMapStored,
  coveredHeight,
}: RouteOverviewMapProps) {
  const { top } = useSafeAreaInsets();
  const padding = useMemo(
    () => ({ top, bottom: coveredHeight }),
    [top, coveredHeight],
  );
  const { coordinates } = route.geometry;
  return (
    <AppMap
      fitPositions={coordinates}
      padding={padding}
      prefersStoredTiles={
        isMapStored && route.distanceM <= MAX_STORED_OVERVIEW_DISTANCE_M
      }
    >
      <RouteLine positions={coordinates} variant='selected' />
      <HazardMarkers hazards={hazards} />
      <StartMarker coordinate={origin} />
      <DestinationMarker coordinate={destination} />
    </AppMap>
  );
}
