import { expect, type Locator, type Page } from '@playwright/test';

import type { Coordinate } from '@/api/types';
import type { BluetoothState } from '@/bell/bellLink';
import type { Frame } from '@/bell/frames';
import type { LocationPermission } from '@/services/location';

import type { RideSimulator } from '../../dev/simulation/RideSimulator';

const FIRST_BUNDLE_TIMEOUT_MS = 200_000;
const METRO_SOCKET_PATHS = ['/hot', '/message'];

/** The preview in one browser context: the app, and the simulated phone that it runs on. */
export class Phone {
  readonly consoleErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs each refused request, including those that a test provokes.
      if (
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource')
      ) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** `query` holds the preview options of docs/development.md. */
  async launch(query = 'onboarded&bell'): Promise<void> {
    // Otherwise Metro reloads the page when a source file changes during a test.
    await this.page.routeWebSocket(
      (url) => METRO_SOCKET_PATHS.includes(url.pathname),
      () => undefined,
    );
    // The API's first start compiles the router, and can take longer than Metro's.
    await expect(() =>
      this.page.request.get(`${process.env.API_URL}/health`, {
        failOnStatusCode: true,
      }),
    ).toPass({ timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await this.page.goto(`/?${query}`, { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await this.waitForStart();
  }

  /** Kills and restarts the app. Storage, position and airplane mode remain. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForStart();
  }

  getButton(name: string | RegExp): Locator {
    return this.page
      .getByRole('button', { name, exact: true })
      .filter({ visible: true })
      .last();
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .locator('.phone, [aria-modal]')
      .getByText(text)
      .filter({ visible: true })
      .last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(
    name: 'Ride' | 'Saved' | 'Hazards' | 'Settings',
  ): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Searches from the Ride tab, opens the result called `name` and waits for its routes. */
  async planRoutes(name: string): Promise<void> {
    await this.pressButton('Where to?');
    await this.page.getByRole('searchbox').fill(name);
    await this.page
      .getByTestId('search-list')
      .getByRole('button', { name })
      .first()
      .click();
    await expect(this.getText('Best')).toBeVisible();
  }

  async endRide(): Promise<void> {
    await this.pressButton('End Ride');
    await this.pressButton('End and see summary');
  }

  async importGpx(buffer: Buffer): Promise<void> {
    await this.openTab('Saved');
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Import GPX');
    await (
      await chooser
    ).setFiles({ name: 'route.gpx', mimeType: 'application/gpx+xml', buffer });
  }

  async configureRider(
    options: Parameters<RideSimulator['configure']>[0],
  ): Promise<void> {
    await this.page.evaluate(
      (values) => window.chimeway.simulation.rider.configure(values),
      options,
    );
  }

  async moveRider(position: Coordinate): Promise<void> {
    await this.page.evaluate(
      (value) => window.chimeway.simulation.rider.moveTo(value),
      position,
    );
  }

  async missNextTurn(): Promise<void> {
    await this.page.evaluate(() =>
      window.chimeway.simulation.rider.missNextTurn(),
    );
  }

  async ringBell(): Promise<void> {
    await this.page.evaluate(() => window.chimeway.simulation.bell.ring());
  }

  async setBellInRange(isInRange: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => window.chimeway.simulation.bell.setInRange(value),
      isInRange,
    );
  }

  async setBluetoothState(state: BluetoothState): Promise<void> {
    await this.page.evaluate(
      (value) => window.chimeway.simulation.bell.setBluetoothState(value),
      state,
    );
  }

  /** Restarts the app, as a phone does when a permission is revoked. */
  async setLocationPermission(permission: LocationPermission): Promise<void> {
    await this.page.evaluate(
      (value) => window.chimeway.simulation.location.setPermission(value),
      permission,
    );
    await this.restart();
  }

  async setOnline(isOnline: boolean): Promise<void> {
    await this.page.evaluate(
      (value) => window.chimeway.simulation.network.setOnline(value),
      isOnline,
    );
  }

  getBellFrames(): Promise<Frame[]> {
    return this.page.evaluate(() => window.chimeway.simulation.bell.frames);
  }

  /** Reads the code from the SMTP message that the mail catcher received. */
  async readSignInCode(email: string): Promise<string> {
    const response = await this.page.request.get(
      `${process.env.MAIL_CATCHER_URL}/latest-code`,
      { params: { email } },
    );
    const body: { code: string } = await response.json();
    return body.code;
  }

  private async waitForStart(): Promise<void> {
    const failure = this.page
      .waitForEvent('pageerror', { timeout: 0 })
      .then((error) => Promise.reject(error));
    const start = this.page.waitForFunction(
      () =>
        window.chimeway?.store.getState().app.status === 'ready' &&
        window.chimeway.simulation.location.lastFix !== null,
      undefined,
      { timeout: FIRST_BUNDLE_TIMEOUT_MS },
    );
    await Promise.race([start, failure]);
  }
}
