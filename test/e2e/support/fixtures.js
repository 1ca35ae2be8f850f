import { expect, test as baseTest } from '@playwright/test';
import { startTestShop } from '../../support/testShop.js';

export { expect };

// A worker runs one test at a time, so these belong to the current test.
const pageErrors = [];

/** Chromium's own messages, such as that of a refused request, have no arguments. */
function isScriptWarning(message) {
  return ['warning', 'error'].includes(message.type()) && message.args().length > 0;
}

/** Points every page of `browserContext` at `shop`, and records its errors. */
export function connectToShop(browserContext, shop) {
  browserContext.on('weberror', (webError) => pageErrors.push(webError.error().message));
  browserContext.on('console', (message) => isScriptWarning(message) && pageErrors.push(message.text()));
  return browserContext.addInitScript((addresses) => Object.assign(globalThis, addresses), {
    HOB_AND_HATCH_API_URL: shop.url,
    HOB_AND_HATCH_OUTBOX_URL: shop.outbox.url,
  });
}

/**
 * `shop` is the worker's own server on a copy of the demo shop.
 * An uncaught error or a console warning fails the test, unless it matches `expectedConsolePattern`.
 */
export const test = baseTest.extend({
  shop: [
    async ({}, provide) => {
      const shop = await startTestShop({
        environment: { WEB_APP_ORIGINS: process.env.WEB_APP_URL },
        shouldRunJobs: true,
      });
      await provide(shop);
      await shop.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({}, provide) => provide(process.env.WEB_APP_URL),
  expectedConsolePattern: [null, { option: true }],
  async context({ context, shop, expectedConsolePattern }, provide) {
    await connectToShop(context, shop);
    await provide(context);
    shop.clock.resetTime();
    const unexpectedErrors = pageErrors.splice(0).filter((text) => !expectedConsolePattern?.test(text));
    expect(unexpectedErrors, 'uncaught errors and console warnings').toEqual([]);
  },
});
