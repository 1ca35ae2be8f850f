import { test as baseTest, expect } from '@playwright/test';
import { startTestShop } from '../../support/testShop.js';

export { expect };

/** Points every page of `browserContext` at `shop`. */
export function connectToShop(browserContext, shop) {
  return browserContext.addInitScript((addresses) => Object.assign(globalThis, addresses), {
    HOB_AND_HATCH_API_URL: shop.url,
    HOB_AND_HATCH_OUTBOX_URL: shop.outbox.url,
  });
}

/** Chromium's own messages, such as that of a refused request, have no arguments. */
function isScriptWarning(message) {
  return ['warning', 'error'].includes(message.type()) && message.args().length > 0;
}

/**
 * `shop` is the worker's own server on a copy of the demo shop.
 * An uncaught error fails the test, and so does a console warning where `isConsoleChecked` is set.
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
  isConsoleChecked: [false, { option: true }],
  async context({ context, shop, isConsoleChecked }, provide) {
    const pageErrors = [];
    context.on('weberror', (webError) => pageErrors.push(webError.error().message));
    context.on('console', (message) => {
      if (isConsoleChecked && isScriptWarning(message)) pageErrors.push(message.text());
    });
    await connectToShop(context, shop);
    await provide(context);
    shop.clock.resetTime();
    expect(pageErrors).toEqual([]);
  },
});
