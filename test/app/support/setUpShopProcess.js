import { fork } from 'node:child_process';
import { once } from 'node:events';
import { quitApp } from './launchApp.js';

const SETUP_TIMEOUT_MS = 300_000;

/**
 * Runs the server in a child process, because it cannot load under a React Native preset. `scriptPath` sends one
 * message with the fields of the returned shop. `shop.callOperation(name, argument)` runs one of that script's operations.
 */
export function setUpShopProcess(scriptPath = require.resolve('./serveTestShop.js')) {
  let serverProcess;
  let exitPromise;
  const readMessage = async () => {
    const [message] = await Promise.race([once(serverProcess, 'message'), exitPromise]);
    if (serverProcess.exitCode !== null)
      throw new Error(`${scriptPath} exited with code ${serverProcess.exitCode}`);
    return message;
  };
  const shop = {
    async callOperation(name, argument) {
      serverProcess.send({ name, argument });
      return (await readMessage()).result;
    },
  };
  beforeAll(async () => {
    serverProcess = fork(scriptPath, { execArgv: [] });
    exitPromise = once(serverProcess, 'exit');
    Object.assign(shop, await readMessage());
  }, SETUP_TIMEOUT_MS);
  afterAll(async () => {
    quitApp();
    if (serverProcess.connected) serverProcess.disconnect();
    await exitPromise;
  });
  return shop;
}
