import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useServices } from '@/services/ServicesContext';
import { selectBluetoothState } from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';

/** Links to the system settings while Bluetooth is off or not allowed. */
export function BluetoothBanner({ isFloating }: { isFloating?: boolean }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const state = useAppSelector(selectBluetoothState);
  if (state !== 'off' && state !== 'unauthorized') return null;
  return (
    <Banner
      icon='bluetooth-off'
      title={t(`bell.bluetooth.${state}.title`)}
      message={t(`bell.bluetooth.${state}.message`)}
      action={{
        label: t('common.openSettings'),
        onPress:
          state === 'off'
            ? device.openBluetoothSettings
            : device.openAppSettings,
      }}
      isFloating={isFloating}
    />
  );
}
