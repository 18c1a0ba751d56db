import { test } from './support/fixtures';
import { markHazard, signIn, startRide } from './support/flows';
import { FAVOURITES, OUTSIDE_COVERAGE } from './support/sampleData';

test('the map', async ({ api, page, phone, screenshots }) => {
  await phone.launch();
  await signIn(phone, api, FAVOURITES);
  await screenshots.capture('normal', phone.getButton('Home'));

  await phone.pressButton('Pothole');
  await screenshots.capture(
    'hazard-details',
    phone.getText('Reported by a rider'),
  );
  await phone.pressButton('Done');

  await page.mouse.click(250, 380, { button: 'right' });
  await screenshots.capture('pin', phone.getText(/, Bellford/));
  await phone.pressButton('Remove pin');

  await phone.setBluetoothState('off');
  await screenshots.capture('bluetooth-off', phone.getText('Bluetooth is off'));
  await phone.setBluetoothState('on');

  await phone.setOnline(false);
  await screenshots.capture('offline', phone.getText('You’re offline'));
  await phone.setOnline(true);

  await phone.moveRider(OUTSIDE_COVERAGE);
  await phone.pressButton('Show my position');
  await screenshots.capture(
    'outside-coverage',
    phone.getText('No cycle routes here yet'),
  );
});

test('no position', async ({ page, phone, screenshots }) => {
  await phone.launch();
  await phone.getButton('Pothole').waitFor();
  await phone.setLocationPermission('denied');
  await screenshots.capture(
    'location-denied',
    phone.getText('Location is off'),
  );

  await phone.configureRider({ hasGpsSignal: false });
  await page.evaluate(
    () => (window.chimeway.simulation.location.lastFix = null),
  );
  await phone.pressButton('Allow');
  await screenshots.capture(
    'locating',
    phone.getText('Finding your position…'),
  );
});

test('after a ride', async ({ phone, screenshots }) => {
  await phone.launch();
  await startRide(phone);
  await markHazard(phone);
  await phone.restart();
  await screenshots.capture('resume', phone.getButton('Resume ride'));

  await phone.pressButton('End Ride');
  await phone.pressButton('Review later');
  await screenshots.capture(
    'marks-to-review',
    phone.getText('1 mark to review'),
  );
});
