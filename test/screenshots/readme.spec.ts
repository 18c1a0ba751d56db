import path from 'node:path';

import { expect, test } from './support/fixtures';
import { markHazard, rideDistance, signIn } from './support/flows';
import { buildRouteHazard, FAVOURITES } from './support/sampleData';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/screens.png');
const VIEWPORT = { width: 360, height: 780 };
const DESTINATION_NAME = 'Bellford General Hospital';

const formatCollage = (images: Buffer[]): string => `
  <body style="margin: 0">
    <main style="display: inline-flex; gap: 24px; padding: 24px; background: #dde1e9">
      ${images.map((image) => `<img style="width: ${VIEWPORT.width}px; border-radius: 36px" src="data:image/png;base64,${image.toString('base64')}">`).join('')}
    </main>
  </body>`;

test('the README’s picture', async ({
  api,
  context,
  page,
  phone,
  screenshots,
}) => {
  const images: Buffer[] = [];
  await api.transformRoutes((routes) =>
    routes.map((route, index) => ({
      ...route,
      hazards: index === 1 ? [buildRouteHazard(route, 25, 'roadworks')] : [],
    })),
  );
  await page.setViewportSize(VIEWPORT);
  await phone.launch();
  await page.evaluate(
    () => (window.clockOffsetMs = new Date().setHours(9, 41) - Date.now()),
  );
  await signIn(phone, api, FAVOURITES.slice(0, 3));
  images.push(await screenshots.takeScreenshot());

  await phone.planRoutes(DESTINATION_NAME);
  images.push(await screenshots.takeScreenshot());

  await phone.configureRider({ isPaused: true });
  await phone.pressButton('Start');
  await expect(phone.getButton('Mark hazard')).toBeVisible();
  await rideDistance(phone, 540);
  await page.emulateMedia({ colorScheme: 'dark' });
  images.push(await screenshots.takeScreenshot());

  await page.emulateMedia({ colorScheme: 'light' });
  await markHazard(phone);
  await rideDistance(phone, Infinity);
  await page.getByLabel('Category').selectOption('Pothole');
  images.push(await screenshots.takeScreenshot());

  const collagePage = await context.newPage();
  await collagePage.setViewportSize({ width: 1800, height: 900 });
  await collagePage.setContent(formatCollage(images));
  await collagePage.locator('main').screenshot({ path: OUTPUT_PATH });
});
