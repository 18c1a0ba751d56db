import { useTranslation } from 'react-i18next';

import { MarkList } from '@/components/hazards/MarkList';
import { MarkReviewActions } from '@/components/hazards/MarkReviewActions';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenState } from '@/components/ui/ScreenState';
import type { RootScreenProps } from '@/navigators/types';
import { useAppSelector } from '@/store/hooks';
import { selectMarksToReview } from '@/store/marks/marksSlice';

export function MarkReviewScreen({
  navigation,
}: RootScreenProps<'MarkReview'>) {
  const { t } = useTranslation();
  const marks = useAppSelector(selectMarksToReview);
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
