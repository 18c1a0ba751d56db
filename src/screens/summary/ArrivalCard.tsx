import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMap } from '@/components/map/AppMap';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { RouteLine } from '@/components/map/RouteLine';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { RideRecord } from '@/database/rideRepository';

const DESTINATION_ZOOM = 15;

/** The finished ride on a still map, for an arrival that left no marks to review. */
export function ArrivalCard({ ride }: { ride: RideRecord }) {
  const { t } = useTranslation();
  const { destination, route, rerouteCount } = ride;
  // After a reroute, the stored route is only the last part of the ride.
  const positions =
    rerouteCount === 0 ? route?.geometry.coordinates : undefined;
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
