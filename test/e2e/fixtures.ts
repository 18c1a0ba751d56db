import { test as base, expect } from '@playwright/test';

import { Phone } from './Phone';

/** Each phone has its own storage, and fails the test if it logs an error. */
export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: async ({ page }, provide) => {
    const phone = new Phone(page);
    await provide(phone);
    expect(phone.consoleErrors).toEqual([]);
  },
  secondPhone: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const phone = new Phone(await context.newPage());
    await provide(phone);
    await context.close();
    expect(phone.consoleErrors).toEqual([]);
  },
});

export { expect };
