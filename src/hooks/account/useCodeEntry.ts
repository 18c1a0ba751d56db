import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiFailure } from '@/api/httpClient';
import { useAppDispatch } from '@/store/hooks';
import { signIn } from '@/store/session/sessionActions';

import { describeAccountError } from './accountErrors';
import type { SentCode } from './useCodeRequest';

const CODE_LENGTH = 6;
const MAX_ATTEMPT_COUNT = 5;

/** Checks the code as soon as it is complete. The state belongs to one `sentCode`. */
export function useCodeEntry(sentCode: SentCode, onSignedIn: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  const wrongCodeCountRef = useRef(0);

  // The server gives one reply for every invalid code, so the reason is derived here.
  function describeInvalidCode(): string {
    if (Date.now() >= sentCode.sentAtMs + sentCode.lifetimeS * 1000)
      return t('account.errors.expiredCode');
    return wrongCodeCountRef.current >= MAX_ATTEMPT_COUNT
      ? t('account.errors.tooManyAttempts')
      : t('account.errors.wrongCode');
  }

  async function verifyCode(digits: string): Promise<void> {
    if (isVerifying) return;
    if (digits.length < CODE_LENGTH) {
      setError(t('account.errors.incompleteCode'));
      return;
    }
    setIsVerifying(true);
    try {
      await dispatch(signIn(sentCode.email, digits));
      onSignedIn();
    } catch (failure) {
      if (toApiFailure(failure).code === 'invalid_code') {
        wrongCodeCountRef.current += 1;
        setCode('');
        setError(describeInvalidCode());
      } else {
        setError(describeAccountError(failure));
      }
      setIsVerifying(false);
    }
  }

  function changeCode(text: string): void {
    const digits = text
      .normalize('NFKC')
      .replace(/\D/g, '')
      .slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setError(undefined);
    if (digits.length === CODE_LENGTH) void verifyCode(digits);
  }

  return {
    code,
    error,
    isVerifying,
    changeCode,
    submitCode: () => verifyCode(code),
  };
}
