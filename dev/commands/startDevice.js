import { runCommand } from '../../server/platform/runtime/runCommand.js';
import { APP_PORT, DEV_HOST } from '../server/config.js';
import { runDevServer } from '../server/runDevServer.js';
import { checkAppPort } from './checkAppPort.js';
import { runExpo } from './runExpo.js';

await runCommand(async () => {
  await checkAppPort();
  const server = await runDevServer();
  console.log(`\nIn the development build, open http://${DEV_HOST}:${APP_PORT}\n`);
  const hostFlag = process.env.DEV_HOST ? '--lan' : '--localhost';
  await runExpo('app', ['start', '--dev-client', hostFlag, '--port', String(APP_PORT)], {
    environment: { EXPO_PUBLIC_API_URL: server.url, REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST },
  });
});
