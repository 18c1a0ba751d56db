import { AppState } from 'react-native';

import { findRide, listTrackPositions } from '@/database/rideRepository';
import { measureDistanceM, toCoordinate } from '@/utils/geo';

import { restartFakeServices } from '../../../test/fakes/fakeServices';
import {
  buildGridRoute,
  locateGridPoint,
  type GridPoint,
} from '../../../test/support/guidanceRider';
import {
  startTestStore,
  type TestPhone,
} from '../../../test/support/testPhone';
import {
  createPlan,
  getRide,
  getSpokenPhrases,
  repeatFix,
  rideThrough,
  startTestRide,
} from '../../../test/support/testRide';
import { selectMarks } from '../marks/marksSlice';
import { endRide, markHazard, resumeRide, startRide } from './rideActions';
import {
  selectActiveRoute,
  selectInterruptedRide,
  selectIsRiding,
} from './rideSlice';
import { endInterruptedRide } from './rideStorage';

const MINUTE_MS = 60_000;

/** The system keeps the location task running across the kill. */
async function killAndRestart(
  phone: TestPhone,
  afterMs = 0,
  point?: GridPoint,
): Promise<TestPhone> {
  jest.clearAllTimers();
  jest.advanceTimersByTime(afterMs);
  const services = restartFakeServices(phone.services);
  services.location.isRideUpdating = phone.services.location.isRideUpdating;
  if (point) services.location.emitFix(locateGridPoint(point));
  return startTestStore(services);
}

describe('an app that is killed mid-ride', () => {
  it('offers the ride, and stops the leftover location task', async () => {
    const phone = await startTestRide();
    const { store, services } = await killAndRestart(phone);
    expect(selectInterruptedRide(store.getState())?.id).toBe(getRide(phone).id);
    expect(selectIsRiding(store.getState())).toBe(false);
    expect(services.location.isRideUpdating).toBe(false);
  });

  it('resumes the ride with its marks and its distance', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 300]);
    await phone.store.dispatch(markHazard('button'));

    const restarted = await killAndRestart(phone, MINUTE_MS, [0, 300]);
    await restarted.store.dispatch(resumeRide());

    const { id, guidance } = getRide(restarted);
    expect(selectMarks(restarted.store.getState())).toMatchObject([
      { rideId: id },
    ]);
    expect(guidance.motion.riddenDistanceM).toBeGreaterThan(260);
  });

  it('resumes on the pass that the rider had reached', async () => {
    const route = buildGridRoute([0, 0], [0, 300], [0, 50], [400, 50]);
    const phone = await startTestRide(createPlan(route));
    await rideThrough(phone, [0, 300], [0, 150]);

    const restarted = await killAndRestart(phone, 0, [0, 150]);
    await restarted.store.dispatch(resumeRide());
    expect(getRide(restarted).guidance.tracking?.offsetM).toBeCloseTo(450, 0);
  });

  it('resumes with the rerouted line', async () => {
    const phone = await startTestRide();
    await repeatFix(phone, 3, [60, 20]);
    const { store } = await killAndRestart(phone);
    expect(selectInterruptedRide(store.getState())).toMatchObject({
      route: selectActiveRoute(phone.store.getState()),
      rerouteCount: 1,
    });
  });

  it('adds no distance for a move during a pause', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 100]);
    const restarted = await killAndRestart(phone, 6 * MINUTE_MS, [0, 400]);
    await restarted.store.dispatch(resumeRide());
    await rideThrough(restarted, [0, 450]);
    expect(getRide(restarted).guidance.motion.riddenDistanceM).toBeLessThan(
      155,
    );
  });

  it('adds no distance for a GPS jump in the first fix after the restart', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 100]);
    const restarted = await killAndRestart(phone, 10_000, [5000, 100]);
    await restarted.store.dispatch(resumeRide());
    await repeatFix(restarted, 3, [0, 100]);
    expect(getRide(restarted).guidance.motion.riddenDistanceM).toBeLessThan(
      105,
    );
  });

  it('adds no distance for a pause when it is killed again before the first fix', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 100]);
    const paused = await killAndRestart(phone, 60 * MINUTE_MS);
    await paused.store.dispatch(resumeRide());
    const restarted = await killAndRestart(paused, 10_000, [5000, 100]);
    await restarted.store.dispatch(resumeRide());
    expect(getRide(restarted).guidance.motion.riddenDistanceM).toBeLessThan(
      105,
    );
  });

  it('does not offer a ride after 12 hours', async () => {
    const { store } = await killAndRestart(
      await startTestRide(),
      12 * 60 * MINUTE_MS,
    );
    expect(selectInterruptedRide(store.getState())).toBeNull();
  });

  it('does not offer it again once the rider has ended it', async () => {
    const restarted = await killAndRestart(await startTestRide());
    await restarted.store.dispatch(endInterruptedRide());
    const { store } = await killAndRestart(restarted);
    expect(selectInterruptedRide(store.getState())).toBeNull();
  });

  it('does not offer it again after a later ride', async () => {
    const restarted = await killAndRestart(await startTestRide());
    await restarted.store.dispatch(startRide(createPlan()));
    await restarted.store.dispatch(endRide());
    const { store } = await killAndRestart(restarted);
    expect(selectInterruptedRide(store.getState())).toBeNull();
  });
});

describe('an app that the system starts in the background for a fix', () => {
  async function restartInBackground(afterMs: number): Promise<TestPhone> {
    const phone = await startTestRide();
    Object.assign(AppState, { currentState: 'background' });
    const restarted = await killAndRestart(phone, afterMs);
    Object.assign(AppState, { currentState: 'active' });
    return restarted;
  }

  it('continues the ride', async () => {
    const phone = await restartInBackground(MINUTE_MS);
    await rideThrough(phone, [0, 490]);
    expect(getSpokenPhrases(phone).at(-1)).toBe('Turn right.');
  });

  it('stops the task instead when the ride was interrupted long ago', async () => {
    const { store, services } = await restartInBackground(6 * MINUTE_MS);
    expect(services.location.isRideUpdating).toBe(false);
    expect(selectInterruptedRide(store.getState())).not.toBeNull();
  });
});

describe('the stored track', () => {
  async function readTrack(phone: TestPhone) {
    const { database } = phone.services;
    const { id } = getRide(phone);
    const points = (await listTrackPositions(database, id)).map(toCoordinate);
    return {
      lengthM: points
        .slice(1)
        .reduce(
          (sumM, point, index) =>
            sumM + measureDistanceM(points[index]!, point),
          0,
        ),
      passes: (gridPoint: GridPoint) =>
        points.some(
          (point) => measureDistanceM(point, locateGridPoint(gridPoint)) < 15,
        ),
      ride: await findRide(database, id),
    };
  }

  const DETOUR: GridPoint[] = [
    [0, 0],
    [0, 200],
    [-150, 200],
    [-150, 0],
    [-400, 0],
  ];

  async function rideDetour() {
    const phone = await startTestRide();
    await rideThrough(phone, ...DETOUR);
    await phone.store.dispatch(endRide());
    return readTrack(phone);
  }

  it('passes each corner of a ride with several reroutes', async () => {
    const { ride, passes } = await rideDetour();
    expect(ride?.rerouteCount).toBeGreaterThan(1);
    expect(DETOUR.filter(passes)).toEqual(DETOUR);
  });

  it('is as long as the ridden distance', async () => {
    const { ride, lengthM } = await rideDetour();
    expect(ride?.riddenDistanceM).toBeCloseTo(lengthM);
  });

  it('continues across a restart, and counts the gap', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 0], [0, 200]);
    const restarted = await killAndRestart(phone, MINUTE_MS, [0, 300]);
    await restarted.store.dispatch(resumeRide());
    await rideThrough(restarted, [0, 400]);

    const { ride, lengthM } = await readTrack(restarted);
    expect(lengthM).toBeGreaterThan(380);
    expect(ride?.riddenDistanceM).toBeCloseTo(lengthM);
  });

  it('omits a GPS jump and its return', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 100]);
    await repeatFix(phone, 3, [5000, 100]);
    await repeatFix(phone, 3, [0, 100]);
    await rideThrough(phone, [0, 200]);

    expect((await readTrack(phone)).lengthM).toBeLessThan(210);
  });

  it('is deleted with its ride', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 100]);
    await killAndRestart(phone, 8 * 24 * 60 * MINUTE_MS);

    expect((await readTrack(phone)).lengthM).toBe(0);
  });
});

it('keeps guiding while the ride cannot be saved, and says so until it can', async () => {
  const phone = await startTestRide();
  const runStatement = jest
    .spyOn(phone.services.database, 'runStatement')
    .mockRejectedValue(new Error('Disk full'));
  await rideThrough(phone, [0, 360]);
  expect(phone.services.bell.getFrames('turn')).toHaveLength(1);
  expect(getRide(phone).hasSaveFailed).toBe(true);

  runStatement.mockRestore();
  await rideThrough(phone, [0, 400]);
  expect(getRide(phone).hasSaveFailed).toBe(false);
});

it('deletes a ride after a week', async () => {
  const phone = await startTestRide();
  await phone.store.dispatch(endRide());
  const { services } = await killAndRestart(phone, 8 * 24 * 60 * MINUTE_MS);
  expect(await findRide(services.database, getRide(phone).id)).toBeNull();
});
