import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useFontScale } from '@/hooks/common/useFontScale';
import { spacing, useTheme } from '@/theme';

const LINE_HEIGHT = 14;

/** The height above the map's lower edge that controls must leave free for the credit. */
export function useMapCreditClearance(): number {
  return Math.round(LINE_HEIGHT * useFontScale()) + spacing.xs + 6;
}

/** `bottom` is the height of whatever covers the map's lower edge. */
export function MapCredit({ bottom }: { bottom: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <AppText
      variant='small'
      color='textMuted'
      style={[
        styles.credit,
        { bottom: bottom + spacing.xs, backgroundColor: colors.mapLand },
      ]}
    >
      {t('common.map.credit')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The platform's own credit takes the bottom-left corner.
  credit: {
    position: 'absolute',
    right: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 10,
    lineHeight: LINE_HEIGHT,
    fontWeight: '400',
    pointerEvents: 'none',
  },
});
