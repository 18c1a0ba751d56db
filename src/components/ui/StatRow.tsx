import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/common/useFontScale';
import { spacing } from '@/theme';

import { AppText } from './AppText';

export interface Stat {
  value: string;
  label: string;
}

export function StatRow({ stats }: { stats: Stat[] }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={isLargeText ? styles.inlineStat : styles.stat}
        >
          <AppText variant='title' align='center' isNumeric>
            {value}
          </AppText>
          <AppText variant='caption' align='center' color='textMuted'>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  stat: { flexGrow: 1, flexShrink: 1 },
  column: { gap: spacing.xs },
  inlineStat: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
