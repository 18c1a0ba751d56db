import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BluetoothBanner } from '@/components/bell/BluetoothBanner';
import { Banner } from '@/components/feedback/Banner';
import { LocationBanner } from '@/components/location/LocationBanner';
import { useOpenOfflineRoutes } from '@/hooks/common/useOpenOfflineRoutes';
import { selectIsOnline } from '@/store/app/appSlice';
import { selectBellDevice, selectBluetoothState } from '@/store/bell/bellSlice';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocationAllowed } from '@/store/location/locationSlice';

interface MapNoticeProps {
  isLocating: boolean;
  isOutsideCoverage: boolean;
  /** Rendered when there is no notice. */
  fallback?: ReactNode;
}

/** Shows only the most important notice, so that the map stays visible. */
export function MapNotice({
  isLocating,
  isOutsideCoverage,
  fallback,
}: MapNoticeProps) {
  const { t } = useTranslation();
  const openOfflineRoutes = useOpenOfflineRoutes();
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  const isOnline = useAppSelector(selectIsOnline);
  const isBellUnreachable = useAppSelector(
    (state) =>
      selectBellDevice(state) !== null &&
      ['off', 'unauthorized'].includes(selectBluetoothState(state)),
  );

  if (!isLocationAllowed) return <LocationBanner isFloating />;
  if (isBellUnreachable) return <BluetoothBanner isFloating />;
  if (!isOnline) {
    return (
      <Banner
        isFloating
        tone='neutral'
        icon='cloud-off-outline'
        title={t('planning.map.offline.title')}
        message={t('planning.map.offline.message')}
        action={{
          label: t('planning.map.offline.action'),
          onPress: openOfflineRoutes,
        }}
      />
    );
  }
  if (isLocating)
    return (
      <Banner
        isFloating
        tone='primary'
        icon='crosshairs'
        title={t('planning.map.locating')}
      />
    );
  if (isOutsideCoverage) {
    return (
      <Banner
        isFloating
        tone='neutral'
        icon='compass-outline'
        title={t('planning.map.outsideCoverage.title')}
        message={t('planning.map.outsideCoverage.message')}
      />
    );
  }
  return fallback;
}
