import { useTranslation } from 'react-i18next';

import { MarkList } from '@/components/hazards/MarkList';
import { MarkReviewActions } from '@/components/hazards/MarkReviewActions';
import { OutboxNotice } from '@/components/hazards/OutboxNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenState } from '@/components/ui/ScreenState';
import type { RootScreenProps } from '@/navigators/types';
import { useAppSelector } from '@/store/hooks';
import { selectMarksToReview } from '@/store/marks/marksSlice';
import { selectOutboxBlocker } from '@/store/marks/outboxActions';

export function MarkReviewScreen({
  navigation,
}: RootScreenProps<'MarkReview'>) {
  const { t } = useTranslation();
  const marks = useAppSelector(selectMarksToReview);
  const blocker = useAppSelector(selectOutboxBlocker);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('hazards.review.title')}
          onBack={navigation.goBack}
        />
      }
      footer={<MarkReviewActions marks={marks} onLeave={navigation.goBack} />}
    >
      <MarkList
        marks={marks}
        header={blocker && marks.length > 0 ? <OutboxNotice /> : null}
        emptyState={
          <ScreenState
            icon='check-all'
            tone='success'
            title={t('hazards.review.emptyTitle')}
            message={t('hazards.review.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
