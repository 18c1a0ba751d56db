import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BellPairingPanel,
  BellScanButton,
} from '@/components/bell/BellPairingPanel';
import { Button } from '@/components/ui/Button';
import { useBellPairing } from '@/hooks/bell/useBellPairing';
import { selectIsBellConnected } from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';

import { IllustratedText } from './IllustratedText';
import { HandlebarDrawing } from './illustrations';
import { OnboardingPage } from './OnboardingPage';
import { PairedPage } from './PairedPage';

export function BellPage({ onFinish }: { onFinish(): void }) {
  const { t } = useTranslation();
  const pairing = useBellPairing();
  const isPaired = useAppSelector(selectIsBellConnected);
  const [isPairing, setIsPairing] = useState(false);

  function startPairing(): void {
    setIsPairing(true);
    void pairing.startScan();
  }

  if (isPaired) return <PairedPage onFinish={onFinish} />;
  return (
    <OnboardingPage
      name='bell'
      actions={
        <>
          {isPairing ? (
            <BellScanButton pairing={pairing} />
          ) : (
            <Button
              icon='bluetooth'
              label={t('onboarding.bell.action')}
              onPress={startPairing}
            />
          )}
          <Button
            variant='text'
            label={t('onboarding.bell.skip')}
            onPress={onFinish}
          />
        </>
      }
    >
      {isPairing ? (
        <BellPairingPanel pairing={pairing} />
      ) : (
        <IllustratedText
          title={t('onboarding.bell.title')}
          message={t('onboarding.bell.message')}
        >
          <HandlebarDrawing isPaired={false} />
        </IllustratedText>
      )}
    </OnboardingPage>
  );
}
