import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from '@/services/map';

import { toLatLng } from './nativeCamera';

/** Android redraws a tracked marker on every frame, so tracking stops once the content has been drawn. */
const TRACKING_DURATION_MS = 500;

export function NativeMapMarker({
  coordinate,
  size,
  label,
  zIndex,
  anchor = 'center',
  onPress,
  children,
}: MapMarkerProps) {
  const [tracksViewChanges, setTracksViewChanges] = useState(true);
  useEffect(() => {
    const timer = setTimeout(
      () => setTracksViewChanges(false),
      TRACKING_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  const isBottomAnchored = anchor === 'bottom';
  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      accessibilityLabel={label}
      anchor={{ x: 0.5, y: isBottomAnchored ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isBottomAnchored ? -size / 2 : 0 }}
      zIndex={zIndex}
      tracksViewChanges={tracksViewChanges}
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        style={{
          width: size,
          height: size,
          alignItems: 'center',
          justifyContent: 'center',
        }}
      >
        {children}
      </View>
    </Marker>
  );
}
