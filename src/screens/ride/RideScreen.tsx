import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Hazard } from '@/api/types';
import { HazardDetailsDialog } from '@/components/hazards/HazardDetailsDialog';
import { PendingMarksBanner } from '@/components/hazards/PendingMarksBanner';
import { ViewportHazards } from '@/components/hazards/ViewportHazards';
import { AppMap } from '@/components/map/AppMap';
import { CurrentPosition } from '@/components/map/CurrentPosition';
import { DestinationMarker } from '@/components/map/DestinationMarker';
import { useMapCreditClearance } from '@/components/map/MapCredit';
import { ResumeRideBanner } from '@/components/ride/ResumeRideBanner';
import { IconButton } from '@/components/ui/IconButton';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useMeasuredHeight } from '@/hooks/common/useMeasuredHeight';
import { useOpenRouteOptions } from '@/hooks/common/useOpenRouteOptions';
import { useDroppedPin } from '@/hooks/ride/useDroppedPin';
import { useRideMap } from '@/hooks/ride/useRideMap';
import { useAppSelector } from '@/store/hooks';
import { selectInterruptedRide, selectIsRiding } from '@/store/ride/rideSlice';
import { sizes, spacing } from '@/theme';

import { FavouriteShortcuts } from './FavouriteShortcuts';
import { MapNotice } from './MapNotice';
import { PinCard } from './PinCard';
import { SearchPill } from './SearchPill';

export function RideScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const openRouteOptions = useOpenRouteOptions();
  const { mapRef, ...map } = useRideMap();
  const { pin, isFindingAddress, dropPin, removePin } = useDroppedPin();
  const hasUnfinishedRide = useAppSelector(
    (state) => selectIsRiding(state) || selectInterruptedRide(state) !== null,
  );
  const [selectedHazard, setSelectedHazard] = useState<Hazard | null>(null);
  const creditClearance = useMapCreditClearance();
  const [cardHeight, measureCard] = useMeasuredHeight(0);

  // A native map need not move its camera when its padding changes.
  const centerPin = useEffectEvent(() => {
    if (pin) map.showCamera({ center: pin });
  });
  useEffect(() => centerPin(), [cardHeight]);

  // One card at a time, so that the map stays visible.
  const actionCard = pin ? (
    <PinCard
      pin={pin}
      isFindingAddress={isFindingAddress}
      onShowRoutes={() => openRouteOptions(pin)}
      onClose={removePin}
    />
  ) : (
    hasUnfinishedRide && <ResumeRideBanner />
  );
  // With large text the notice shares the card's slot, and the map centres above that slot.
  const notice = (
    <MapNotice
      isLocating={map.isLocating}
      isOutsideCoverage={map.isOutsideCoverage}
      fallback={isLargeText && <PendingMarksBanner />}
    />
  );
  const hasLargeActionCard = isLargeText && !!actionCard;

  return (
    <View style={styles.screen}>
      <AppMap
        ref={mapRef}
        initialCamera={map.initialCamera}
        padding={{
          top: insets.top + sizes.button,
          bottom: isLargeText ? cardHeight : 0,
        }}
        onViewportChange={map.handleViewportChange}
        onPan={map.stopFollowing}
        onPress={removePin}
        onLongPress={(coordinate) => {
          dropPin(coordinate);
          map.showCamera({ center: coordinate });
        }}
      >
        {map.viewport && (
          <ViewportHazards
            viewport={map.viewport}
            onSelect={setSelectedHazard}
            onZoomTo={map.showCamera}
          />
        )}
        <CurrentPosition />
        {pin && <DestinationMarker coordinate={pin} />}
      </AppMap>

      <View style={[styles.top, { paddingTop: insets.top + spacing.sm }]}>
        <SearchPill />
        {!hasLargeActionCard && (
          <FavouriteShortcuts onSelect={openRouteOptions} />
        )}
        {!isLargeText && <View style={styles.notice}>{notice}</View>}
      </View>

      <View
        style={[
          styles.bottom,
          isLargeText
            ? { gap: creditClearance }
            : { paddingBottom: creditClearance },
        ]}
      >
        <View style={styles.locate}>
          <IconButton
            variant='floating'
            size={sizes.button}
            color='primary'
            icon={map.isCentered ? 'crosshairs-gps' : 'crosshairs'}
            label={t('planning.map.locate')}
            onPress={map.showPosition}
          />
        </View>
        {isLargeText ? (
          <View onLayout={measureCard} style={styles.largeCard}>
            {actionCard || notice}
          </View>
        ) : (
          actionCard || <PendingMarksBanner />
        )}
      </View>
      {selectedHazard && (
        <HazardDetailsDialog
          hazard={selectedHazard}
          onClose={() => setSelectedHazard(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  top: { gap: spacing.xs, pointerEvents: 'box-none' },
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.xs },
  bottom: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  largeCard: { paddingBottom: spacing.sm },
  locate: { alignSelf: 'flex-end' },
});
