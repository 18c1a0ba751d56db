import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { postCodeRequest } from '@/api/accountClient';
import { useServices } from '@/services/ServicesContext';

import { describeAccountError } from './accountErrors';

// Only catches slips early; the server validates the address.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+\.[^\s@]+$/;

export interface SentCode {
  email: string;
  sentAtMs: number;
  lifetimeS: number;
}

/** Asks the server to email a code. Both the first request and a resend use it. */
export function useCodeRequest(onSent: (sentCode: SentCode) => void) {
  const { t } = useTranslation();
  const { http } = useServices();
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<string>();

  async function requestCode(typedEmail: string): Promise<void> {
    if (isSending) return;
    const email = typedEmail.trim().toLowerCase();
    if (!EMAIL_PATTERN.test(email)) {
      setError(t('account.errors.invalidEmail'));
      return;
    }
    setError(undefined);
    setIsSending(true);
    try {
      const { expiresInS } = await postCodeRequest(http, { email });
      onSent({ email, sentAtMs: Date.now(), lifetimeS: expiresInS });
    } catch (failure) {
      setError(describeAccountError(failure));
    }
    setIsSending(false);
  }

  return {
    isSending,
    error,
    clearError: () => setError(undefined),
    requestCode,
  };
}
