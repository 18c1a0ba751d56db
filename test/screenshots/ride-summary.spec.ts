import { test } from './support/fixtures';
import { markHazard, rideDistance, signIn, startRide } from './support/flows';
import { LONG_NOTE } from './support/sampleData';

test('no marks', async ({ phone, screenshots }) => {
  await phone.launch();
  await startRide(phone);
  await rideDistance(phone, Infinity);
  await screenshots.capture('no-marks', phone.getButton('Done'));
});

test('signed in', async ({ api, page, phone, screenshots }) => {
  await phone.launch();
  await signIn(phone, api);
  await startRide(phone);
  await rideDistance(phone, 400);
  await markHazard(phone);
  await phone.configureRider({ noiseM: 60 });
  await rideDistance(phone, 400);
  await markHazard(phone);
  await phone.endRide();
  await page.getByLabel('Category').first().selectOption('Pothole');
  await screenshots.capture('normal', phone.getText('Ride ended'));
  await screenshots.capture('imprecise', phone.getText('Imprecise'));

  await page.getByLabel('Category').last().selectOption('Other hazard');
  await page.getByLabel('Note for other riders').fill(LONG_NOTE);
  await screenshots.capture('note', phone.getText('/140'));

  await api.refuse('POST /hazards', 429, 'daily_limit_exceeded');
  await screenshots.suspendTimeouts();
  await phone.pressButton('Submit 2 reports');
  await screenshots.capture('daily-limit', phone.getText('Daily limit'));
});

test('signed out', async ({ page, phone, screenshots }) => {
  await phone.launch();
  await startRide(phone);
  await rideDistance(phone, 400);
  await markHazard(phone);
  await phone.endRide();
  await screenshots.capture(
    'signed-out',
    phone.getText('Sign in to share hazards'),
  );

  await phone.pressButton('Review later');
  await phone.pressButton('Review');
  await screenshots.capture('review-later', phone.getText('Review marks'));

  await page.getByLabel('Category').selectOption('Roadworks');
  await screenshots.suspendTimeouts();
  await phone.pressButton('Submit 1 report');
  await screenshots.capture(
    'queued',
    phone.getText('Queued until you sign in'),
  );
});
