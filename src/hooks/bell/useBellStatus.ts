import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import {
  selectBellDevice,
  selectIsBellConnected,
} from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';
import type { Tone } from '@/theme';

const LOW_BATTERY_PCT = 20;

interface BellStatus {
  icon: IconName;
  tone: Tone;
  shortText: string;
  description: string;
  isBatteryLow: boolean;
}

export function useBellStatus(): BellStatus {
  const { t } = useTranslation();
  const device = useAppSelector(selectBellDevice);
  const isConnected = useAppSelector(selectIsBellConnected);

  if (!device) {
    return {
      icon: 'bell-plus-outline',
      tone: 'neutral',
      shortText: t('bell.short.unpaired'),
      description: t('bell.status.unpaired'),
      isBatteryLow: false,
    };
  }
  if (!isConnected) {
    return {
      icon: 'bell-off-outline',
      tone: 'warning',
      shortText: t('bell.short.disconnected'),
      description: t('bell.status.disconnected'),
      isBatteryLow: false,
    };
  }
  const { batteryPct } = device;
  const isBatteryLow = batteryPct <= LOW_BATTERY_PCT;
  return {
    icon: isBatteryLow ? 'battery-alert-variant-outline' : 'bell',
    tone: isBatteryLow ? 'warning' : 'success',
    shortText: t('bell.short.connected', { batteryPct }),
    description: t('bell.status.connected', { batteryPct }),
    isBatteryLow,
  };
}
