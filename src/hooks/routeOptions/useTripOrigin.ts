import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NamedLocation } from '@/api/types';
import { useAppSelector } from '@/store/hooks';
import {
  selectFix,
  selectIsLocationAllowed,
} from '@/store/location/locationSlice';
import { selectMapCamera } from '@/store/planning/planningSlice';

interface TripOrigin {
  /** Null while the first fix is awaited. */
  origin: NamedLocation | null;
  isMapCenter: boolean;
  planFromMapCenter(): void;
}

// Later values count as equal, or each would plan the routes again.
const hasSamePresence = (
  first: object | null,
  second: object | null,
): boolean => (first === null) === (second === null);

/** The rider's first known position, or the map's centre when there is none to wait for. */
export function useTripOrigin(): TripOrigin {
  const { t } = useTranslation();
  const isLocationAllowed = useAppSelector(selectIsLocationAllowed);
  const firstFix = useAppSelector(selectFix, hasSamePresence);
  const camera = useAppSelector(selectMapCamera, hasSamePresence);
  const [acceptsMapCenter, setAcceptsMapCenter] = useState(false);

  const isMapCenter = !firstFix && (!isLocationAllowed || acceptsMapCenter);
  const point = isMapCenter ? camera?.center : firstFix;
  const name = t(
    isMapCenter ? 'planning.routes.mapCentre' : 'planning.routes.yourPosition',
  );
  const origin = useMemo(
    () =>
      point ? { lat: point.lat, lon: point.lon, name, address: '' } : null,
    [point, name],
  );
  return {
    origin,
    isMapCenter,
    planFromMapCenter: () => setAcceptsMapCenter(true),
  };
}
