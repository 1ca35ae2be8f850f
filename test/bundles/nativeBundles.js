import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runExpo } from '../../dev/commands/runExpo.js';
import { RELEASE_ENVIRONMENT } from './releaseEnvironment.js';

export const PLATFORMS = ['ios', 'android'];
export const MAX_BUNDLE_BYTES = 6_000_000;

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../build/native');
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

/** Exports the production entry for every platform. */
export function exportBundles() {
  return runExpo('app', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...BYTECODE_FLAGS], {
    environment: RELEASE_ENVIRONMENT,
    isQuiet: true,
  });
}

/** Returns the exported `bundle` of `platform` as a Buffer, and the paths of its `sources`. */
export async function readBundle(platform) {
  const { fileMetadata } = JSON.parse(await readFile(join(OUTPUT_DIRECTORY, 'metadata.json')));
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`));
  return { bundle: await readFile(bundlePath), sources };
}
