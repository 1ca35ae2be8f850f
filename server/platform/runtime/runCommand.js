/** A failure that the operator can fix. Its message is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs the body of an entry point, and exits with status 1 when it fails. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `stop` and exits on the first SIGINT or SIGTERM. */
export function registerShutdown(stop) {
  let shutdown;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (shutdown ??= runCommand(stop).then(() => process.exit(0))));
  }
}
