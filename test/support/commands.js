import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs `npm run script -- ...commandArguments` with only `environment`. Returns `{ exitCode, stdout, stderr }`. */
export function runScript(script, commandArguments, { environment, input = '' }) {
  const { PATH, HOME, USER } = process.env;
  const options = {
    cwd: PROJECT_DIRECTORY,
    env: { PATH, HOME, USER, npm_config_update_notifier: 'false', ...environment },
  };
  return new Promise((resolve) => {
    const child = execFile(
      'npm',
      ['run', '--silent', script, '--', ...commandArguments],
      options,
      (error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}
