import { registerShutdown } from '../../server/platform/runtime/runCommand.js';
import { testLogins } from '../demo/accounts.js';
import { seedDemoShop } from '../demo/seedDemoShop.js';
import { DEV_HOST, loadDevConfig } from './config.js';
import { setUpDatabase } from './setUpDatabase.js';
import { startDevServer } from './startDevServer.js';

/** Prepares the demo shop, serves it until the process is signalled, and prints its addresses and logins. */
export async function runDevServer() {
  const config = loadDevConfig({ ...process.env, HOST: DEV_HOST });
  console.log('Preparing the database. The first start also draws the demo shop, which takes a moment.');
  await setUpDatabase(config, seedDemoShop);
  const server = await startDevServer({ config });
  registerShutdown(server.stop);

  console.log(`API           ${server.url}`);
  console.log(`Back office   ${server.url}/staff`);
  console.log(`Email outbox  ${server.outbox.url}`);
  console.log(`Payment fake  ${server.paymentFake.url}`);
  for (const [role, { email, password }] of Object.entries(testLogins)) {
    console.log(`${role.padEnd(13)} ${email} / ${password}`);
  }
  return server;
}
