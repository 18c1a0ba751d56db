import { test } from './support/fixtures';

test('permissions allowed and a bell paired', async ({
  phone,
  screenshots,
}) => {
  await phone.launch('');
  await screenshots.capture('welcome', phone.getButton('Get started'));
  await phone.pressButton('Get started');
  await screenshots.capture('location', phone.getButton('Allow location'));
  await phone.pressButton('Allow location');
  await screenshots.capture(
    'background',
    phone.getButton('Allow all the time'),
  );
  await phone.pressButton('Allow all the time');
  await screenshots.capture('bell', phone.getButton('Pair my bell'));
  await phone.pressButton('Pair my bell');
  await screenshots.capture('pairing', phone.getButton('Connect'));
  await phone.pressButton('Connect');
  await screenshots.capture('paired', phone.getButton('Learn its signals'));
  await phone.pressButton('Learn its signals');
  await screenshots.capture('signals', phone.getButton('Start riding'));
});

test('everything declined', async ({ page, phone, screenshots }) => {
  await phone.launch('');
  await page.evaluate(
    () => (window.chimeway.simulation.location.promptAnswer = 'deny'),
  );
  await phone.pressButton('Get started');
  await phone.pressButton('Allow location');
  await screenshots.capture('denied', phone.getText('Location is off'));
  await phone.pressButton('Allow location');
  await screenshots.capture(
    'denied-permanently',
    phone.getButton('Open settings'),
  );
  await phone.pressButton('Not now');
  await phone.pressButton('Ride without a bell');
  await screenshots.capture('skipped', phone.getButton('Where to?'));
});
