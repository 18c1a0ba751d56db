import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BellSignals } from '@/components/bell/BellSignals';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';

import { IllustratedText } from './IllustratedText';
import { HandlebarDrawing } from './illustrations';
import { OnboardingPage } from './OnboardingPage';

/** Confirms the pairing, and then explains the bell's signals. */
export function PairedPage({ onFinish }: { onFinish(): void }) {
  const { t } = useTranslation();
  const [isShowingSignals, setIsShowingSignals] = useState(false);

  if (isShowingSignals) {
    return (
      <OnboardingPage
        name='bell'
        actions={<Button label={t('onboarding.finish')} onPress={onFinish} />}
      >
        <AppText role='heading' variant='display'>
          {t('bell.signals.title')}
        </AppText>
        <BellSignals />
      </OnboardingPage>
    );
  }
  return (
    <OnboardingPage
      name='bell'
      actions={
        <Button
          label={t('onboarding.paired.action')}
          onPress={() => setIsShowingSignals(true)}
        />
      }
    >
      <IllustratedText
        title={t('onboarding.paired.title')}
        message={t('onboarding.paired.message')}
      >
        <HandlebarDrawing isPaired />
      </IllustratedText>
    </OnboardingPage>
  );
}
