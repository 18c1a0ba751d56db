import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '@/api/types';
import { ShareGpxButton } from '@/components/offline/ShareGpxButton';
import { StepList } from '@/components/route/StepList';
import { WAY_TYPE_COLORS } from '@/components/route/WayTypeBar';
import { AppText } from '@/components/ui/AppText';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { radius, spacing, useTheme } from '@/theme';
import { measureWayTypes } from '@/utils/wayTypeLengths';

export function RouteDetails({ route, name }: { route: Route; name: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatDistance = useDistanceFormat();
  const lengths = useMemo(() => measureWayTypes(route), [route]);
  return (
    <View style={styles.details}>
      <AppText role='heading' variant='heading'>
        {t('planning.routes.wayTypesTitle')}
      </AppText>
      {lengths.map(({ wayType, distanceM }) => (
        <View key={wayType} accessible style={styles.row}>
          <View
            style={[
              styles.swatch,
              { backgroundColor: colors[WAY_TYPE_COLORS[wayType]] },
            ]}
          />
          <View style={styles.texts}>
            <AppText>{t(`planning.routes.wayTypes.${wayType}`)}</AppText>
            <AppText color='textMuted' isNumeric>
              {formatDistance(distanceM)}
            </AppText>
          </View>
        </View>
      ))}
      <View style={styles.row}>
        <AppText role='heading' variant='heading' style={styles.fill}>
          {t('planning.routes.stepsTitle')}
        </AppText>
        <ShareGpxButton route={route} name={name} />
      </View>
      <StepList steps={route.steps} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  swatch: { width: spacing.xl, height: 6, borderRadius: radius.pill },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  fill: { flex: 1 },
});
