import { useMemo, useState } from 'react';

import type { Coordinate, Hazard } from '@/api/types';
import { HazardDetailsDialog } from '@/components/hazards/HazardDetailsDialog';
import { HazardMarkers } from '@/components/hazards/HazardMarkers';
import { AppMap } from '@/components/map/AppMap';
import { CurrentPosition } from '@/components/map/CurrentPosition';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { RouteLine } from '@/components/map/RouteLine';
import { StartMarker } from '@/components/map/StartMarker';
import type { RouteOption } from '@/guidance/routeScore';
import type { MapPadding } from '@/services/map';
import { toPosition } from '@/utils/geo';

interface RouteOptionsMapProps {
  origin: Coordinate | null;
  destination: Coordinate;
  isOriginMapCenter: boolean;
  routes: RouteOption[];
  selectedRoute: RouteOption | undefined;
  padding: MapPadding;
  onSelect(index: number): void;
}

export function RouteOptionsMap({
  origin,
  destination,
  isOriginMapCenter,
  routes,
  selectedRoute,
  padding,
  onSelect,
}: RouteOptionsMapProps) {
  const [selectedHazard, setSelectedHazard] = useState<Hazard | null>(null);
  const fitPositions = useMemo(
    () => [
      toPosition(origin ?? destination),
      toPosition(destination),
      ...routes.flatMap((route) => route.geometry.coordinates),
    ],
    [origin, destination, routes],
  );
  const hazards = useMemo(
    () => [
      ...new Map(
        routes
          .flatMap((route) => route.hazards)
          .map((hazard) => [hazard.id, hazard]),
      ).values(),
    ],
    [routes],
  );
  return (
    <>
      <AppMap fitPositions={fitPositions} padding={padding}>
        {routes
          .filter((route) => route !== selectedRoute)
          .map((route) => (
            <RouteLine
              key={route.index}
              positions={route.geometry.coordinates}
              variant='alternative'
              onPress={() => onSelect(route.index)}
            />
          ))}
        {/* Mounted last and anew, because Apple Maps draws lines in the order that they were added. */}
        {selectedRoute && (
          <RouteLine
            key={`selected ${selectedRoute.index}`}
            positions={selectedRoute.geometry.coordinates}
            variant='selected'
          />
        )}
        <HazardMarkers hazards={hazards} onPress={setSelectedHazard} />
        {origin && isOriginMapCenter && <StartMarker coordinate={origin} />}
        <CurrentPosition />
        <DestinationMarker coordinate={destination} />
      </AppMap>
      {selectedHazard && (
        <HazardDetailsDialog
          hazard={selectedHazard}
          onClose={() => setSelectedHazard(null)}
        />
      )}
    </>
  );
}
