import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinate, HazardCategory, Position } from '@/api/types';
import { AppMap } from '@/components/map/AppMap';
import { RouteLine } from '@/components/map/RouteLine';
import { Icon } from '@/components/ui/Icon';

import { HAZARD_ICONS } from './hazardCategories';
import { HazardPin } from './HazardPin';

const MINI_MAP_ZOOM = 16;

interface HazardMiniMapProps extends Coordinate {
  /** Null for a mark that has not been tagged. */
  category: HazardCategory | null;
  routePositions?: Position[];
}

/** A still map around one hazard. The text beside it names the place, so screen readers skip it. */
export const HazardMiniMap = memo(function HazardMiniMap({
  lat,
  lon,
  category,
  routePositions,
}: HazardMiniMapProps) {
  const center = { lat, lon };
  return (
    <View aria-hidden style={styles.map}>
      <AppMap
        initialCamera={{ center, zoom: MINI_MAP_ZOOM }}
        isInteractive={false}
      >
        {routePositions && (
          <RouteLine positions={routePositions} variant='selected' />
        )}
        <HazardPin key={category} coordinate={center} label=''>
          <Icon
            name={category ? HAZARD_ICONS[category] : 'bell-ring'}
            size={18}
            color='onHazard'
          />
        </HazardPin>
      </AppMap>
    </View>
  );
});

const styles = StyleSheet.create({
  map: { height: 128, overflow: 'hidden', pointerEvents: 'none' },
});
