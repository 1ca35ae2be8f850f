import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { CommandError } from '../runtime/runCommand.js';

/** Returns the only positional `argument`, and the `values` of the `parseArgs` options. */
export function readArguments(usage, options = {}) {
  // npm keeps a flag that is not preceded by "--" for itself, which would turn a preview into an import.
  const lostFlag = [...Object.keys(options), 'dry-run'].find(
    (name) => process.env[`npm_config_${name.replace('-', '_')}`],
  );
  if (lostFlag) throw new CommandError(`npm did not pass --${lostFlag} to the command.\nUsage: ${usage}`);

  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    if (positionals.length === 1) return { argument: positionals[0], values };
  } catch (error) {
    if (!error.code?.startsWith('ERR_PARSE_ARGS')) throw error;
  }
  throw new CommandError(`Usage: ${usage}`);
}

/** npm runs a script in the project's root, and keeps the caller's directory in INIT_CWD. */
export function resolveFileArgument(argument) {
  return resolve(process.env.INIT_CWD ?? '', argument);
}
