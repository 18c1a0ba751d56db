import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import { SegmentedControl } from './SegmentedControl';

/** A card row with a titled segmented control. */
export function ChoiceRow<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
) {
  return (
    <View style={styles.row}>
      <AppText variant='bodyStrong'>{props.label}</AppText>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
});
