import type { Route } from '@/api/types';
import { LowBatteryBanner } from '@/components/bell/LowBatteryBanner';
import { LocationBanner } from '@/components/location/LocationBanner';
import { DownloadStatus } from '@/components/offline/DownloadStatus';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocationAllowed } from '@/store/location/locationSlice';

export function TripNotices({ route }: { route: Route | undefined }) {
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  return (
    <>
      {isLocationAllowed ? <LowBatteryBanner /> : <LocationBanner />}
      {route && <DownloadStatus route={route} />}
    </>
  );
}
