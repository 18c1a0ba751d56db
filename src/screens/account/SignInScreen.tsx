import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { showToast } from '@/components/feedback/toast';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { SentCode } from '@/hooks/account/useCodeRequest';
import type { RootScreenProps } from '@/navigators/types';
import { selectIsOnline } from '@/store/app/appSlice';
import { useAppSelector } from '@/store/hooks';
import {
  selectHasSessionExpired,
  selectLastUser,
} from '@/store/session/sessionSlice';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const expiredUser = useAppSelector((state) =>
    selectHasSessionExpired(state) ? selectLastUser(state) : null,
  );
  const [email, setEmail] = useState(expiredUser?.email ?? '');
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  function showCodeStep(newCode: SentCode): void {
    setEmail(newCode.email);
    setSentCode(newCode);
  }

  function finishSignIn(): void {
    showToast({ message: t('account.signIn.success', { email }) });
    // The rider may have left while the request ran.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('account.signIn.title')}
          onBack={navigation.goBack}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon='cloud-off-outline'
          title={t('account.signIn.offlineTitle')}
          message={t('account.signIn.offlineMessage')}
        />
      )}
      {sentCode ? (
        <CodeStep
          key={sentCode.sentAtMs}
          sentCode={sentCode}
          onCodeSent={showCodeStep}
          onChangeEmail={() => setSentCode(null)}
          onSignedIn={finishSignIn}
        />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </Screen>
  );
}
