import { randomUUID } from 'node:crypto';

import type { Page, Route as Interception } from '@playwright/test';

import type { Route, Schemas } from '@/api/types';

/** A method and a path, for example `POST /route`. A path ending in `/` matches everything below it. */
type Endpoint = `${'GET' | 'POST' | 'PUT'} /${string}`;

/** Replaces the server's replies in one page. The latest stub of an endpoint wins. */
export class ApiStubs {
  constructor(private readonly page: Page) {}

  async reply(endpoint: Endpoint, json: unknown): Promise<void> {
    await this.intercept(endpoint, (interception) =>
      interception.fulfill({ json }),
    );
  }

  async refuse(
    endpoint: Endpoint,
    status: number,
    code: string,
  ): Promise<void> {
    await this.intercept(endpoint, (interception) =>
      interception.fulfill({ status, json: { code, message: code } }),
    );
  }

  /** Requests after the first `allowedCount` get no reply. */
  async stall(endpoint: Endpoint, allowedCount = 0): Promise<void> {
    let requestCount = 0;
    await this.intercept(endpoint, async (interception) => {
      requestCount += 1;
      if (requestCount <= allowedCount) await interception.continue();
    });
  }

  async restore(endpoint: Endpoint): Promise<void> {
    await this.intercept(endpoint, (interception) => interception.continue());
  }

  /** Passes the server's routes through `transform`. */
  async transformRoutes(
    transform: (routes: Route[]) => Route[],
  ): Promise<void> {
    await this.intercept('POST /route', async (interception) => {
      const { routes }: Schemas['RouteList'] = await (
        await interception.fetch()
      ).json();
      await interception.fulfill({ json: { routes: transform(routes) } });
    });
  }

  /** Accepts any sign-in code and any report, so that screenshots write nothing to the server. */
  async stubAccount(email: string): Promise<void> {
    await this.reply('POST /auth/request', { expiresInS: 600 });
    await this.reply('POST /auth/verify', {
      token: 'token',
      user: { id: randomUUID(), email },
    });
    await this.reply('GET /places', { places: [], deletedPlaceIds: [] });
    await this.reply('GET /account/hazards', { hazards: [], nextCursor: null });
    for (const endpoint of ['POST /hazards', 'PUT /places/'] as const) {
      await this.intercept(endpoint, (interception) => {
        const id = interception.request().url().split('/').at(-1);
        const createdAt = new Date().toISOString();
        return interception.fulfill({
          json: { id, createdAt, ...interception.request().postDataJSON() },
        });
      });
    }
  }

  private async intercept(
    endpoint: Endpoint,
    handle: (interception: Interception) => Promise<void>,
  ): Promise<void> {
    const [method, path = ''] = endpoint.split(' ');
    await this.page.route(
      ({ pathname }) =>
        path.endsWith('/') ? pathname.startsWith(path) : pathname === path,
      (interception) => {
        const request = interception.request();
        // The map's own tile requests are not XHR, and always pass.
        const isMatch =
          request.method() === method && request.resourceType() === 'xhr';
        return isMatch ? handle(interception) : interception.fallback();
      },
    );
  }
}
