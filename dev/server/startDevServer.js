import { createContext } from '../../server/createContext.js';
import { startServer } from '../../server/startServer.js';
import { startPaymentFake } from '../../test/fakes/paymentFake.js';
import { startOutbox } from './outbox.js';

/** Starts the real server with the stand-ins handed in. Returns `{ url, context, paymentFake, outbox, stop }`. */
export async function startDevServer({ config, clock, shouldRunJobs }) {
  const paymentFake = await startPaymentFake(config, clock);
  const outbox = await startOutbox(config);
  const providers = {
    payments: paymentFake.providers,
    mailSender: outbox.mailSender,
    pushSenders: { ios: outbox.pushSender, android: outbox.pushSender },
  };
  const context = createContext({ config, providers, clock });
  const server = await startServer(context, { shouldRunJobs });
  return {
    url: server.url,
    context,
    paymentFake,
    outbox,
    async stop() {
      await server.stop();
      await Promise.all([paymentFake.stop(), outbox.stop()]);
    },
  };
}
