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
  width = size,
  label,
  zIndex,
  anchor = { x: 0.5, y: 0.5 },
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

  return (
    <Marker
      coordinate={toLatLng(coordinate)}
      accessibilityLabel={label}
      // Google Maps reads `anchor`, and Apple Maps `centerOffset`.
      anchor={anchor}
      centerOffset={{ x: (0.5 - anchor.x) * width, y: (0.5 - anchor.y) * size }}
      zIndex={zIndex}
      tracksViewChanges={tracksViewChanges}
      onPress={() => onPress?.()}
    >
      <View
        collapsable={false}
        style={{
          width,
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
