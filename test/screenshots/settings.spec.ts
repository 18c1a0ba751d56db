import { test } from './support/fixtures';
import { signIn } from './support/flows';

test('the bell', async ({ phone, screenshots }) => {
  await phone.launch('onboarded');
  await phone.openTab('Settings');
  await screenshots.capture('no-bell', phone.getText('No bell paired'));

  await phone.setBellInRange(false);
  await screenshots.suspendTimeouts();
  await phone.pressButton(/^Pair your bell/);
  await phone.pressButton('Find my bell');
  await screenshots.capture(
    'bell-scanning',
    phone.getText('Looking for your bell…'),
  );
  await screenshots.capture('bell-not-found', phone.getText('No bell found'));

  await phone.setBellInRange(true);
  await phone.pressButton('Search again');
  await phone.pressButton('Connect');
  await screenshots.capture('bell-connected', phone.getText('Firmware'));

  await phone.setBellInRange(false);
  await screenshots.capture('bell-out-of-range', phone.getText('Last seen'));
  await screenshots.capture(
    'bell-signals',
    phone.getButton('Forget this bell'),
  );
});

test('preferences and account', async ({ api, page, phone, screenshots }) => {
  await phone.launch();
  await signIn(phone, api);
  await phone.openTab('Settings');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await screenshots.capture('preferences', phone.getText('Voice prompts'));

  await phone.pressButton('Delete account');
  await screenshots.capture(
    'confirm-deletion',
    phone.getText('Delete your account?'),
  );
  await phone.pressButton('Cancel');
  await screenshots.capture(
    'account-and-storage',
    phone.getButton(/^Storage used/),
  );

  await phone.pressButton(/^About Chimeway/);
  await screenshots.capture('about', phone.getText('Version'));
});
