import { useAppSelector } from '@/store/hooks';
import { selectFix } from '@/store/location/locationSlice';

import { PositionMarker } from './PositionMarker';

/** Subscribes to the position itself, so that a fix does not re-render the screen. */
export function CurrentPosition() {
  const fix = useAppSelector(selectFix);
  return fix && <PositionMarker coordinate={fix} />;
}
