import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Step } from '@/api/types';
import { LocationBanner } from '@/components/location/LocationBanner';
import { StepList } from '@/components/route/StepList';
import { FloatingBackButton } from '@/components/ui/FloatingBackButton';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import type { RouteDetails, SavedRoute } from '@/offline/savedRoute';
import { radius, shadows, spacing, useStyles, type Palette } from '@/theme';
import { isHazardExpired } from '@/utils/hazardAge';

import { RouteActionBar } from './RouteActionBar';
import { RouteOverviewMap } from './RouteOverviewMap';
import { RouteSummary } from './RouteSummary';

/** A long tour has over a thousand steps, so the list mounts them a page at a time. */
const STEP_PAGE_SIZE = 12;

/** A page ends only while riding, which StepList assumes before its first step. */
function paginateSteps(steps: Step[]): Step[][] {
  const pages: Step[][] = [];
  for (const step of steps) {
    const page = pages.at(-1);
    const hasRoom =
      page &&
      (page.length < STEP_PAGE_SIZE || page.at(-1)?.travelMode !== 'ride');
    if (hasRoom) page.push(step);
    else pages.push([step]);
  }
  return pages;
}

interface SavedRouteViewProps {
  savedRoute: SavedRoute;
  details: RouteDetails;
  onBack(): void;
}

export function SavedRouteView({
  savedRoute,
  details,
  onBack,
}: SavedRouteViewProps) {
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { route } = details;
  const [hazards] = useState(() =>
    route.hazards.filter(
      ({ createdAt }) => !isHazardExpired(createdAt, Date.now()),
    ),
  );
  const stepPages = useMemo(() => paginateSteps(route.steps), [route]);
  return (
    <View style={styles.screen}>
      <View style={styles.map}>
        <RouteOverviewMap
          details={details}
          hazards={hazards}
          isMapStored={savedRoute.storedTileCount > 0}
          coveredHeight={radius.xl}
        />
        <FloatingBackButton onPress={onBack} />
      </View>
      <View style={styles.sheet}>
        <FlatList
          data={stepPages}
          renderItem={renderStepPage}
          initialNumToRender={1}
          windowSize={7}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <View style={styles.header}>
              {/* In the footer, a large banner would cover the list. */}
              {isLargeText && <LocationBanner />}
              <RouteSummary
                savedRoute={savedRoute}
                route={route}
                hazardCount={hazards.length}
              />
            </View>
          }
        />
      </View>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {!isLargeText && <LocationBanner />}
        <RouteActionBar savedRoute={savedRoute} layout='footer' />
      </View>
    </View>
  );
}

const renderStepPage = ({ item }: { item: Step[] }) => (
  <StepList steps={item} />
);

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.surface },
    map: { flex: 1 },
    sheet: {
      flex: 1,
      marginTop: -radius.xl,
      paddingTop: spacing.lg,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: colors.surface,
      ...shadows.sheet,
    },
    content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
    header: { gap: spacing.md },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
