import { findRide } from '@/database/rideRepository';

import { createFakeServices } from '../../../test/fakes/fakeServices';
import {
  buildGridHazard,
  buildGridRoute,
  locateGridPoint,
} from '../../../test/support/guidanceRider';
import {
  startTestStore,
  type TestPhone,
} from '../../../test/support/testPhone';
import {
  createPlan,
  emitFixes,
  getRide,
  getSpokenPhrases,
  repeatFix,
  rideThrough,
  startTestRide,
  TEST_ROUTE,
} from '../../../test/support/testRide';
import { foregroundChanged } from '../app/appSlice';
import { bellRang } from '../bell/bellSlice';
import { hazardReceived } from '../hazards/hazardsSlice';
import { selectMarks } from '../marks/marksSlice';
import { endRide, markHazard, startRide } from './rideActions';
import { selectActiveRoute, selectRideState } from './rideSlice';

const NEW_ROUTE = buildGridRoute([60, 20], [500, 20], [500, 500]);

function lockScreen({ store }: TestPhone): void {
  store.dispatch(foregroundChanged(false));
  jest.clearAllTimers();
}

describe('with the screen locked and timers paused', () => {
  it('keeps cueing the bell and the voice', async () => {
    const phone = await startTestRide();
    lockScreen(phone);
    await rideThrough(phone, [0, 500]);

    const { bell } = phone.services;
    expect(bell.getFrames('turn').map(({ stage }) => stage)).toEqual([
      'far',
      'near',
      'now',
    ]);
    expect(bell.getFrames('bearing').length).toBeGreaterThanOrEqual(50);
    expect(getSpokenPhrases(phone).at(-1)).toBe('Turn right.');
  });

  it('tries the bell every 5 s', async () => {
    const phone = await startTestRide();
    const { bell } = phone.services;
    await repeatFix(phone, 5, [0, 0]);
    bell.setInRange(false);
    bell.connectAttemptCount = 0;
    lockScreen(phone);
    await repeatFix(phone, 15, [0, 0]);
    expect(bell.connectAttemptCount).toBe(3);
  });

  it('reroutes after a request that never settles', async () => {
    const phone = await startTestRide();
    phone.services.routing.planRoutes
      .mockReturnValueOnce(new Promise(() => undefined))
      .mockResolvedValueOnce([NEW_ROUTE]);
    lockScreen(phone);
    await repeatFix(phone, 13, [60, 20]);
    expect(selectActiveRoute(phone.store.getState())).toBe(NEW_ROUTE);
  });

  it('ignores the compass of a phone in a pocket', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 50]);
    lockScreen(phone);
    await emitFixes(phone, [{ ...locateGridPoint([0, 50]), speedMps: 0 }]);
    phone.services.location.emitHeading(180);
    expect(getRide(phone).guidance.motion.headingDeg).toBeCloseTo(0);
  });

  it('warns of a new report on the route', async () => {
    const phone = await startTestRide();
    lockScreen(phone);
    await rideThrough(phone, [0, 10]);
    phone.services.api.hazards.publishHazard(buildGridHazard([5, 100]));
    await rideThrough(phone, [0, 100]);
    expect(phone.services.bell.getFrames('hazardAhead')).toHaveLength(1);
  });

  it('reconnects the hazard stream after a drop', async () => {
    const phone = await startTestRide();
    const { hazards } = phone.services.api;
    hazards.dropSubscribers();
    lockScreen(phone);
    await rideThrough(phone, [0, 25]);
    expect(hazards.subscribers.size).toBe(1);
  });

  it('marks a hazard at the last fix on a ding', async () => {
    const phone = await startTestRide();
    lockScreen(phone);
    await rideThrough(phone, [0, 50]);
    const { lat, lon } = phone.services.location.lastFix ?? {};
    phone.services.bell.ring();
    await jest.advanceTimersByTimeAsync(0);
    expect(selectMarks(phone.store.getState())).toMatchObject([
      { lat, lon, source: 'bell' },
    ]);
    expect(phone.services.device.playHaptic).toHaveBeenCalledWith('success');
  });
});

describe('the end of a ride', () => {
  it('is stored as arrived, and is the bell’s last frame', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 500], [500, 500]);

    const record = await findRide(phone.services.database, getRide(phone).id);
    expect(record).toMatchObject({
      state: 'arrived',
      endedAtMs: expect.any(Number),
    });
    expect(record?.riddenDistanceM).toBeCloseTo(980, -2);
    expect(phone.services.bell.frames.at(-1)).toEqual({ type: 'arrival' });
  });

  it('stops location and keep-awake, and switches the bell off', async () => {
    const { store, services } = await startTestRide();
    expect(services.location.isRideUpdating).toBe(true);
    expect(services.device.setKeepAwake).toHaveBeenLastCalledWith(true);

    await store.dispatch(endRide());
    await jest.advanceTimersByTimeAsync(5000);

    expect(services.location.isRideUpdating).toBe(false);
    expect(services.device.setKeepAwake).toHaveBeenLastCalledWith(false);
    expect(services.bell.frames.at(-1)).toEqual({ type: 'rideEnd' });
  });

  it('stops location that was still starting', async () => {
    const services = createFakeServices();
    services.location.startRideUpdates = async () => {
      await new Promise((resolve) => setTimeout(resolve, 1000));
      services.location.isRideUpdating = true;
    };
    const { store } = await startTestRide(createPlan(), services);
    await store.dispatch(endRide());
    await jest.advanceTimersByTimeAsync(2000);
    expect(services.location.isRideUpdating).toBe(false);
  });

  it.each([false, true])(
    'ignores a late reroute reply (another ride started: %s)',
    async (startsAnotherRide) => {
      const phone = await startTestRide();
      phone.services.routing.planRoutes.mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, 3000, [NEW_ROUTE])),
      );
      await repeatFix(phone, 3, [60, 20]);
      await phone.store.dispatch(
        startsAnotherRide ? startRide(createPlan()) : endRide(),
      );
      await jest.advanceTimersByTimeAsync(3000);
      expect(getRide(phone).guidance.tracking?.route).toBe(TEST_ROUTE);
    },
  );
});

describe('without a network', () => {
  it('sends no request off the route, and says to follow the compass', async () => {
    const phone = await startTestRide();
    phone.services.network.setOnline(false);
    await repeatFix(phone, 30, [60, 20]);

    expect(selectRideState(phone.store.getState())).toBe('rerouting');
    expect(phone.services.routing.planRoutes).not.toHaveBeenCalled();
    expect(getSpokenPhrases(phone).at(-1)).toBe(
      'You’re off the route and offline. Follow the compass. Riverside Park is 650 metres to the north-east.',
    );
  });

  it('rides by compass to the destination', async () => {
    const services = createFakeServices();
    services.network.isConnected = false;
    const phone = await startTestRide(createPlan(null), services);
    await rideThrough(phone, [500, 500]);

    expect(services.bell.getFrames('bearing')[1]).toEqual({
      type: 'bearing',
      bearingDeg: 45,
      relativeDeg: 0,
    });
    expect(selectRideState(phone.store.getState())).toBe('arrived');
  });
});

describe('hazards', () => {
  it('warns the bell of a report that arrives during the ride', async () => {
    const phone = await startTestRide();
    phone.store.dispatch(hazardReceived(buildGridHazard([5, 199.9])));
    await rideThrough(phone, [0, 250]);
    expect(phone.services.bell.getFrames('hazardAhead')).toEqual([
      { type: 'hazardAhead', category: 'pothole', distanceM: 60 },
    ]);
  });

  it('makes no mark for a ding outside a ride', async () => {
    const { store } = await startTestStore();
    store.dispatch(bellRang());
    await jest.advanceTimersByTimeAsync(0);
    expect(selectMarks(store.getState())).toEqual([]);
  });

  it('says why a ding before the first fix made no mark', async () => {
    const services = createFakeServices();
    services.location.emitFix({ ...locateGridPoint([0, 0]), timestampMs: 0 });
    const phone = await startTestRide(createPlan(), services);
    await phone.store.dispatch(markHazard('bell'));
    expect(selectMarks(phone.store.getState())).toEqual([]);
    expect(getSpokenPhrases(phone)).toEqual(['Not marked. Waiting for GPS.']);
  });

  it('marks at a coarse fix, with its accuracy', async () => {
    const phone = await startTestRide();
    await emitFixes(phone, [{ ...locateGridPoint([0, 10]), accuracyM: 80 }]);
    await phone.store.dispatch(markHazard('button'));
    expect(selectMarks(phone.store.getState())).toMatchObject([
      { accuracyM: 80 },
    ]);
  });

  it('widens the accuracy of a mark that is made long after the last fix', async () => {
    const phone = await startTestRide();
    await rideThrough(phone, [0, 50]);
    await jest.advanceTimersByTimeAsync(20_000);
    await phone.store.dispatch(markHazard('bell'));
    expect(selectMarks(phone.store.getState())).toMatchObject([
      { accuracyM: 100 },
    ]);
  });

  it('reports a mark that could not be written', async () => {
    const phone = await startTestRide();
    jest
      .spyOn(phone.services.database, 'runStatement')
      .mockRejectedValue(new Error('Disk full'));
    await phone.store.dispatch(markHazard('button'));
    expect(getRide(phone).lastMark?.outcome).toBe('failed');
  });
});

it('tries location again on each return to the foreground', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.location, 'startRideUpdates')
    .mockRejectedValueOnce(new Error('Location is off'));
  const phone = await startTestRide(createPlan(), services);
  expect(getRide(phone).hasLocationFailed).toBe(true);

  phone.store.dispatch(foregroundChanged(false));
  phone.store.dispatch(foregroundChanged(true));
  await jest.advanceTimersByTimeAsync(0);
  expect(getRide(phone).hasLocationFailed).toBe(false);
  expect(services.location.isRideUpdating).toBe(true);
});
