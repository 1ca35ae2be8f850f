import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { testLogins } from '../../dev/demo/accounts.js';
import { TEST_CARDS } from '../support/factories.js';
import { exportBundles, MAX_BUNDLE_BYTES, PLATFORMS, readBundle } from './nativeBundles.js';

const FORBIDDEN_TEXTS = [
  ...Object.values(testLogins).flatMap(Object.values),
  TEST_CARDS.declined,
  'stand-in',
];

before(exportBundles);

for (const platform of PLATFORMS) {
  test(`the ${platform} bundle holds the device adapters, and no stand-in or test login`, async () => {
    const { bundle, sources } = await readBundle(platform);

    assert.ok(sources.includes('/app/device/applePay.js'));
    assert.deepEqual(
      sources.filter((path) => /^\/(dev|test|server|bench)\//.test(path)),
      [],
    );
    assert.ok(bundle.includes('Add to basket'));
    assert.deepEqual(
      FORBIDDEN_TEXTS.filter((text) => bundle.includes(text)),
      [],
    );
    assert.ok(
      bundle.length <= MAX_BUNDLE_BYTES,
      `bundle is ${bundle.length} bytes, limit ${MAX_BUNDLE_BYTES}`,
    );
  });
}
