import { test } from './support/fixtures';
import { signIn } from './support/flows';
import { DESTINATION_NAME, FAVOURITES } from './support/sampleData';

test('typing', async ({ api, page, phone, screenshots }) => {
  const field = page.getByRole('searchbox');
  await phone.launch();
  await phone.pressButton('Where to?');
  await screenshots.capture(
    'first-use',
    phone.getText('Where are you riding?'),
  );

  await field.fill('Bellford');
  await screenshots.capture('results', phone.getText('Results'));

  await field.fill('Xyzzyq');
  await screenshots.capture('none', phone.getText('Nothing found'));

  await field.fill('Park');
  await phone.getText('Results').waitFor();
  await api.stall('GET /search');
  await field.fill('Park Road');
  await screenshots.capture('loading', page.getByLabel('Searching…'));
});

test('stored places', async ({ api, page, phone, screenshots }) => {
  await phone.launch();
  await signIn(phone, api, FAVOURITES);
  await phone.planRoutes(DESTINATION_NAME);
  await phone.pressButton('Back');
  await phone.pressButton('Clear search');
  await screenshots.capture(
    'favourites-and-recent',
    phone.getText('Favourites'),
  );

  await phone.setOnline(false);
  await page.getByRole('searchbox').fill('Station');
  await screenshots.capture('unavailable', phone.getText('Search unavailable'));
});
