import { runCommand } from '../../server/platform/runtime/runCommand.js';
import { APP_PORT } from '../server/config.js';
import { runDevServer } from '../server/runDevServer.js';
import { checkAppPort } from './checkAppPort.js';
import { runExpo } from './runExpo.js';

await runCommand(async () => {
  await checkAppPort();
  const server = await runDevServer();
  console.log(`\nOpen the app: http://localhost:${APP_PORT}\n`);
  await runExpo('dev', ['start', '--web', '--localhost', '--port', String(APP_PORT)], {
    environment: {
      EXPO_PUBLIC_API_URL: server.url,
      EXPO_PUBLIC_OUTBOX_URL: server.outbox.url,
      BROWSER: 'none',
    },
  });
});
