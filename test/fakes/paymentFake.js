import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import express from 'express';
import { html } from 'htm/preact';
import { createPageAssetRouter } from '../../server/pages/assets.js';
import { sendPage } from '../../server/pages/sendPage.js';
import { bindServer, closeServer } from '../../server/startServer.js';

/** Starts the fake's pages, and returns `{ url, providers, stop }` with a PaymentProvider per method. */
export async function startPaymentFake({ host }) {
  const setups = new Map();
  const app = express().use('/assets', createPageAssetRouter()).use(express.urlencoded());
  app.get('/setups/:id', (request, response) =>
    sendPage(response, {
      title: 'Test card',
      content: html`<form method="post">
        <label>Card number<input name="cardNumber" /></label><label>Expiry<input name="expiry" /></label>
        <label>Security code<input name="securityCode" /></label><button>Continue</button>
      </form>`,
    }),
  );
  app.post('/setups/:id', (request, response) => {
    const setup = setups.get(request.params.id);
    const [expMonth, shortYear] = request.body.expiry.split('/').map(Number);
    const last4 = request.body.cardNumber.slice(-4);
    setup.card = {
      processorRef: `${randomUUID()}-${last4}`,
      brand: 'visa',
      last4,
      expMonth,
      expYear: 2000 + shortYear,
    };
    response.redirect(303, setup.returnUrl ?? request.originalUrl);
  });
  const httpServer = createServer(app);
  const url = await bindServer(httpServer, { host, port: 0 });
  const card = {
    async createCardSetup({ setupId, returnUrl }) {
      setups.set(setupId, { returnUrl });
      return { providerRef: setupId, actionUrl: `${url}/setups/${setupId}` };
    },
    confirmCardSetup: async ({ providerRef }) => setups.get(providerRef),
    createPayment: async ({ attemptId, amountPence, currency, cardToken }) => ({
      providerRef: attemptId,
      amountPence,
      currency,
      ...(cardToken.endsWith('0002')
        ? { status: 'declined', declineReason: 'declined' }
        : { status: 'succeeded' }),
    }),
  };
  return { url, providers: { card }, stop: () => closeServer(httpServer) };
}
