import { convertLength } from '@turf/helpers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { StatRow } from '@/components/ui/StatRow';
import type { RideRecord } from '@/database/rideRepository';
import { useAppSelector } from '@/store/hooks';
import { selectUnits } from '@/store/settings/settingsSlice';
import { spacing } from '@/theme';
import { formatDistance, formatDuration } from '@/utils/format';

const LENGTH_UNITS = { km: 'kilometers', mi: 'miles' } as const;

function RideStats({ ride }: { ride: RideRecord }) {
  const { t } = useTranslation();
  const units = useAppSelector(selectUnits);
  const endedAtMs = ride.endedAtMs ?? ride.updatedAtMs;
  const durationS = Math.max(
    1,
    (endedAtMs - ride.startedAtMs - ride.pausedMs) / 1000,
  );
  const speed =
    convertLength(ride.riddenDistanceM, 'meters', LENGTH_UNITS[units]) /
    (durationS / 3600);
  return (
    <Card>
      <StatRow
        stats={[
          {
            value: formatDistance(ride.riddenDistanceM, units),
            label: t('summary.stats.distance'),
          },
          { value: formatDuration(durationS), label: t('summary.stats.time') },
          { value: speed.toFixed(0), label: t(`summary.stats.speed.${units}`) },
        ]}
      />
    </Card>
  );
}

export function RideOverview({ ride }: { ride: RideRecord | null }) {
  const { t } = useTranslation();
  const hasArrived = ride?.state === 'arrived';
  return (
    <>
      <View style={styles.header}>
        <Decoration>
          <IconCircle
            name={hasArrived ? 'flag-checkered' : 'bike'}
            tone={hasArrived ? 'success' : 'primary'}
            size={56}
          />
        </Decoration>
        <View style={styles.texts}>
          <AppText role='heading' variant='display'>
            {t(hasArrived ? 'summary.arrived' : 'summary.ended')}
          </AppText>
          {ride && (
            <AppText color='textMuted' softLineLimit={2}>
              {hasArrived
                ? ride.destination.name
                : t('summary.towards', { name: ride.destination.name })}
            </AppText>
          )}
        </View>
      </View>
      {ride && <RideStats ride={ride} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
  texts: { flex: 1 },
});
