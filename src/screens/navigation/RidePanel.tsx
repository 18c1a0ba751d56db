import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { StatRow } from '@/components/ui/StatRow';
import { measureRemaining } from '@/guidance/display';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useMarkFeedback } from '@/hooks/navigation/useMarkFeedback';
import type { Ride } from '@/store/ride/rideSlice';
import { radius, shadows, spacing, useStyles, type Palette } from '@/theme';
import { formatClockTime, formatDuration } from '@/utils/format';

const MARK_BUTTON_LOOKS = {
  idle: { variant: 'hazard', icon: 'alert' },
  recorded: { variant: 'success', icon: 'check-bold' },
  noFix: { variant: 'destructive', icon: 'crosshairs-question' },
  failed: { variant: 'destructive', icon: 'alert-circle' },
} as const;

function RideStats({ ride }: { ride: Ride }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const { guidance, startedAtMs } = ride;
  const remaining = measureRemaining(guidance);
  const locatedAtMs = guidance.locatedAtMs ?? startedAtMs;
  const unknown = t('navigation.stats.unknown');
  return (
    <StatRow
      stats={[
        {
          label: t('navigation.stats.time'),
          value:
            remaining && !guidance.hasArrived
              ? formatDuration(remaining.durationS)
              : unknown,
        },
        {
          label: t('navigation.stats.distance'),
          value: remaining ? formatDistance(remaining.distanceM) : unknown,
        },
        {
          label: t('navigation.stats.arrival'),
          value: remaining
            ? formatClockTime(locatedAtMs + remaining.durationS * 1000)
            : unknown,
        },
      ]}
    />
  );
}

interface RidePanelProps {
  ride: Ride;
  onMarkHazard(): void;
  onEnd(): void;
  onHeightChange(height: number): void;
}

export function RidePanel({
  ride,
  onMarkHazard,
  onEnd,
  onHeightChange,
}: RidePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const markStatus = useMarkFeedback(ride.lastMark) ?? 'idle';
  const hasEnded = ride.endedAtMs !== null;
  return (
    <View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <RideStats ride={ride} />
      <View style={styles.actions}>
        <Button
          size='riding'
          {...MARK_BUTTON_LOOKS[markStatus]}
          label={t(`navigation.markButton.${markStatus}`)}
          isDisabled={hasEnded}
          onPress={onMarkHazard}
          style={styles.markButton}
        />
        <Button
          size='riding'
          variant='secondary'
          label={t('navigation.endRide')}
          isDisabled={hasEnded}
          onPress={onEnd}
          style={styles.endButton}
        />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.lg,
      borderTopLeftRadius: radius.xl,
      borderTopRightRadius: radius.xl,
      backgroundColor: colors.surface,
      ...shadows.sheet,
    },
    actions: { flexDirection: 'row', gap: spacing.sm },
    markButton: { flex: 2, paddingHorizontal: spacing.sm },
    endButton: { flex: 1, paddingHorizontal: spacing.sm },
  });
