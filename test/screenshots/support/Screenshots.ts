import path from 'node:path';

import {
  expect,
  type Locator,
  type Page,
  type Request,
} from '@playwright/test';

import { sizes } from '@/theme/tokens';

import {
  findControlFaults,
  findTextFaults,
  installClockOffset,
  installTimeoutSuspension,
  scaleText,
} from './pageScripts';
import { getSelectedVariants, LIGHT_VARIANT, type Variant } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');

/** Longer than the app's camera and sheet animations. */
const ANIMATION_DURATION_MS = 500;

/** Writes `screenshots/<variant>/<screen>-<state>.png`. */
export class Screenshots {
  private readonly pendingTileRequests = new Set<Request>();

  constructor(
    private readonly page: Page,
    private readonly screenName: string,
  ) {}

  /** Call it before the app is launched. */
  async install(): Promise<void> {
    const { page, pendingTileRequests } = this;
    page.on('request', (request) => {
      // Offline downloads use XHR, and a test may stall them on purpose.
      if (request.url().includes('/tiles/') && request.resourceType() !== 'xhr')
        pendingTileRequests.add(request);
    });
    page.on('requestfinished', (request) =>
      pendingTileRequests.delete(request),
    );
    page.on('requestfailed', (request) => pendingTileRequests.delete(request));
    page.on('load', () => pendingTileRequests.clear());
    await page.addInitScript(installClockOffset);
    await page.addInitScript(installTimeoutSuspension);
    await this.applyVariant(LIGHT_VARIANT);
  }

  /** Call it before an action whose result is short-lived. The next capture resumes the timeouts. */
  async suspendTimeouts(): Promise<void> {
    await this.page.evaluate(() => (window.areTimeoutsSuspended = true));
  }

  /** Waits for `evidence`, which proves the state, then captures and checks each selected variant. */
  async capture(stateName: string, evidence: Locator): Promise<void> {
    await expect(evidence).toBeVisible({ timeout: 90_000 });
    await this.suspendTimeouts();

    const hasKeyboard = await this.page
      .locator('input:focus, textarea:focus')
      .isVisible();
    for (const variant of getSelectedVariants()) {
      if (variant.needsKeyboard && !hasKeyboard) continue;
      await this.applyVariant(variant);
      await evidence.evaluate((element) =>
        element.scrollIntoView({ block: 'nearest' }),
      );
      await this.takeScreenshot(
        path.join(
          OUTPUT_DIRECTORY,
          variant.name,
          `${this.screenName}-${stateName}.png`,
        ),
      );
      await this.checkLayout(
        `State "${stateName}" in variant "${variant.name}"`,
      );
    }
    await this.applyVariant(LIGHT_VARIANT);
    await this.page.evaluate(() => (window.areTimeoutsSuspended = false));
  }

  async takeScreenshot(filePath?: string): Promise<Buffer> {
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await expect
      .poll(async () => {
        await this.waitForPaint();
        return this.pendingTileRequests.size;
      })
      .toBe(0);
    await this.waitForPaint();
    return this.page.screenshot({
      path: filePath,
      style: '.panel-toggle { display: none }',
    });
  }

  private async checkLayout(description: string): Promise<void> {
    const minTargetSize =
      this.screenName === 'navigation'
        ? sizes.ridingTouchTarget
        : sizes.touchTarget;
    const faults = [
      ...(await this.page.evaluate(findControlFaults, minTargetSize)),
      ...(await this.page.evaluate(findTextFaults)),
    ];
    expect.soft(faults, description).toEqual([]);
  }

  private async applyVariant({
    colorScheme,
    viewport,
    textScale,
  }: Variant): Promise<void> {
    await this.page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await this.page.setViewportSize(viewport);
    // Before the launch there is no app.
    await this.page.evaluate(
      (fontScale) => window.chimeway?.setFontScale(fontScale),
      textScale,
    );
    await this.waitForPaint();
    await this.page.evaluate(scaleText, textScale);
    if (textScale === 1) return;
    // Scales the text that was mounted in response to the first pass, such as a measured map callout.
    await this.page.waitForTimeout(ANIMATION_DURATION_MS);
    await this.page.evaluate(scaleText, textScale);
  }

  private async waitForPaint(): Promise<void> {
    await this.page.evaluate(async () => {
      for (let frameCount = 0; frameCount < 3; frameCount += 1)
        await new Promise(requestAnimationFrame);
    });
  }
}
