import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HAZARD_ICONS } from '@/components/hazards/hazardCategories';
import { formatHazardTime } from '@/components/hazards/hazardTime';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { IconCircle } from '@/components/ui/IconCircle';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useLocationName } from '@/hooks/hazards/useLocationName';
import type { Report } from '@/store/marks/reportList';
import { spacing } from '@/theme';

import { ReportStatusBadge } from './ReportStatusBadge';

interface ReportRowProps extends Report {
  onPress(reportId: string): void;
}

export const ReportRow = memo(function ReportRow({
  id,
  category,
  note,
  timestampMs,
  status,
  onPress,
}: ReportRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const locationName = useLocationName(id);
  const details = [formatHazardTime(timestampMs), locationName];
  return (
    <Touchable onPress={() => onPress(id)}>
      <Card style={styles.card}>
        <Decoration>
          <IconCircle
            name={HAZARD_ICONS[category]}
            tone={status === 'expired' ? 'neutral' : 'warning'}
          />
        </Decoration>
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant='bodyStrong'>
              {t(`hazards.categories.${category}`)}
            </AppText>
            <ReportStatusBadge status={status} />
          </View>
          <AppText variant='caption' color='textMuted' softLineLimit={2}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
          {note ? (
            <AppText variant='caption' numberOfLines={isLargeText ? 2 : 1}>
              {note}
            </AppText>
          ) : null}
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
