import { toNativeCamera, toViewport } from './nativeCamera';

const CAMERA = { center: { lat: 52, lon: 179.99 }, zoom: 15 };
const REGION = {
  latitude: 52,
  longitude: 179.99,
  latitudeDelta: 0.02,
  longitudeDelta: 0.04,
};

test('the zoom is recovered from the altitude that Apple Maps reports', () => {
  const { zoom: _zoom, ...appleCamera } = toNativeCamera(CAMERA, 800);

  expect(toViewport(REGION, appleCamera, 800).zoom).toBeCloseTo(15);
});

test('a viewport across the antimeridian has a wrapped east edge', () => {
  expect(
    toViewport(REGION, toNativeCamera(CAMERA, 800), 800).bbox[2],
  ).toBeCloseTo(-179.99);
});
