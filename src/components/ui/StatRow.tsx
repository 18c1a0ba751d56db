import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

interface StatRowProps {
  stats: { value: string; label: string }[];
}

export function StatRow({ stats }: StatRowProps) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={styles.stat}
        >
          <AppText
            variant='title'
            align='center'
            isNumeric
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </AppText>
          <AppText
            variant='caption'
            align='center'
            color='textMuted'
            maxFontSizeMultiplier={1.5}
          >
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
});
