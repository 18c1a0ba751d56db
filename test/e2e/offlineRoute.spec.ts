import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { formatGpx, formatTrack } from '../support/gpxFixtures';
import { tracePositions } from '../support/routeFixtures';
import { expect, test } from './fixtures';

const API_PATH =
  /^\/(account|hazards|places|regions|reverse|route|search|tiles)\b/;

declare global {
  interface Window {
    readTilePaths: string[];
  }
}

/** Refuses every API request from now on, and returns the list that collects their URLs. */
async function blockApi(page: Page): Promise<string[]> {
  const blockedUrls: string[] = [];
  await page.route(
    (url) => API_PATH.test(url.pathname),
    (route) => {
      blockedUrls.push(route.request().url());
      return route.abort();
    },
  );
  return blockedUrls;
}

/** Records each stored file that the map finds after the next restart. */
async function recordTileReads(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.readTilePaths = [];
    const { match } = Cache.prototype;
    Cache.prototype.match = async function (request) {
      const response = await match.call(this, request);
      if (response) window.readTilePaths.push(String(request));
      return response;
    };
  });
}

const PREVIEW_OPTIONS = 'onboarded&bell&region=bellford';

test('a saved route is ridden to arrival from stored tiles, after a restart with the API blocked', async ({
  page,
  phone,
}) => {
  await phone.launch(PREVIEW_OPTIONS);
  await phone.planRoutes('Bellford Station');
  await phone.pressButton('Save offline');
  await expect(phone.getButton('Saved offline')).toBeVisible();
  await phone.restart();
  await phone.openTab('Saved');
  await expect(phone.getText('Ready offline')).toBeVisible({
    timeout: 400_000,
  });

  await phone.setOnline(false);
  const blockedUrls = await blockApi(page);
  await recordTileReads(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.restart();
  await phone.openTab('Saved');
  await page.evaluate(() => (window.readTilePaths = []));
  await phone.pressButton('Ride “To Bellford Station”');

  await expect
    .poll(() => page.evaluate(() => window.readTilePaths))
    .toContainEqual(expect.stringContaining('/tiles/dark/16/'));
  await phone.configureRider({ timeScale: 10 });
  await expect(phone.getText('You have arrived')).toBeVisible({
    timeout: 400_000,
  });
  expect(await phone.getBellFrames()).toContainEqual(
    expect.objectContaining({ type: 'turn' }),
  );
  expect(blockedUrls).toEqual([]);
});

test('a shared route is imported with street names', async ({
  page,
  phone,
}) => {
  await phone.launch(PREVIEW_OPTIONS);
  await phone.planRoutes('Bellford Station');
  await phone.pressButton('Show directions');
  const download = page.waitForEvent('download');
  await phone.pressButton('Share as GPX');
  const sharedFile = await readFile(await (await download).path());
  await phone.restart();

  await phone.importGpx(sharedFile);

  await expect(phone.getText(/Bellford Station/)).toBeVisible();
  await expect(phone.getText(/ onto /)).toBeVisible();
});

test('an imported loop outside coverage arrives only after its last turn', async ({
  phone,
}) => {
  const start = { lat: -33.9, lon: 18.4 };
  const loop = tracePositions(
    [
      [200, 0],
      [200, 90],
      [200, 180],
      [200, 270],
    ],
    start,
  );
  await phone.launch(PREVIEW_OPTIONS);
  await phone.moveRider(start);
  await phone.importGpx(Buffer.from(formatGpx(formatTrack(loop))));
  await expect(phone.getText('No map for this area')).toBeVisible();

  await phone.configureRider({ timeScale: 10 });
  await phone.pressButton('Start');

  await expect(phone.getText('You have arrived')).toBeVisible({
    timeout: 400_000,
  });
  const frames = await phone.getBellFrames();
  expect(
    frames.filter(
      (frame) =>
        frame.type === 'turn' &&
        frame.maneuver === 'turnRight' &&
        frame.stage === 'now',
    ),
  ).toHaveLength(3);
});
