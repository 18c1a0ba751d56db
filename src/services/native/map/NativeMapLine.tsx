import { useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapLineProps } from '@/services/map';

export function NativeMapLine({
  positions,
  color,
  width,
  zIndex,
  onPress,
}: MapLineProps) {
  const coordinates = useMemo(
    () => positions.map(([longitude, latitude]) => ({ latitude, longitude })),
    [positions],
  );
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineCap='round'
      lineJoin='round'
      zIndex={zIndex}
      tappable={onPress !== undefined}
      onPress={onPress}
    />
  );
}
