import { test } from './support/fixtures';
import {
  markHazard,
  rideDistance,
  signIn,
  startRide,
  waitForToastDismissal,
} from './support/flows';
import { buildHazard, MAP_HAZARDS } from './support/sampleData';

test('no reports', async ({ api, phone, screenshots }) => {
  await phone.launch();
  await phone.openTab('Hazards');
  await screenshots.capture(
    'signed-out',
    phone.getText('Sign in to share hazards'),
  );

  await signIn(phone, api);
  await phone.openTab('Hazards');
  await screenshots.capture('empty', phone.getText('No reports yet'));
});

test('reports in every status', async ({ api, page, phone, screenshots }) => {
  const expiredHazard = buildHazard(MAP_HAZARDS[0]!, 'pedestrians', {
    ageDays: 95,
  });
  await api.reply('GET /account/hazards', {
    hazards: [MAP_HAZARDS[1], expiredHazard],
    nextCursor: null,
  });
  await api.refuse('POST /hazards', 429, 'daily_limit_exceeded');
  await phone.launch();
  await signIn(phone, api);
  await startRide(phone);
  await markHazard(phone);
  await rideDistance(phone, 400);
  await markHazard(phone);
  await phone.endRide();
  await page.getByLabel('Category').last().selectOption('Glass or debris');
  await phone.pressButton('Submit 1 report');
  await phone.getText('Daily limit').waitFor();
  await phone.openTab('Hazards');
  await waitForToastDismissal(phone);
  await screenshots.capture('to-review', phone.getButton('Review marks'));
  await screenshots.capture('reports', phone.getText('Expired'));

  await phone.pressButton(/Queued/);
  await screenshots.capture('queued-report', phone.getButton('Delete report'));
  await phone.pressButton('Delete report');
  await screenshots.capture(
    'confirm-delete',
    phone.getText('Delete this report?'),
  );
});
