import { useAppSelector } from '@/store/hooks';
import { selectUnits } from '@/store/settings/settingsSlice';
import { formatDistance } from '@/utils/format';

/** Returns a formatter for distances in the rider's units. */
export function useDistanceFormat(): (distanceM: number) => string {
  const units = useAppSelector(selectUnits);
  return (distanceM) => formatDistance(distanceM, units);
}
