import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Step } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { capitalize, describeStep } from '@/guidance/phrases';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { radius, sizes, spacing, useStyles, type Palette } from '@/theme';

import { ManeuverIcon, TRAVEL_MODE_ICONS } from './ManeuverIcon';

export const StepList = memo(function StepList({ steps }: { steps: Step[] }) {
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const formatDistance = useDistanceFormat();
  return (
    <View role='list'>
      {steps.map((step, index) => (
        <View key={index} accessible role='listitem' style={styles.row}>
          <View style={styles.icon}>
            <ManeuverIcon step={step} size={24} color='primary' />
          </View>
          <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
            <AppText style={!isLargeText && styles.instruction}>
              {capitalize(
                describeStep(step, steps[index - 1]?.travelMode ?? 'ride'),
              )}
            </AppText>
            {step.maneuver !== 'arrive' && (
              <View style={styles.length}>
                {step.travelMode !== 'ride' && (
                  <Icon
                    name={TRAVEL_MODE_ICONS[step.travelMode]}
                    size={20}
                    color='warning'
                  />
                )}
                <AppText variant='caption' color='textMuted' isNumeric>
                  {formatDistance(step.distanceM)}
                </AppText>
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
});

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: sizes.button,
      paddingVertical: spacing.sm,
    },
    icon: {
      padding: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: colors.primarySoft,
    },
    texts: { flex: 1 },
    inlineTexts: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    instruction: { flex: 1 },
    length: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  });
