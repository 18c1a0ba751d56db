import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Coordinate, Position } from '@/api/types';
import { AppMap } from '@/components/map/AppMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { RouteLine } from '@/components/map/RouteLine';
import { StartMarker } from '@/components/map/StartMarker';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { toCoordinate } from '@/utils/geo';

const DESTINATION_ZOOM = 15;

interface ArrivalCardProps {
  destination: Coordinate;
  positions: Position[] | undefined;
}

/** The finished ride on a still map, for an arrival that left no marks to review. */
export function ArrivalCard({ destination, positions }: ArrivalCardProps) {
  const { t } = useTranslation();
  return (
    <Card layout='rows' style={styles.card}>
      <View aria-hidden style={styles.map}>
        <AppMap
          initialCamera={
            positions
              ? undefined
              : { center: destination, zoom: DESTINATION_ZOOM }
          }
          fitPositions={positions}
          isInteractive={false}
        >
          {positions && <RouteLine positions={positions} variant='selected' />}
          {positions?.[0] && (
            <StartMarker coordinate={toCoordinate(positions[0])} />
          )}
          <DestinationMarker coordinate={destination} />
        </AppMap>
      </View>
      <ListRow
        icon='bell-check-outline'
        tone='success'
        title={t('summary.noMarksTitle')}
        subtitle={t('summary.noMarksMessage')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 180, pointerEvents: 'none' },
});
