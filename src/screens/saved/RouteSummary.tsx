import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@/api/types';
import { DownloadRow } from '@/components/offline/DownloadRow';
import { WayTypeBar } from '@/components/route/WayTypeBar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StatRow } from '@/components/ui/StatRow';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { getRouteSizeBytes, type SavedRoute } from '@/offline/savedRoute';
import { spacing } from '@/theme';
import { formatByteCount, formatDuration } from '@/utils/format';

import { OfflineBadge } from './OfflineBadge';

interface RouteSummaryProps {
  savedRoute: SavedRoute;
  route: Route;
  hazardCount: number;
}

export function RouteSummary({
  savedRoute,
  route,
  hazardCount,
}: RouteSummaryProps) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const hasWayTypes = route.sections.length > 0;
  // All steps but `depart` and `arrive`.
  const turnCount = route.steps.length - 2;
  return (
    <View style={styles.summary}>
      <AppText role='heading' variant='title'>
        {savedRoute.name}
      </AppText>
      <View style={styles.badges}>
        <OfflineBadge savedRoute={savedRoute} />
        <Badge label={formatByteCount(getRouteSizeBytes(savedRoute))} />
        {hasWayTypes && (
          <Badge
            icon='bike'
            label={t('offline.cycleShare', { percent: route.cycleSharePct })}
          />
        )}
        {hazardCount > 0 && (
          <Badge
            tone='warning'
            icon='alert-outline'
            label={t('offline.hazards', { count: hazardCount })}
          />
        )}
      </View>
      <Card style={styles.stats}>
        <StatRow
          stats={[
            {
              value: formatDistance(route.distanceM),
              label: t('offline.stats.distance'),
            },
            {
              value: formatDuration(route.durationS),
              label: t('offline.stats.time'),
            },
            {
              value: String(turnCount),
              label: t('offline.stats.turns', { count: turnCount }),
            },
          ]}
        />
        {hasWayTypes && <WayTypeBar route={route} />}
      </Card>
      <DownloadRow savedRoute={savedRoute} />
      <SectionTitle title={t('offline.steps')} />
      {!hasWayTypes && (
        <AppText variant='caption' color='textMuted'>
          {t('offline.derivedSteps')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stats: { marginTop: spacing.xs, padding: spacing.md },
});
