import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useAppSelector } from '@/store/hooks';
import { selectMarksToReview } from '@/store/marks/marksSlice';

export function PendingMarksBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector((state) => selectMarksToReview(state).length);
  if (count === 0) return null;
  return (
    <Banner
      isFloating
      icon='bell-ring-outline'
      title={t('hazards.review.count', { count })}
      action={{
        label: t('hazards.review.action'),
        onPress: () => navigation.navigate('MarkReview'),
      }}
    />
  );
}
