import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { radius, spacing, useStyles, useTheme, type Palette } from '@/theme';

import { ROUTE_CARD_HEIGHT } from './RouteCard';

/** As tall as three route cards, so that the sheet does not jump when they arrive. */
export function RouteListPlaceholder({ label }: { label: string }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.list}>
      <View aria-live='polite' style={styles.card}>
        <ActivityIndicator color={colors.primary} />
        <AppText color='textMuted' style={styles.label}>
          {label}
        </AppText>
      </View>
      <View style={[styles.card, { opacity: 0.7 }]} />
      <View style={[styles.card, { opacity: 0.4 }]} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    list: { gap: spacing.sm },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: ROUTE_CARD_HEIGHT,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.md,
      backgroundColor: colors.surfaceAlt,
    },
    label: { flex: 1, paddingVertical: spacing.sm },
  });
