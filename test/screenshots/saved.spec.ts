import { test } from './support/fixtures';
import { signIn, waitForToastDismissal } from './support/flows';
import { FAVOURITES, LONG_NAME } from './support/sampleData';

test('favourites', async ({ api, page, phone, screenshots }) => {
  await phone.launch();
  await phone.openTab('Saved');
  await screenshots.capture(
    'no-favourites',
    phone.getText('No favourites yet'),
  );

  await signIn(phone, api, FAVOURITES);
  await phone.openTab('Saved');
  await screenshots.capture('favourites', phone.getButton('Options for Home'));

  await phone.pressButton(`Options for ${LONG_NAME}`);
  await screenshots.capture('favourite-options', phone.getButton('Rename'));
  await phone.pressButton('Rename');
  await page.getByLabel('Name', { exact: true }).fill('Home');
  await page.keyboard.press('Enter');
  await screenshots.capture(
    'name-clash',
    phone.getText('You already have a favourite'),
  );
  await phone.pressButton('Cancel');

  await phone.pressButton(`Options for ${LONG_NAME}`);
  await phone.pressButton('Delete');
  await screenshots.capture('confirm-delete', phone.getText(/^Delete “/));
  await phone.pressButton('Cancel');

  const handle = await page.getByTestId('drag-handle').nth(1).boundingBox();
  await page.mouse.move(handle!.x + 20, handle!.y + 20);
  await page.mouse.down();
  await page.mouse.move(handle!.x + 20, handle!.y - 30, { steps: 10 });
  await screenshots.capture('dragging', phone.getButton('Options for Work'));
});

test('offline routes', async ({ api, page, phone, screenshots }) => {
  await phone.launch();
  await phone.openTab('Saved');
  await page.getByRole('radio', { name: 'Offline routes' }).click();
  await screenshots.capture(
    'no-routes',
    phone.getText('No offline routes yet'),
  );

  await phone.importGpx(Buffer.from('Not a GPX file'));
  await screenshots.capture(
    'import-failed',
    phone.getText('Couldn’t import this file'),
  );
  await phone.pressButton('Close');

  await signIn(phone, api, FAVOURITES);
  await phone.pressButton('Work');
  await phone.pressButton('Save offline');
  await phone.pressButton('Back');
  await phone.openTab('Saved');
  await phone.getText('Ready offline').waitFor({ timeout: 120_000 });

  await api.stall('GET /tiles/', 20);
  await phone.openTab('Ride');
  await phone.pressButton(LONG_NAME);
  await phone.pressButton('Save offline');
  await phone.pressButton('Cancel download');
  await phone.pressButton('Back');
  await phone.openTab('Saved');
  await waitForToastDismissal(phone);
  await screenshots.capture(
    'partial-download',
    phone.getText('Map incomplete'),
  );

  await phone.pressButton(/^To Work/);
  await screenshots.capture('route', phone.getButton('Start'));
});
