import { createServer } from 'node:http';
import { bindServer, closeServer } from '../../server/startServer.js';
import { APP_PORT } from '../server/config.js';

/** Throws a CommandError when Metro's port is busy. Expo would choose another, which the API does not allow. */
export async function checkAppPort() {
  const probe = createServer();
  await bindServer(probe, { host: 'localhost', port: APP_PORT, portVariable: 'APP_PORT' });
  await closeServer(probe);
}
