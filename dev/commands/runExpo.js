import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { CommandError } from '../../server/platform/runtime/runCommand.js';

const { resolve: resolveModule } = createRequire(import.meta.url);
const EXPO_CLI_PATH = resolveModule('expo/bin/cli');
// Together these stop the CLI from contacting any outside host.
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Expo serves dev/public/ at the root of the web app, where dev/standIns/barcodeDecoder.js loads this file. */
function copyBarcodeDecoder() {
  return cp(
    resolveModule('zxing-wasm/reader/zxing_reader.wasm'),
    new URL('../public/zxing_reader.wasm', import.meta.url),
  );
}

/**
 * Runs the Expo CLI in the workspace `project`, "app" or "dev", until it or this process exits.
 * With `isQuiet`, its standard output is returned and not printed.
 */
export async function runExpo(project, args, { environment, isQuiet } = {}) {
  if (project === 'dev') await copyBarcodeDecoder();
  const child = spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: new URL(`../../${project}`, import.meta.url),
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: isQuiet ? ['ignore', 'pipe', 'inherit'] : 'inherit',
  });
  process.once('exit', () => child.kill());
  const [[exitCode], output] = await Promise.all([once(child, 'exit'), child.stdout && text(child.stdout)]);
  if (exitCode) throw new CommandError(`expo ${args[0]} exited with status ${exitCode}.`);
  return output;
}
