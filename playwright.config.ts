import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PORTS = {
  API_PORT: '8300',
  MAIL_CATCHER_PORT: '8325',
  SMTP_PORT: '8326',
  APP_PORT: '8381',
};

// With PREVIEW_URL set, the tests use a running `npm run dev` instead of starting a scratch one.
const runningPreviewUrl = process.env.PREVIEW_URL;
const scratchPreviewUrl = `http://localhost:${PORTS.APP_PORT}`;
process.env.API_URL ??= `http://127.0.0.1:${runningPreviewUrl ? 8000 : PORTS.API_PORT}`;
process.env.MAIL_CATCHER_URL ??= `http://127.0.0.1:${runningPreviewUrl ? 8025 : PORTS.MAIL_CATCHER_PORT}`;

export default defineConfig({
  timeout: 600_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  projects: [
    // An animated camera keeps a software WebGL renderer busy, which slows a simulated ride several times.
    {
      name: 'e2e',
      testDir: 'test/e2e',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'benchmarks', testDir: 'test/benchmarks' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  use: {
    baseURL: runningPreviewUrl ?? scratchPreviewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execSync('command -v chromium || command -v chromium-browser', {
          encoding: 'utf8',
        }).trim(),
      args: ['--enable-unsafe-swiftshader'],
    },
  },
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: 'npm run dev -- --scratch',
        env: PORTS,
        url: scratchPreviewUrl,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
      },
});
