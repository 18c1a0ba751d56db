import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WayTypeBar } from '@/components/route/WayTypeBar';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { RouteOption } from '@/guidance/routeScore';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useFontScale } from '@/hooks/common/useFontScale';
import { radius, spacing, useStyles, type Palette } from '@/theme';
import { formatDuration } from '@/utils/format';

export const ROUTE_CARD_HEIGHT = 62;

interface RouteCardProps {
  route: RouteOption;
  isSelected: boolean;
  onPress(): void;
}

export function RouteCard({ route, isSelected, onPress }: RouteCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const fontScale = useFontScale();
  const distance = useDistanceFormat()(route.distanceM);
  const duration = formatDuration(route.durationS);
  const percent = route.cycleSharePct;
  const hazardColor = route.hazardCount > 0 ? 'warning' : 'textMuted';
  return (
    <Touchable
      role='radio'
      aria-checked={isSelected}
      aria-label={t('planning.routes.label', {
        duration,
        distance,
        percent,
        count: route.hazardCount,
      })}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <View style={styles.figures}>
        <View style={styles.group}>
          <AppText variant='heading' isNumeric>
            {duration}
          </AppText>
          <AppText variant='caption' color='textMuted' isNumeric>
            {distance}
          </AppText>
          {route.index === 0 && (
            <Badge tone='solid' label={t('planning.routes.best')} />
          )}
        </View>
        <View style={styles.group}>
          <View style={styles.figure}>
            <Icon name='bike' size={18 * fontScale} color='success' />
            <AppText variant='label' color='success' isNumeric>
              {t('planning.routes.cycleShare', { percent })}
            </AppText>
          </View>
          <View style={styles.figure}>
            <Icon
              name='alert-outline'
              size={17 * fontScale}
              color={hazardColor}
            />
            <AppText variant='label' color={hazardColor} isNumeric>
              {route.hazardCount}
            </AppText>
          </View>
        </View>
      </View>
      <WayTypeBar route={route} />
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      justifyContent: 'center',
      gap: 6,
      minHeight: ROUTE_CARD_HEIGHT,
      paddingHorizontal: spacing.md + 1,
      paddingVertical: spacing.sm + 1,
      borderRadius: radius.md,
      borderWidth: 1,
      borderColor: colors.border,
    },
    selected: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    figures: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      flexShrink: 1,
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  });
