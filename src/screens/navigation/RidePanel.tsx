import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { StatRow, type Stat } from '@/components/ui/StatRow';
import { measureRemaining } from '@/guidance/display';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useMarkFeedback } from '@/hooks/navigation/useMarkFeedback';
import type { Ride } from '@/store/ride/rideSlice';
import {
  radius,
  shadows,
  sizes,
  spacing,
  useStyles,
  type Palette,
} from '@/theme';
import { formatClockTime, formatDuration } from '@/utils/format';

const MARK_BUTTON_PROPS = {
  idle: { variant: 'hazard', icon: 'alert' },
  recorded: { variant: 'success', icon: 'check-bold' },
  noFix: { variant: 'destructive', icon: 'crosshairs-question' },
  failed: { variant: 'destructive', icon: 'alert-circle' },
} as const;

function useRideStats(ride: Ride): Stat[] {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const { guidance, startedAtMs } = ride;
  const remaining = measureRemaining(guidance);
  const locatedAtMs = guidance.locatedAtMs ?? startedAtMs;
  const unknown = t('navigation.stats.unknown');
  return [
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
  ];
}

/** Large text fits one row only without the labels, which the units make redundant. */
function StatValues({ stats }: { stats: Stat[] }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.values}>
      {stats.map(({ value, label }) => (
        <AppText
          key={label}
          aria-label={`${value} ${label}`}
          variant='bodyStrong'
          isNumeric
        >
          {value}
        </AppText>
      ))}
    </View>
  );
}

interface RidePanelProps {
  ride: Ride;
  onMarkHazard(): void;
  onEnd(): void;
  onLayout(event: LayoutChangeEvent): void;
}

export function RidePanel({
  ride,
  onMarkHazard,
  onEnd,
  onLayout,
}: RidePanelProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const markStatus = useMarkFeedback(ride.lastMark) ?? 'idle';
  const stats = useRideStats(ride);
  const hasEnded = ride.endedAtMs !== null;
  return (
    <View
      onLayout={onLayout}
      style={[
        styles.panel,
        isLargeText && styles.largePanel,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    >
      {isLargeText ? <StatValues stats={stats} /> : <StatRow stats={stats} />}
      <View style={styles.actions}>
        <Button
          size='riding'
          {...MARK_BUTTON_PROPS[markStatus]}
          label={t(`navigation.markButton.${markStatus}`)}
          isDisabled={hasEnded}
          onPress={onMarkHazard}
          style={[styles.markButton, isLargeText && styles.largeMarkButton]}
        />
        {isLargeText ? (
          <IconButton
            variant='outlined'
            size={sizes.ridingTouchTarget}
            icon='close'
            label={t('navigation.endRide')}
            isDisabled={hasEnded}
            onPress={onEnd}
          />
        ) : (
          <Button
            size='riding'
            variant='secondary'
            label={t('navigation.endRide')}
            isDisabled={hasEnded}
            onPress={onEnd}
            style={styles.endButton}
          />
        )}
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
    largePanel: {
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      paddingTop: spacing.sm,
    },
    values: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-around',
      columnGap: spacing.md,
    },
    actions: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    markButton: { flex: 2, paddingHorizontal: spacing.sm },
    largeMarkButton: { paddingHorizontal: 0 },
    endButton: { flex: 1, paddingHorizontal: spacing.sm },
  });
