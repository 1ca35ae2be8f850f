import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Adds only what npm and pg need to `variables`, so that a developer's provider settings never reach a test. */
export function buildEnvironment(variables) {
  const inherited = Object.entries(process.env).filter(([name]) => /^(PATH|HOME|USER|PG[A-Z]+)$/.test(name));
  return { ...Object.fromEntries(inherited), npm_config_update_notifier: 'false', ...variables };
}

/** Runs `npm run script -- ...commandArguments`. Returns `{ exitCode, stdout, stderr }`. */
export function runScript(script, commandArguments, variables) {
  const options = { cwd: PROJECT_DIRECTORY, env: buildEnvironment(variables) };
  return new Promise((resolve) => {
    const child = execFile(
      'npm',
      ['run', '--silent', script, '--', ...commandArguments],
      options,
      (error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
}
