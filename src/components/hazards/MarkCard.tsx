import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '@/api/types';
import { showSaveFailure } from '@/components/feedback/saveFailure';
import { showToast } from '@/components/feedback/toast';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useDistanceFormat } from '@/hooks/common/useDistanceFormat';
import { useIsLargeText } from '@/hooks/common/useFontScale';
import { useLocationName } from '@/hooks/hazards/useLocationName';
import { useAppDispatch } from '@/store/hooks';
import {
  discardMark,
  setMarkCategory,
  undoDiscard,
} from '@/store/marks/markActions';
import { countRemainingDays, isImprecise } from '@/store/marks/markRules';
import type { HazardMark } from '@/store/marks/marksSlice';
import { spacing } from '@/theme';

import { CategoryPicker } from './CategoryPicker';
import { HazardMiniMap } from './HazardMiniMap';
import { formatHazardTime } from './hazardTime';
import { MarkNoteField } from './MarkNoteField';

const EXPIRY_WARNING_DAYS = 3;

interface MarkCardProps {
  mark: HazardMark;
  routePositions?: Position[];
}

function MarkWarnings({ mark }: { mark: HazardMark }) {
  const { t } = useTranslation();
  const formatDistance = useDistanceFormat();
  const count = countRemainingDays(mark);
  const isExpiring = mark.state === 'pending' && count <= EXPIRY_WARNING_DAYS;
  if (!isImprecise(mark) && !isExpiring) return null;
  return (
    <View style={styles.warnings}>
      {isImprecise(mark) && (
        <>
          <Badge tone='warning' label={t('summary.mark.imprecise')} />
          <AppText variant='caption' color='textMuted'>
            {t('summary.mark.impreciseHint', {
              distance: formatDistance(mark.accuracyM),
            })}
          </AppText>
        </>
      )}
      {isExpiring && (
        <Badge
          icon='clock-outline'
          label={t('summary.mark.expiresIn', { count })}
        />
      )}
    </View>
  );
}

/** One mark to tag or discard. */
export const MarkCard = memo(function MarkCard({
  mark,
  routePositions,
}: MarkCardProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const locationName = useLocationName(mark.id);

  function offerUndo(): void {
    showToast({
      icon: 'trash-can-outline',
      message: t('summary.mark.discarded'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(undoDiscard(mark.id)).catch(showSaveFailure),
      },
    });
  }

  const discardButton = (
    <Button
      variant='destructiveText'
      size='compact'
      label={t('summary.mark.discard')}
      onPress={() =>
        dispatch(discardMark(mark.id)).then(offerUndo, showSaveFailure)
      }
      style={isLargeText ? styles.stackedDiscard : styles.inlineDiscard}
    />
  );

  return (
    <Card layout='rows'>
      <View>
        <HazardMiniMap
          lat={mark.lat}
          lon={mark.lon}
          category={mark.category}
          routePositions={routePositions}
        />
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <View style={styles.texts}>
              <AppText variant='bodyStrong' softLineLimit={2}>
                {locationName ?? t('summary.mark.unnamed')}
              </AppText>
              <AppText variant='caption' color='textMuted'>
                {t(`summary.mark.source.${mark.source}`, {
                  time: formatHazardTime(mark.markedAtMs),
                })}
              </AppText>
            </View>
            {!isLargeText && discardButton}
          </View>
          <MarkWarnings mark={mark} />
          <CategoryPicker
            category={mark.category}
            onChange={(category) =>
              dispatch(setMarkCategory(mark.id, category)).catch(
                showSaveFailure,
              )
            }
          />
          <MarkNoteField mark={mark} />
          {isLargeText && discardButton}
        </View>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  inlineDiscard: { marginRight: -spacing.sm, paddingHorizontal: spacing.sm },
  stackedDiscard: { alignSelf: 'flex-start', paddingHorizontal: spacing.md },
  warnings: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
