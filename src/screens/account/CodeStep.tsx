import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showToast } from '@/components/feedback/toast';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useCodeEntry } from '@/hooks/account/useCodeEntry';
import { useCodeRequest, type SentCode } from '@/hooks/account/useCodeRequest';
import { useCountdown } from '@/hooks/account/useCountdown';
import { getMaxFontScale, spacing, typography } from '@/theme';

import { SignInForm } from './SignInForm';

const RESEND_INTERVAL_MS = 30_000;

interface CodeStepProps {
  sentCode: SentCode;
  onCodeSent(sentCode: SentCode): void;
  onChangeEmail(): void;
  onSignedIn(): void;
}

function ResendButton({
  sentCode,
  onCodeSent,
}: Pick<CodeStepProps, 'sentCode' | 'onCodeSent'>) {
  const { t } = useTranslation();
  const seconds = useCountdown(sentCode.sentAtMs + RESEND_INTERVAL_MS);
  const { isSending, error, requestCode } = useCodeRequest((newCode) => {
    showToast({ icon: 'email-fast', message: t('account.signIn.resent') });
    onCodeSent(newCode);
  });
  return (
    <>
      <Button
        variant='text'
        size='compact'
        label={
          seconds > 0
            ? t('account.signIn.resendIn', { seconds })
            : t('account.signIn.resend')
        }
        isDisabled={seconds > 0}
        isLoading={isSending}
        onPress={() => requestCode(sentCode.email)}
      />
      {error && (
        <AppText role='alert' variant='caption' color='danger' align='center'>
          {error}
        </AppText>
      )}
    </>
  );
}

export function CodeStep({
  sentCode,
  onCodeSent,
  onChangeEmail,
  onSignedIn,
}: CodeStepProps) {
  const { t } = useTranslation();
  const entry = useCodeEntry(sentCode, onSignedIn);
  return (
    <>
      <SignInForm
        icon='email-outline'
        heading={t('account.signIn.codeHeading')}
        message={t('account.signIn.codeMessage', {
          email: sentCode.email,
          minutes: Math.round(sentCode.lifetimeS / 60),
        })}
      >
        <TextField
          autoFocus
          label={t('account.signIn.codeLabel')}
          placeholder='••••••'
          value={entry.code}
          error={entry.error}
          inputMode='numeric'
          autoComplete='one-time-code'
          maxFontSizeMultiplier={getMaxFontScale('display')}
          onChangeText={entry.changeCode}
          onSubmitEditing={entry.submitCode}
          style={styles.code}
        />
        <Button
          label={t('account.signIn.title')}
          isLoading={entry.isVerifying}
          onPress={entry.submitCode}
        />
      </SignInForm>
      <View>
        <ResendButton sentCode={sentCode} onCodeSent={onCodeSent} />
        <Button
          variant='text'
          size='compact'
          label={t('account.signIn.changeEmail')}
          onPress={onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.display.fontSize,
    fontWeight: typography.display.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.md,
    textAlign: 'center',
  },
});
