import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Hazard } from '@/api/types';
import { HazardMarkers } from '@/components/hazards/HazardMarkers';
import { AppMap } from '@/components/map/AppMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { RouteLine } from '@/components/map/RouteLine';
import { StartMarker } from '@/components/map/StartMarker';
import type { RouteDetails } from '@/offline/savedRoute';
import { useRegions } from '@/store/regions/regionsApi';
import { spacing } from '@/theme';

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
    () => ({ top: top + spacing.xxl, bottom: coveredHeight }),
    [top, coveredHeight],
  );
  // The stored corridor leaves the edges of an overview blank, so a server that answers is preferred.
  const hasServerAnswered = useRegions() !== undefined;
  const { coordinates } = route.geometry;
  return (
    <AppMap
      fitPositions={coordinates}
      padding={padding}
      prefersStoredTiles={isMapStored && !hasServerAnswered}
    >
      <RouteLine positions={coordinates} variant='selected' />
      <HazardMarkers hazards={hazards} />
      <StartMarker coordinate={origin} />
      <DestinationMarker coordinate={destination} />
    </AppMap>
  );
}
