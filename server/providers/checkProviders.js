/** The entry of `npm run providers:check`. It signs in to each configured service, and sends no payment or message. */
import { createLogger } from '../platform/runtime/logger.js';
import { runCommand } from '../platform/runtime/runCommand.js';
import { createProviders } from './createProviders.js';

await runCommand(async () => {
  const { payments, mailSender } = await createProviders(process.env, createLogger('silent'));
  const providers = {
    PayPal: payments.paypal ?? payments.card,
    iwocaPay: payments.payLater,
    SMTP: mailSender,
  };
  for (const [name, provider] of Object.entries(providers)) {
    try {
      await provider?.checkConfiguration();
      console.log(`${name}: ${provider ? 'OK' : 'not configured'}`);
    } catch ({ message, cause }) {
      console.error(`${name}: ${cause?.message || message}`);
      process.exitCode = 1;
    }
  }
});
