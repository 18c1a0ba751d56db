import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/feedback/Banner';
import { useBellStatus } from '@/hooks/bell/useBellStatus';

export function LowBatteryBanner() {
  const { t } = useTranslation();
  const { icon, isBatteryLow, shortText } = useBellStatus();
  if (!isBatteryLow) return null;
  return (
    <Banner
      icon={icon}
      title={t('bell.lowBattery.title', { level: shortText })}
      message={t('bell.lowBattery.message')}
    />
  );
}
