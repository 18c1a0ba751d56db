import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import {
  outboxFlushRequested,
  selectQueuedMarks,
} from '@/store/marks/marksSlice';
import { selectOutboxBlocker } from '@/store/marks/outboxActions';

/** Says why reports cannot be sent now. It renders nothing when they can. */
export function OutboxNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const blocker = useAppSelector(selectOutboxBlocker);
  const count = useAppSelector((state) => selectQueuedMarks(state).length);

  switch (blocker) {
    case null:
      return null;
    case 'signedOut':
      return (
        <Banner
          tone='primary'
          icon='account-outline'
          title={
            count > 0
              ? t('hazards.outbox.signedOutQueuedTitle', { count })
              : t('hazards.outbox.signedOutTitle')
          }
          message={t('hazards.outbox.signedOutMessage')}
          action={{
            label: t('hazards.outbox.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      );
    case 'offline':
      return (
        <Banner
          tone='neutral'
          icon='cloud-off-outline'
          title={t('hazards.outbox.offlineTitle')}
          message={t('hazards.outbox.offlineMessage')}
        />
      );
    case 'dailyLimit':
      return (
        <Banner
          icon='timer-sand'
          title={t('hazards.outbox.dailyLimitTitle')}
          message={t('hazards.outbox.dailyLimitMessage')}
        />
      );
    case 'retrying':
      return (
        <Banner
          icon='cloud-alert-outline'
          title={t('hazards.outbox.retryingTitle')}
          message={t('hazards.outbox.retryingMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => dispatch(outboxFlushRequested()),
          }}
        />
      );
  }
}
