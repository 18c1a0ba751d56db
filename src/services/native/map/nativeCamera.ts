import type { Camera as NativeCamera, LatLng, Region } from 'react-native-maps';

import type { Coordinate } from '@/api/types';
import { getMercatorResolution } from '@/components/map/camera';
import type { Camera, Viewport } from '@/services/map';

/** Half of MapKit's vertical field of view. */
const HALF_FIELD_OF_VIEW_RAD = (15 * Math.PI) / 180;

export const toLatLng = ({ lat, lon }: Coordinate): LatLng => ({
  latitude: lat,
  longitude: lon,
});

export const fromLatLng = ({ latitude, longitude }: LatLng): Coordinate => ({
  lat: latitude,
  lon: longitude,
});

/** Apple Maps has no zoom level: its scale follows from the camera's altitude and the view's height. */
function computeAltitudeM(
  zoom: number,
  lat: number,
  viewHeight: number,
): number {
  const visibleHeightM =
    viewHeight * getMercatorResolution(zoom) * Math.cos((lat * Math.PI) / 180);
  return visibleHeightM / 2 / Math.tan(HALF_FIELD_OF_VIEW_RAD);
}

export function toNativeCamera(
  { center, zoom, headingDeg = 0 }: Camera,
  viewHeight: number,
): NativeCamera {
  return {
    center: toLatLng(center),
    zoom,
    altitude: computeAltitudeM(zoom, center.lat, viewHeight),
    heading: headingDeg,
    pitch: 0,
  };
}

const wrapLongitude = (lon: number): number => ((lon + 540) % 360) - 180;

export function toViewport(
  region: Region,
  camera: NativeCamera,
  viewHeight: number,
): Viewport {
  const center = fromLatLng(camera.center);
  const halfHeightDeg = region.latitudeDelta / 2;
  const halfWidthDeg = Math.min(179.9, region.longitudeDelta / 2);
  return {
    center,
    zoom: camera.altitude
      ? Math.log2(computeAltitudeM(0, center.lat, viewHeight) / camera.altitude)
      : (camera.zoom ?? 0),
    headingDeg: camera.heading,
    bbox: [
      wrapLongitude(region.longitude - halfWidthDeg),
      Math.max(-90, region.latitude - halfHeightDeg),
      wrapLongitude(region.longitude + halfWidthDeg),
      Math.min(90, region.latitude + halfHeightDeg),
    ],
  };
}
