import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useMarkSubmission } from '@/hooks/hazards/useMarkSubmission';
import type { HazardMark } from '@/store/marks/marksSlice';
import { spacing } from '@/theme';

interface MarkReviewActionsProps {
  marks: HazardMark[];
  onLeave(): void;
}

export function MarkReviewActions({ marks, onLeave }: MarkReviewActionsProps) {
  const { t } = useTranslation();
  const { taggedCount, isSubmitting, submitMarks } = useMarkSubmission(
    marks,
    onLeave,
  );
  if (marks.length === 0)
    return <Button label={t('common.done')} onPress={onLeave} />;
  return (
    <View style={styles.row}>
      <Button
        variant='text'
        label={t('summary.reviewLater')}
        onPress={onLeave}
      />
      <Button
        label={
          taggedCount > 0
            ? t('summary.submit', { count: taggedCount })
            : t('summary.submitNone')
        }
        isDisabled={taggedCount === 0}
        isLoading={isSubmitting}
        onPress={submitMarks}
        style={styles.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  submit: { flexGrow: 1 },
});
