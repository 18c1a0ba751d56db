import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { FloatingBackButton } from '@/components/ui/FloatingBackButton';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useRouteOptions } from '@/hooks/routeOptions/useRouteOptions';
import {
  SHEET_HANDLE_HEIGHT,
  useRouteSheet,
} from '@/hooks/routeOptions/useRouteSheet';
import { useTripOrigin } from '@/hooks/routeOptions/useTripOrigin';
import type { RootScreenProps } from '@/navigators/types';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocationAllowed } from '@/store/location/locationSlice';
import { radius, shadows, spacing, useStyles, type Palette } from '@/theme';

import { RouteDetails } from './RouteDetails';
import { RouteFailureNotice } from './RouteFailureNotice';
import { RouteList } from './RouteList';
import { RouteListPlaceholder } from './RouteListPlaceholder';
import { RouteOptionsMap } from './RouteOptionsMap';
import { SavedRouteOffer } from './SavedRouteOffer';
import { TripActions } from './TripActions';
import { TripHeader } from './TripHeader';
import { TripNotices } from './TripNotices';

export function RouteOptionsScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteOptions'>) {
  const isLargeText = useIsLargeText();
  const { destination } = params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { origin, isMapCenter, planFromMapCenter } = useTripOrigin();
  const { routes, selectedRoute, failure, selectRoute, retryPlanning } =
    useRouteOptions(origin, destination);
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  const { sheetRef, ...sheet } = useRouteSheet();

  return (
    <View style={styles.screen}>
      <RouteOptionsMap
        origin={origin}
        destination={destination}
        isOriginMapCenter={isMapCenter}
        routes={routes}
        selectedRoute={selectedRoute}
        padding={sheet.mapPadding}
        onSelect={selectRoute}
      />
      <FloatingBackButton onPress={navigation.goBack} />

      <BottomSheet
        ref={sheetRef}
        snapPoints={sheet.snapPoints}
        enableDynamicSizing={false}
        accessible={false}
        onChange={sheet.handleSnap}
        backgroundStyle={styles.sheet}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
      >
        <BottomSheetScrollView
          contentContainerStyle={{ paddingBottom: sheet.footerHeight }}
        >
          <View onLayout={sheet.measureSummary} style={styles.summary}>
            <TripHeader
              destination={destination}
              route={selectedRoute}
              isOriginMapCenter={isMapCenter}
              hasBlockingNotice={failure !== null || !isLocationAllowed}
              isExpanded={sheet.isExpanded}
              onToggle={sheet.toggleExpansion}
            />
            {/* In the footer, large notices would cover the sheet. */}
            {isLargeText && <TripNotices route={selectedRoute} />}
            {selectedRoute && (
              <RouteList
                routes={routes}
                selectedRoute={selectedRoute}
                onSelect={selectRoute}
              />
            )}
            {failure && origin && (
              <SavedRouteOffer origin={origin} destination={destination} />
            )}
            {failure && (
              <RouteFailureNotice failure={failure} onRetry={retryPlanning} />
            )}
            {!selectedRoute && !failure && (
              <RouteListPlaceholder
                label={t(
                  origin ? 'planning.routes.loading' : 'planning.map.locating',
                )}
              />
            )}
            {!origin && !isMapCenter && (
              <Button
                variant='text'
                size='compact'
                label={t('planning.routes.planFromMapCentre')}
                onPress={planFromMapCenter}
              />
            )}
          </View>
          {selectedRoute && sheet.isExpanded && (
            <RouteDetails route={selectedRoute} name={destination.name} />
          )}
        </BottomSheetScrollView>
      </BottomSheet>

      <View
        onLayout={sheet.measureFooter}
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {!isLargeText && <TripNotices route={selectedRoute} />}
        <TripActions
          origin={origin}
          destination={destination}
          route={selectedRoute}
          failure={failure}
        />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, justifyContent: 'flex-end' },
    sheet: {
      borderRadius: radius.xl,
      backgroundColor: colors.surface,
      ...shadows.sheet,
    },
    handle: { height: SHEET_HANDLE_HEIGHT },
    handleIndicator: { width: 40, backgroundColor: colors.borderStrong },
    summary: { gap: spacing.md, paddingHorizontal: spacing.lg },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      backgroundColor: colors.surface,
    },
  });
