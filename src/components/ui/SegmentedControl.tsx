import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useStyles, type Palette } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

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
  const styles = useStyles(createStyles);
  return (
    <View role='radiogroup' aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant='label'
                align='center'
                color={isSelected ? 'primary' : 'textMuted'}
                maxFontSizeMultiplier={1.5}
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
    segment: { flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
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
