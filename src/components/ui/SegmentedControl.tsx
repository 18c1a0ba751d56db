import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useFontScale';
import { radius, sizes, spacing, useStyles, type Palette } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** Large text fits this many characters in one row of a small phone. */
const MAX_LARGE_ROW_CHARACTER_COUNT = 15;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const isLargeText = useIsLargeText();
  const styles = useStyles(createStyles);
  const characterCount = options.map((option) => option.label).join('').length;
  const isStacked =
    isLargeText && characterCount > MAX_LARGE_ROW_CHARACTER_COUNT;
  return (
    <View
      role='radiogroup'
      aria-label={label}
      style={[styles.track, isStacked && styles.stackedTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalSegment]}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant='label'
                align='center'
                color={isSelected ? 'primary' : 'textMuted'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radius.md,
      backgroundColor: colors.surfaceAlt,
    },
    stackedTrack: { flexDirection: 'column' },
    segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
    equalSegment: { flexBasis: 0 },
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.sm,
    },
    selectedThumb: {
      backgroundColor: colors.surface,
      boxShadow: `0 0 0 1px ${colors.borderStrong}, 0 1px 3px rgba(15, 20, 28, 0.16)`,
    },
  });
