import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useRouteOptions } from '@/hooks/routeOptions/useRouteOptions';
import {
  SHEET_HANDLE_HEIGHT,
  useRouteSheet,
} from '@/hooks/routeOptions/useRouteSheet';
import { useTripOrigin } from '@/hooks/routeOptions/useTripOrigin';
import type { RootScreenProps } from '@/navigators/types';
import { radius, shadows, spacing, useStyles, type Palette } from '@/theme';

import { RouteDetails } from './RouteDetails';
import { RouteFailureNotice } from './RouteFailureNotice';
import { RouteList } from './RouteList';
import { RouteListPlaceholder } from './RouteListPlaceholder';
import { RouteOptionsMap } from './RouteOptionsMap';
import { TripActions } from './TripActions';
import { TripHeader } from './TripHeader';

export function RouteOptionsScreen({
  navigation,
  route: { params },
}: RootScreenProps<'RouteOptions'>) {
  const { destination } = params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { origin, isMapCenter, planFromMapCenter } = useTripOrigin();
  const { routes, selectedRoute, failure, selectRoute, retry } =
    useRouteOptions(origin, destination);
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
      <View style={[styles.back, { top: insets.top + spacing.sm }]}>
        <IconButton
          variant='floating'
          icon='arrow-left'
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      </View>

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
              isExpanded={sheet.isExpanded}
              onToggle={sheet.toggle}
            />
            {selectedRoute && (
              <RouteList
                routes={routes}
                selectedRoute={selectedRoute}
                onSelect={selectRoute}
              />
            )}
            {failure && (
              <RouteFailureNotice failure={failure} onRetry={retry} />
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
    back: { position: 'absolute', left: spacing.lg },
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
