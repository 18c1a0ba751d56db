import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/feedback/Banner';
import { useServices } from '@/services/ServicesContext';
import { selectBluetoothState } from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';

/** Links to the system settings while Bluetooth is off or not allowed. */
export function BluetoothBanner(
  props: Pick<BannerProps, 'isFloating' | 'isRiding' | 'isCompact'>,
) {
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
        icon: 'cog-outline',
        onPress:
          state === 'off'
            ? device.openBluetoothSettings
            : device.openAppSettings,
      }}
      {...props}
    />
  );
}
