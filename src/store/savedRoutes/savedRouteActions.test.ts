import { findRouteDetails } from '@/database/savedRouteRepository';
import { MAX_SAVED_ROUTE_COUNT } from '@/offline/savedRoute';

import { createPickedDocument } from '../../../test/fakes/fakeFiles';
import { formatGpx, formatTrack } from '../../../test/support/gpxFixtures';
import { buildHazard } from '../../../test/support/hazardFixtures';
import { createHttpError } from '../../../test/support/httpErrors';
import {
  buildRouteDetails,
  traceLegs,
  tracePositions,
} from '../../../test/support/routeFixtures';
import {
  startTestStore,
  type TestPhone,
} from '../../../test/support/testPhone';
import { importGpx } from './importGpx';
import { saveRoute } from './savedRouteActions';
import { selectSavedRoutes } from './savedRoutesSlice';

const DETAILS = buildRouteDetails([
  [500, 0],
  [500, 90],
]);

const readNewestDetails = ({ services, store }: TestPhone) =>
  findRouteDetails(
    services.database,
    selectSavedRoutes(store.getState())[0]!.id,
  );

describe('saveRoute', () => {
  test('stores the geometry, steps and hazards', async () => {
    const phone = await startTestStore();
    const hazard = {
      id: 'a',
      lat: 52.091,
      lon: 5.12,
      category: 'pothole' as const,
      note: 'Tiefe Straße',
      createdAt: '2027-01-10T09:00:00Z',
    };
    const details = {
      ...DETAILS,
      route: { ...DETAILS.route, hazards: [hazard] },
    };
    await phone.store.dispatch(saveRoute('Route', details));
    expect(await readNewestDetails(phone)).toEqual(details);
  });

  test('stores a line once when it is saved twice at the same time', async () => {
    const { store } = await startTestStore();
    const results = await Promise.all([
      store.dispatch(saveRoute('First', DETAILS)),
      store.dispatch(saveRoute('Second', DETAILS)),
    ]);
    expect(results.map(({ outcome }) => outcome)).toEqual([
      'saved',
      'alreadySaved',
    ]);
  });

  test('refuses a route past the limit', async () => {
    const { store } = await startTestStore();
    for (let index = 0; index < MAX_SAVED_ROUTE_COUNT; index++) {
      await store.dispatch(
        saveRoute('Route', buildRouteDetails([[100 + index, 0]])),
      );
    }
    expect(await store.dispatch(saveRoute('Route', DETAILS))).toEqual({
      outcome: 'limitReached',
    });
    expect(selectSavedRoutes(store.getState())).toHaveLength(50);
  });
});

describe('importGpx', () => {
  const document = createPickedDocument(
    'ride.gpx',
    formatGpx(
      formatTrack(
        tracePositions([
          [500, 0],
          [500, 270],
        ]),
        'Ride',
      ),
    ),
  );

  async function startCoveredPhone(): Promise<TestPhone> {
    const phone = await startTestStore();
    phone.services.api.regions = [
      {
        name: 'utrecht',
        bbox: [5, 52, 6, 53],
        center: { lat: 52.5, lon: 5.5 },
      },
    ];
    return phone;
  }

  test('saves the route that the server matched', async () => {
    const phone = await startCoveredPhone();
    phone.services.routing.matchTrack.mockResolvedValue([DETAILS.route]);
    await phone.store.dispatch(importGpx(document));
    expect((await readNewestDetails(phone))?.route).toEqual(DETAILS.route);
  });

  test.each([
    [422, 'no_route', false],
    [503, 'server_overloaded', true],
  ])(
    'derives the steps after status %d',
    async (status, code, wasServerUnreachable) => {
      const phone = await startCoveredPhone();
      phone.services.routing.matchTrack.mockRejectedValue(
        createHttpError(status, code),
      );
      expect(await phone.store.dispatch(importGpx(document))).toMatchObject({
        wasServerUnreachable,
      });
      const details = await readNewestDetails(phone);
      expect(details?.route.steps.map(({ maneuver }) => maneuver)).toEqual([
        'depart',
        'turnLeft',
        'arrive',
      ]);
    },
  );

  test('stores the hazards beside a derived route', async () => {
    const phone = await startTestStore();
    const [nearby, distant] = [20, 100].map((distanceM) =>
      buildHazard(
        traceLegs([
          [200, 0],
          [distanceM, 90],
        ]).at(-1),
      ),
    );
    phone.services.api.hazards.publishHazard(nearby!);
    phone.services.api.hazards.publishHazard(distant!);
    await phone.store.dispatch(importGpx(document));
    expect((await readNewestDetails(phone))?.route.hazards).toEqual([nearby]);
  });

  test('works offline, with no request', async () => {
    const { services, store } = await startTestStore();
    services.network.setOnline(false);
    expect(await store.dispatch(importGpx(document))).toMatchObject({
      outcome: 'saved',
      wasServerUnreachable: true,
    });
    expect(services.routing.matchTrack).not.toHaveBeenCalled();
  });
});
