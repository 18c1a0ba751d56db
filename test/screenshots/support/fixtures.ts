import path from 'node:path';

import { expect, test as base } from '../../e2e/fixtures';
import { ApiStubs } from './ApiStubs';
import { MAP_HAZARDS } from './sampleData';
import { Screenshots } from './Screenshots';

export const EMAIL = 'rider@example.com';

export const test = base.extend<{ api: ApiStubs; screenshots: Screenshots }>({
  api: [
    async ({ page }, provide) => {
      const api = new ApiStubs(page);
      await api.stubAccount(EMAIL);
      await api.reply('GET /hazards', {
        hazards: MAP_HAZARDS,
        nextCursor: null,
      });
      await provide(api);
    },
    { auto: true },
  ],
  screenshots: async ({ page }, provide, { file }) => {
    const screenshots = new Screenshots(page, path.basename(file, '.spec.ts'));
    await screenshots.install();
    await provide(screenshots);
  },
});

export { expect };
