import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { runExpo } from '../../dev/commands/runExpo.js';
import { testLogins } from '../../dev/demo/accounts.js';
import { TEST_CARDS } from '../support/factories.js';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../build/native');
const MAX_BUNDLE_BYTES = 8_000_000;
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const FORBIDDEN_TEXTS = [
  ...Object.values(testLogins).flatMap(Object.values),
  TEST_CARDS.declined,
  'stand-in',
];

before(() =>
  runExpo('app', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...BYTECODE_FLAGS], {
    environment: RELEASE_ENVIRONMENT,
    isQuiet: true,
  }),
);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the device adapters, and no stand-in or test login`, async (context) => {
    const { fileMetadata } = JSON.parse(await readFile(join(OUTPUT_DIRECTORY, 'metadata.json')));
    const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
    const bundle = await readFile(bundlePath);
    const { sources } = JSON.parse(await readFile(`${bundlePath}.map`));
    context.diagnostic(`${platform} bundle: ${bundle.length} bytes`);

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
