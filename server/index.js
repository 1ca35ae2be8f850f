import { registerShutdown, runCommand } from './commands/runCommand.js';
import { loadConfig } from './config.js';
import { createContext } from './createContext.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const context = createContext({ config: loadConfig(process.env) });
  const server = await startServer(context);
  registerShutdown(server.stop);
  context.logger.info({ url: server.url }, 'server listening');
});
