import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSaveFailure } from '@/components/feedback/saveFailure';
import { showToast } from '@/components/feedback/toast';
import { useServices } from '@/services/ServicesContext';
import { useAppDispatch } from '@/store/hooks';
import { queueMarks } from '@/store/marks/markActions';
import type { HazardMark } from '@/store/marks/marksSlice';
import {
  sendQueuedMarks,
  type OutboxBlocker,
} from '@/store/marks/outboxActions';

/** Queues the tagged marks and leaves at once. The result follows in a toast, so nobody waits for the server. */
export function useMarkSubmission(marks: HazardMark[], onLeave: () => void) {
  const { t } = useTranslation();
  const { device } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [isSubmitting, setIsSubmitting] = useState(false);

  function showResult(blocker: OutboxBlocker | null): void {
    const signInAction = {
      label: t('hazards.outbox.signIn'),
      onPress: () => navigation.navigate('SignIn'),
    };
    showToast({
      icon: blocker ? 'clock-outline' : 'check-circle',
      message: t(`summary.result.${blocker ?? 'sent'}`),
      action: blocker === 'signedOut' ? signInAction : undefined,
    });
  }

  async function submitMarks(): Promise<void> {
    setIsSubmitting(true);
    try {
      await dispatch(queueMarks(marks.map(({ id }) => id)));
    } catch {
      setIsSubmitting(false);
      showSaveFailure();
      return;
    }
    device.playHaptic('success');
    onLeave();
    showResult(await dispatch(sendQueuedMarks()));
  }

  const taggedCount = marks.filter(({ state }) => state === 'tagged').length;
  return { taggedCount, isSubmitting, submitMarks };
}
