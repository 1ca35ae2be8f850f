import { defineConfig } from '@playwright/test';
import endToEndConfig from '../e2e/playwright.config.js';
import { VIEWPORTS } from '../support/browser.js';

const DEVICES = {
  phone: { viewport: VIEWPORTS.phone },
  tablet: { viewport: VIEWPORTS.tablet },
  small: { viewport: { width: 320, height: 568 } },
  portrait: { viewport: { width: 820, height: 1180 } },
  landscape: { viewport: { width: 1180, height: 820 } },
  rotated: { viewport: { width: 844, height: 390 } },
  dark: { viewport: VIEWPORTS.phone, colorScheme: 'dark' },
  'dark-tablet': { viewport: VIEWPORTS.tablet, colorScheme: 'dark' },
  'large-text': { viewport: VIEWPORTS.phone },
};

export default defineConfig({
  ...endToEndConfig,
  timeout: 300_000,
  projects: (process.env.DEVICES ?? 'phone,tablet').split(',').map((name) => ({ name, use: DEVICES[name] })),
});
