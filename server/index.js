import { createContext } from './createContext.js';
import { loadProductionConfig } from './platform/runtime/config.js';
import { createLogger } from './platform/runtime/logger.js';
import { registerShutdown, runCommand } from './platform/runtime/runCommand.js';
import { createProviders } from './providers/createProviders.js';
import { startServer } from './startServer.js';

await runCommand(async () => {
  const config = loadProductionConfig(process.env);
  const logger = createLogger(config.logLevel);
  const providers = await createProviders(process.env, logger);
  const server = await startServer(createContext({ config, providers, logger }));
  registerShutdown(server.stop);
  if (!providers.mailSender) logger.warn('SMTP_URL is not set, so emails wait at /staff/emails');
  logger.info({ url: server.url, paymentMethods: Object.keys(providers.payments) }, 'server listening');
});
