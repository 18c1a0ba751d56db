import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NamedLocation, Route } from '@/api/types';
import { SaveOfflineButton } from '@/components/offline/SaveOfflineButton';
import { FavouriteButton } from '@/components/places/FavouriteButton';
import { Button } from '@/components/ui/Button';
import { useStartRide } from '@/hooks/navigation/useStartRide';
import type { RouteFailure } from '@/hooks/routeOptions/useRouteOptions';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocationAllowed } from '@/store/location/locationSlice';
import { spacing } from '@/theme';

interface TripActionsProps {
  origin: NamedLocation | null;
  destination: NamedLocation;
  route: Route | undefined;
  failure: RouteFailure | null;
}

export function TripActions({
  origin,
  destination,
  route,
  failure,
}: TripActionsProps) {
  const { t } = useTranslation();
  const offersCompassRide = failure !== null;
  const startRide = useStartRide();
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  return (
    <View style={styles.row}>
      <FavouriteButton location={destination} />
      {route && origin && (
        <SaveOfflineButton
          route={route}
          origin={origin}
          destination={destination}
        />
      )}
      <Button
        icon={offersCompassRide ? 'compass-outline' : 'navigation'}
        label={t(
          offersCompassRide
            ? 'planning.routes.compassRide'
            : 'planning.routes.start',
        )}
        // After a transient failure, Try again is the main action.
        variant={failure === 'other' ? 'secondary' : 'primary'}
        isDisabled={!isLocationAllowed || (!route && !offersCompassRide)}
        onPress={() => startRide({ destination, route: route ?? null })}
        style={styles.start}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  start: { flex: 1, paddingHorizontal: spacing.xs },
});
