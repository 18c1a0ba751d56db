import { decodeFrame } from './frameCodec';
import { createFrameQueue } from './frameQueue';
import type { CommandFrame } from './frames';

const TURN: CommandFrame = {
  type: 'turn',
  maneuver: 'turnLeft',
  stage: 'now',
  distanceM: 0,
  roundaboutExit: null,
};
const createBearing = (bearingDeg: number): CommandFrame => ({
  type: 'bearing',
  bearingDeg,
  relativeDeg: null,
});

/** Each write takes 100 ms. */
function enqueueOnSlowLink(frames: CommandFrame[]) {
  const write = jest.fn(
    (_bytes: Uint8Array) =>
      new Promise<void>((resolve) => setTimeout(resolve, 100)),
  );
  const queue = createFrameQueue({ write }, jest.fn());
  frames.forEach(queue.enqueue);
  return () => write.mock.calls.map(([bytes]) => decodeFrame(bytes));
}

test('makes one write at a time', () => {
  expect(enqueueOnSlowLink([TURN, { type: 'reroute' }])()).toEqual([TURN]);
});

test('a turn overtakes the waiting bearings, of which only the latest is sent', async () => {
  const getWrittenFrames = enqueueOnSlowLink([
    createBearing(1),
    createBearing(2),
    createBearing(3),
    TURN,
  ]);
  await jest.runAllTimersAsync();

  expect(getWrittenFrames()).toEqual([
    createBearing(1),
    TURN,
    createBearing(3),
  ]);
});

test('no bearing follows the end of a ride', async () => {
  const getWrittenFrames = enqueueOnSlowLink([
    TURN,
    createBearing(1),
    { type: 'rideEnd' },
  ]);
  await jest.runAllTimersAsync();

  expect(getWrittenFrames()).toEqual([TURN, { type: 'rideEnd' }]);
});
