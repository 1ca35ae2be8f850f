import { fileURLToPath } from 'node:url';
import { defineConfig } from '@playwright/test';
import { launchOptions, VIEWPORTS } from '../support/browser.js';

export default defineConfig({
  globalSetup: fileURLToPath(new URL('support/globalSetup.js', import.meta.url)),
  outputDir: '../../build/test-results',
  reporter: 'list',
  workers: Number(process.env.TEST_WORKERS ?? 2),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: VIEWPORTS.phone } },
    { name: 'tablet', use: { viewport: VIEWPORTS.tablet }, grep: /acceptance \d+:|@tablet/ },
  ],
});
