import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { radius, spacing, useStyles, type Palette } from '@/theme';

export function HazardNote({ note }: { note: string }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.note}>
      <Decoration>
        <Icon name='format-quote-open' size={22} color='textMuted' />
      </Decoration>
      <AppText style={styles.text}>{note}</AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    note: {
      flexDirection: 'row',
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radius.md,
      backgroundColor: colors.primarySoft,
    },
    text: { flex: 1 },
  });
