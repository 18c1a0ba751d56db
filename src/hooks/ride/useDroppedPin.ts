import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinate, NamedLocation } from '@/api/types';
import { useHardwareBack } from '@/hooks/common/useHardwareBack';
import { useServices } from '@/services/ServicesContext';
import { useReverseGeocodeQuery } from '@/store/planning/planningApi';

/** The long-pressed point. It can be routed to whether or not it has an address. */
export function useDroppedPin() {
  const { t } = useTranslation();
  const { device } = useServices();
  const [coordinate, setCoordinate] = useState<Coordinate | null>(null);
  const { currentData: nearby, isFetching } = useReverseGeocodeQuery(
    coordinate ?? skipToken,
  );

  // Android's back button removes the pin before it leaves the app.
  useHardwareBack(coordinate !== null, () => setCoordinate(null));

  const pin: NamedLocation | null = coordinate && {
    ...coordinate,
    name: nearby?.name ?? t('planning.pin.name'),
    address:
      nearby?.address ??
      `${coordinate.lat.toFixed(5)}, ${coordinate.lon.toFixed(5)}`,
  };

  return {
    pin,
    isFindingAddress: isFetching,
    dropPin(pressed: Coordinate): void {
      device.playHaptic('selection');
      setCoordinate(pressed);
    },
    removePin: () => setCoordinate(null),
  };
}
