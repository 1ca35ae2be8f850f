import { afterAll, afterEach, beforeAll } from '@jest/globals';
import { startTestShop } from './testShop.js';

/** Returns the shop of a Jest file. Its fields, those of `startTestShop`, are set before the first test. */
export function setUpShop(options, startShop = startTestShop) {
  const shop = {};
  beforeAll(async () => void Object.assign(shop, await startShop(options)));
  afterEach(() => shop.clock.resetTime());
  afterAll(() => shop.stop());
  return shop;
}
