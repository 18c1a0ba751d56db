import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSaveFailure } from '@/components/feedback/saveFailure';
import { showToast } from '@/components/feedback/toast';
import { useAppDispatch } from '@/store/hooks';
import { deleteAccount, signOut } from '@/store/session/sessionActions';

import { describeAccountError } from './accountErrors';

export function useAccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deletion, setDeletion] = useState<'confirming' | 'running' | null>(
    null,
  );

  function handleSignOut(): void {
    dispatch(signOut()).then(
      () => showToast({ message: t('account.section.signedOut') }),
      showSaveFailure,
    );
  }

  async function confirmDeletion(): Promise<void> {
    setDeletion('running');
    try {
      await dispatch(deleteAccount());
      showToast({ message: t('account.section.deleted') });
    } catch (error) {
      showToast({ icon: 'alert-circle', message: describeAccountError(error) });
    }
    setDeletion(null);
  }

  return {
    deletion,
    handleSignOut,
    startDeletion: () => setDeletion('confirming'),
    cancelDeletion: () => setDeletion(null),
    confirmDeletion,
  };
}
