import { resolve } from 'node:path';
import { CommandError } from './runCommand.js';

/** Returns the absolute path of the only positional argument. npm keeps the caller's directory in INIT_CWD. */
export function resolveFileArgument(positionals, usage) {
  if (positionals.length !== 1) throw new CommandError(`Usage: ${usage}`);
  return resolve(process.env.INIT_CWD ?? '', positionals[0]);
}
