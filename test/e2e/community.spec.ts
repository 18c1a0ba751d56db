import { randomUUID } from 'node:crypto';

import type { Coordinate } from '@/api/types';

import { formatGpx, formatTrack } from '../support/gpxFixtures';
import { tracePositions } from '../support/routeFixtures';
import { expect, test } from './fixtures';
import type { Phone } from './Phone';

const LAUNCH_QUERY = 'onboarded&bell&region=bellford';

const createEmail = () => `rider-${randomUUID()}@example.com`;

/** A spot in the South Pacific that no other run uses, so its report never clusters with an earlier one. */
const chooseEmptySpot = (): Coordinate => ({
  lat: -50 + Math.random() * 10,
  lon: -150 + Math.random() * 50,
});

async function launchAt(phone: Phone, position: Coordinate): Promise<void> {
  await phone.launch(LAUNCH_QUERY);
  await phone.moveRider(position);
  await phone.restart();
}

async function requestCode(phone: Phone, email: string): Promise<string> {
  await phone.openTab('Settings');
  await phone.pressButton(/^Sign in/);
  await phone.page.getByLabel('Email address').fill(email);
  await phone.pressButton('Email me a code');
  await expect(phone.getText('Check your email')).toBeVisible();
  return phone.readSignInCode(email);
}

async function signIn(phone: Phone, email: string): Promise<void> {
  const code = await requestCode(phone, email);
  await phone.page.getByLabel('6-digit code').fill(code);
  await expect(phone.getButton('Sign out')).toBeVisible();
}

async function addFavourite(phone: Phone, name: string): Promise<void> {
  await phone.openTab('Ride');
  await phone.planRoutes(name);
  await phone.pressButton('Add to favourites');
  await phone.pressButton('Save');
  await expect(phone.getButton('Remove from favourites')).toBeVisible();
  await phone.pressButton('Back');
  await phone.pressButton('Back');
}

const getFavouriteLabels = (phone: Phone) =>
  phone.page
    .getByRole('button', { name: /^Options for/ })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel));

test('a rider signs in with the emailed code, and stays signed in', async ({
  phone,
}) => {
  const email = createEmail();
  await phone.launch(LAUNCH_QUERY);
  const code = await requestCode(phone, email);
  const codeField = phone.page.getByLabel('6-digit code');

  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getText('That code isn’t right')).toBeVisible();
  await codeField.fill(code);
  await expect(phone.getButton('Sign out')).toBeVisible();
  await phone.restart();
  await phone.openTab('Settings');

  await expect(phone.getText(email)).toBeVisible();
});

test('a hazard reaches a second rider live', async ({ phone, secondPhone }) => {
  const note = `Fallen branch ${randomUUID()}`;
  const streamMessages: string[] = [];
  secondPhone.page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) =>
      streamMessages.push(String(payload)),
    ),
  );
  const spot = chooseEmptySpot();
  await launchAt(secondPhone, spot);
  await launchAt(phone, spot);
  await signIn(phone, createEmail());
  await phone.importGpx(
    Buffer.from(formatGpx(formatTrack(tracePositions([[2000, 0]], spot)))),
  );
  await phone.configureRider({ speedKmh: 5 });
  await phone.pressButton('Start');
  await expect(phone.getButton('Mark hazard')).toBeVisible();
  await phone.ringBell();
  await phone.endRide();

  await phone.page.getByLabel('Category').selectOption('Other hazard');
  await phone.page.getByLabel('Note for other riders').fill(note);
  await phone.pressButton('Submit 1 report');

  await secondPhone.page.getByRole('button', { name: 'Other hazard' }).click();
  await expect(secondPhone.getText(note)).toBeVisible();
  expect(streamMessages).toContainEqual(expect.stringContaining(note));
});

test('favourites reach a second phone in their dragged order', async ({
  phone,
  secondPhone,
}) => {
  const email = createEmail();
  const expected = [
    'Options for Handlebar Coffee',
    'Options for Bellford Station',
  ];
  await phone.launch(LAUNCH_QUERY);
  await addFavourite(phone, 'Bellford Station');
  await addFavourite(phone, 'Handlebar Coffee');
  await phone.openTab('Saved');
  await phone.page.getByTestId('drag-handle').last().hover();
  await phone.page.mouse.down();
  const target = await phone.page
    .getByTestId('drag-handle')
    .first()
    .boundingBox();
  await phone.page.mouse.move(target!.x, target!.y, { steps: 30 });
  await phone.page.mouse.up();
  await expect.poll(() => getFavouriteLabels(phone)).toEqual(expected);

  await signIn(phone, email);
  await secondPhone.launch(LAUNCH_QUERY);
  await signIn(secondPhone, email);
  await secondPhone.openTab('Saved');

  await expect.poll(() => getFavouriteLabels(secondPhone)).toEqual(expected);
});

test('a deleted account starts again without favourites', async ({ phone }) => {
  const email = createEmail();
  await phone.launch(LAUNCH_QUERY);
  await addFavourite(phone, 'Handlebar Coffee');
  await signIn(phone, email);

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete my account');
  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  const download = phone.page.waitForResponse('**/places');
  await signIn(phone, email);
  await phone.openTab('Saved');

  expect(await (await download).json()).toMatchObject({ places: [] });
  await expect(phone.getText('No favourites yet')).toBeVisible();
});
