import { act, renderHook } from '@testing-library/react-native';

import type { RiderPose } from '@/guidance/display';

import { RIDING_ZOOM, useFollowCamera } from './useFollowCamera';

const POSE = { lat: 52, lon: 5, headingDeg: 0 };
const NEXT_POSE = { lat: 52.0001, lon: 5, headingDeg: 30 };
const NEXT_CAMERA = { center: { lat: 52.0001, lon: 5 }, headingDeg: 30 };

function renderCamera() {
  const hook = renderHook((pose: RiderPose) => useFollowCamera(pose), {
    initialProps: POSE,
  });
  const moveCamera = jest.fn();
  hook.result.current.mapRef.current = { moveCamera };
  return { ...hook, moveCamera };
}

it('glides to each new pose over the interval between fixes', () => {
  const { rerender, moveCamera } = renderCamera();
  rerender(NEXT_POSE);
  expect(moveCamera.mock.calls).toEqual([[NEXT_CAMERA, 1000]]);
});

it('leaves a panned map alone', () => {
  const { result, rerender, moveCamera } = renderCamera();
  act(() => result.current.handlePan());
  rerender(NEXT_POSE);
  expect(moveCamera).not.toHaveBeenCalled();
});

it('restores the riding zoom on re-centring', () => {
  const { result, rerender, moveCamera } = renderCamera();
  act(() => result.current.handlePan());
  rerender(NEXT_POSE);
  act(() => result.current.recentreCamera());
  expect(moveCamera).toHaveBeenCalledWith(
    { ...NEXT_CAMERA, zoom: RIDING_ZOOM },
    expect.any(Number),
  );
});
