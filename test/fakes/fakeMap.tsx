import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';

import type {
  MapComponents,
  MapLineProps,
  MapMarkerProps,
  MapViewProps,
} from '@/services/map';

/** Renders each map element as a view with a test ID that exposes the element's props. */
function FakeMapView({ ref, children, ...props }: MapViewProps) {
  const [handle] = useState(() => ({ moveCamera: jest.fn() }));
  useImperativeHandle(ref, () => handle, [handle]);
  const reportReady = useEffectEvent(() => {
    const { center, zoom } = props.initialCamera;
    props.onReady();
    props.onViewportChange({
      center,
      zoom,
      bbox: [
        center.lon - 0.02,
        center.lat - 0.02,
        center.lon + 0.02,
        center.lat + 0.02,
      ],
    });
  });
  useEffect(() => reportReady(), []);
  return (
    <View testID='map' {...props} {...handle}>
      {children}
    </View>
  );
}

function FakeMapLine(props: MapLineProps) {
  return <View testID='map-line' {...props} />;
}

function FakeMapMarker({ label, onPress, children }: MapMarkerProps) {
  return (
    <Pressable testID='map-marker' aria-label={label} onPress={onPress}>
      {children}
    </Pressable>
  );
}

export const fakeMap: MapComponents = {
  View: FakeMapView,
  Line: FakeMapLine,
  Marker: FakeMapMarker,
};
