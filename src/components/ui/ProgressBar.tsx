import { StyleSheet, View } from 'react-native';

import { radius, useStyles, type Palette } from '@/theme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles(createStyles);
  const percent = Math.round(fraction * 100);
  return (
    <View
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: {
      height: 6,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    fill: {
      flex: 1,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  });
