import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BellPairingPanel,
  BellScanButton,
} from '@/components/bell/BellPairingPanel';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useBellPairing } from '@/hooks/bell/useBellPairing';
import type { RootScreenProps } from '@/navigators/types';
import { selectBellDevice } from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';

import { PairedBell } from './PairedBell';

function PairingScreen({ header }: { header: ReactNode }) {
  const pairing = useBellPairing();
  return (
    <Screen header={header} footer={<BellScanButton pairing={pairing} />}>
      <BellPairingPanel pairing={pairing} />
    </Screen>
  );
}

export function BellScreen({ navigation }: RootScreenProps<'Bell'>) {
  const { t } = useTranslation();
  const device = useAppSelector(selectBellDevice);
  const header = (
    <ScreenHeader title={t('bell.title')} onBack={navigation.goBack} />
  );
  if (!device) return <PairingScreen header={header} />;
  return (
    <Screen header={header}>
      <PairedBell device={device} />
    </Screen>
  );
}
