import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useCodeRequest, type SentCode } from '@/hooks/account/useCodeRequest';

import { SignInForm } from './SignInForm';

const MAX_EMAIL_LENGTH = 254;

interface EmailStepProps {
  initialEmail: string;
  onCodeSent(sentCode: SentCode): void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const [email, setEmail] = useState(initialEmail);
  const { isSending, error, clearError, requestCode } =
    useCodeRequest(onCodeSent);

  function changeEmail(text: string): void {
    setEmail(text);
    clearError();
  }

  return (
    <>
      <SignInForm
        icon='account-group-outline'
        heading={t('account.signIn.emailHeading')}
        message={t('account.signIn.emailMessage')}
      >
        <TextField
          autoFocus
          label={t('account.signIn.emailLabel')}
          placeholder={t('account.signIn.emailPlaceholder')}
          value={email}
          error={error}
          inputMode='email'
          autoComplete='email'
          autoCapitalize='none'
          autoCorrect={false}
          maxLength={MAX_EMAIL_LENGTH}
          returnKeyType='send'
          onChangeText={changeEmail}
          onSubmitEditing={() => requestCode(email)}
        />
        <Button
          label={t('account.signIn.sendCode')}
          isLoading={isSending}
          onPress={() => requestCode(email)}
        />
      </SignInForm>
      <AppText variant='caption' color='textMuted' align='center'>
        {t('account.signIn.privacy')}
      </AppText>
    </>
  );
}
