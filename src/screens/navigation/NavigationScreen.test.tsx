import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { i18n } from '@/i18n';
import { selectMarks } from '@/store/marks/marksSlice';
import { startRide } from '@/store/ride/rideActions';
import { selectRideState } from '@/store/ride/rideSlice';
import { selectSavedRoutes } from '@/store/savedRoutes/savedRoutesSlice';

import { restartFakeServices } from '../../../test/fakes/fakeServices';
import {
  buildGridHazard,
  buildGridRoute,
} from '../../../test/support/guidanceRider';
import { chooseDestination } from '../../../test/support/planning';
import {
  advanceTime,
  pressButton,
  renderApp,
} from '../../../test/support/renderApp';
import { renderRide } from '../../../test/support/renderRide';
import {
  createPlan,
  repeatFix,
  rideThrough,
  startTestRide,
  TEST_ROUTE,
} from '../../../test/support/testRide';

describe('the instruction', () => {
  it('shows the next turn, the one just after it, the compass and what remains', async () => {
    const phone = await renderRide(
      buildGridRoute([0, 0], [0, 200], [60, 200], [60, 1340]),
    );
    await rideThrough(phone, [0, 100]);

    expect(
      screen.getByLabelText(
        'In 100 m, turn right onto Canal Path, then turn left',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('in 60 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Compass: 3 degrees')).toBeOnTheScreen();
    expect(screen.getByLabelText('1.3 km to go')).toBeOnTheScreen();
    expect(screen.getByLabelText('4 min left')).toBeOnTheScreen();
  });

  it('says to follow the compass when offline and off the route', async () => {
    const phone = await renderRide();
    act(() => phone.services.network.setOnline(false));
    await repeatFix(phone, 3, [60, 20]);
    expect(screen.getByText('Offline – follow the compass')).toBeOnTheScreen();
  });

  it('waits for GPS when fixes stop', async () => {
    await renderRide();
    await advanceTime(11_000);
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('show a hazard until it is passed', async () => {
    const phone = await renderRide({
      ...TEST_ROUTE,
      hazards: [buildGridHazard([0, 100])],
    });
    await rideThrough(phone, [0, 50]);
    expect(screen.getByText('Pothole in 50 m')).toBeOnTheScreen();
    await rideThrough(phone, [0, 110]);
    expect(screen.queryByText(/Pothole in/)).toBeNull();
  });

  it('show a lost bell together with a hazard', async () => {
    const phone = await renderRide({
      ...TEST_ROUTE,
      hazards: [buildGridHazard([0, 50])],
    });
    act(() => phone.services.bell.setInRange(false));
    expect(screen.getByText('Pothole in 50 m')).toBeOnTheScreen();
    expect(
      screen.getByText(i18n.t('navigation.notices.bellLost')),
    ).toBeOnTheScreen();
  });

  it('show a ferry before and during the crossing', async () => {
    const route = buildGridRoute([0, 0], [0, 100], [300, 100], [300, 500]);
    const steps = route.steps.map((step, index) =>
      index === 1 ? { ...step, travelMode: 'ferry' as const } : step,
    );
    const phone = await renderRide({ ...route, steps });
    expect(screen.getByText('Ferry in 100 m')).toBeOnTheScreen();
    await rideThrough(phone, [0, 100], [50, 100]);
    expect(screen.getByText('On the ferry for 250 m')).toBeOnTheScreen();
  });

  it('link to the settings when Bluetooth goes off', async () => {
    const { services } = await renderRide();
    act(() => services.bell.setBluetoothState('off'));
    await pressButton('Open settings');
    expect(services.device.openBluetoothSettings).toHaveBeenCalled();
  });
});

describe('controls', () => {
  it('mark a hazard, and confirm it for a moment', async () => {
    const { store } = await renderRide();
    await pressButton('Mark hazard');
    expect(selectMarks(store.getState())).toMatchObject([{ source: 'button' }]);
    expect(screen.getByText('Hazard marked')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText('Mark hazard')).toBeOnTheScreen();
  });

  it('offer to re-centre after a pan', async () => {
    await renderRide();
    fireEvent(screen.getByTestId('map'), 'pan');
    await pressButton('Re-centre');
    expect(screen.queryByText('Re-centre')).toBeNull();
  });

  it('re-centre by themselves 20 s after a pan', async () => {
    await renderRide();
    fireEvent(screen.getByTestId('map'), 'pan');
    await advanceTime(20_000);
    expect(screen.queryByText('Re-centre')).toBeNull();
  });
});

describe('leaving', () => {
  it('asks on Android’s back button, and keeps riding', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { store } = await renderRide();
    act(() =>
      addListener.mock.calls.forEach(([, handleBack]) =>
        Reflect.apply(handleBack, null, []),
      ),
    );

    expect(screen.getByText('End this ride?')).toBeOnTheScreen();
    await pressButton('Keep riding');
    expect(screen.getByText('Mark hazard')).toBeOnTheScreen();
    expect(selectRideState(store.getState())).toBe('riding');
  });

  it('opens the summary after End Ride is confirmed', async () => {
    const { store } = await renderRide();
    await pressButton('End Ride');
    await pressButton('End and see summary');
    await advanceTime(100);
    expect(selectRideState(store.getState())).toBe('ended');
    expect(screen.queryByText('Mark hazard')).toBeNull();
    expect(screen.getByText('Ride ended')).toBeOnTheScreen();
  });

  it('shows the arrival before the summary', async () => {
    const phone = await renderRide(buildGridRoute([0, 0], [0, 50]));
    await rideThrough(phone, [0, 35]);
    expect(
      screen.getByLabelText('You have arrived. Riverside Park'),
    ).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.queryByText('Mark hazard')).toBeNull();
  });
});

it('resumes an interrupted ride from the Ride tab', async () => {
  const { services } = await startTestRide();
  jest.clearAllTimers();
  await renderApp({ services: restartFakeServices(services) });
  await pressButton('Resume ride');
  expect(
    screen.getByLabelText('In 500 m, turn right onto Canal Path'),
  ).toBeOnTheScreen();
});

describe('the map of a saved route, while online,', () => {
  async function rideSavedRoute() {
    const phone = await renderApp();
    phone.services.routing.planRoutes.mockResolvedValueOnce([TEST_ROUTE]);
    await chooseDestination('Riverside Park');
    await pressButton('Save offline');
    await advanceTime(1000);
    const [savedRoute] = selectSavedRoutes(phone.store.getState());
    await pressButton('Start');
    await act(() =>
      phone.store.dispatch(
        startRide({ ...createPlan(), savedRouteId: savedRoute?.id }),
      ),
    );
    return phone;
  }

  it('uses the stored tiles on the line', async () => {
    await rideSavedRoute();
    expect(screen.getByTestId('map').props.tileSources[0].kind).toBe('stored');
  });

  it('uses the server’s tiles away from the line', async () => {
    const phone = await rideSavedRoute();
    phone.services.routing.planRoutes.mockResolvedValue([]);
    await repeatFix(phone, 3, [300, 100]);
    expect(screen.getByTestId('map').props.tileSources[0].kind).toBe('server');
  });
});

it('redraws only the nearby piece of the line on a fix, and no marker', async () => {
  const route = buildGridRoute([0, 0], [0, 5000], [5000, 5000]);
  const phone = await renderRide({
    ...route,
    hazards: [buildGridHazard([0, 900])],
  });
  const getProps = () =>
    screen.getAllByTestId(/^map-(line|marker)$/).map(({ props }) => props);
  const before = getProps();

  await rideThrough(phone, [0, 5]);

  const redrawn = getProps().filter((props) => !before.includes(props));
  // The piece and its casing.
  expect(redrawn.map(({ positions }) => positions?.length)).toEqual([2, 2]);
});
