/** Draws the app icons and the splash image in assets/ from the brand mark. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import playwrightConfig from '../playwright.config';
import { BRAND_MARK_PATH } from '../src/theme/brandMark';
import { palettes } from '../src/theme/palettes';

const SIZE_PX = 1024;

/** `margin` is in the mark's units. Android crops an adaptive icon to its central two thirds. */
const ICONS = [
  { fileName: 'icon.png', margin: 22, background: palettes.light.banner },
  { fileName: 'adaptive-icon.png', margin: 52, background: 'transparent' },
  { fileName: 'splash-icon.png', margin: 16, background: 'transparent' },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(playwrightConfig.use?.launchOptions);
  const page = await browser.newPage({
    viewport: { width: SIZE_PX, height: SIZE_PX },
  });
  for (const { fileName, margin, background } of ICONS) {
    const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
    await page.setContent(`
      <body style="margin: 0; background: ${background}">
        <svg viewBox="${viewBox}" style="display: block">
          <path d="${BRAND_MARK_PATH}" fill="${palettes.light.onBanner}" fill-rule="evenodd" />
        </svg>
      </body>`);
    await page.screenshot({
      path: path.join(__dirname, '../assets', fileName),
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

void generateIcons();
