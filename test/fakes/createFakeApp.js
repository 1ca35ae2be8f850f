import { fileURLToPath } from 'node:url';
import express from 'express';
import { z } from 'zod';
import { requireFound } from '../../server/platform/http/ApiError.js';
import { createErrorHandler } from '../../server/platform/http/errorHandler.js';
import { requestErrors } from '../../server/platform/http/errors.js';
import { parseInput } from '../../server/platform/http/schemas.js';
import { createPageAssetRouter } from '../../server/platform/pages/assets.js';
import {
  sendCardPage,
  sendIndexPage,
  sendMessagePage,
  sendPaymentPage,
  sendSetupChallengePage,
} from './pages.js';
import { findPayment, findSetup, listCharges, updatePayment, updateSetup } from './queries.js';
import { addReversalRoutes } from './reversalRoutes.js';
import { buildTestCardValues, parseCardForm } from './testCards.js';
import { sendWebhook } from './webhooks.js';

/** The change that each decision makes. iwocaPay pays on approval; the others wait for a capture. */
const PAYMENT_DECISIONS = {
  card: {
    approve: { status: 'approved' },
    reject: { status: 'declined', declineReason: 'authentication_failed' },
  },
  paypal: { approve: { status: 'approved' }, reject: { status: 'declined', declineReason: 'declined' } },
  payLater: {
    approve: { status: 'succeeded' },
    reject: { status: 'declined', declineReason: 'application_declined' },
    hold: { status: 'requiresAction', isApplicationOpen: true },
  },
};

const textSchema = z.string().catch('');
const cardFormSchema = z.object({ cardNumber: textSchema, expiry: textSchema, securityCode: textSchema });
const chargeQuerySchema = z.object({ orderNumber: z.string().optional() });

function readDecision(request, method) {
  const decisions = PAYMENT_DECISIONS[method];
  const { decision } = parseInput(z.object({ decision: z.enum(Object.keys(decisions)) }), request.body ?? {});
  return decisions[decision];
}

function sendBrowserBack(response, { returnUrl }) {
  response.redirect(303, returnUrl);
}

async function submitCard({ database, clock, url }, setup, request, response) {
  const values = cardFormSchema.parse(request.body ?? {});
  const { card, errors } = parseCardForm(values, clock.now());
  if (errors) return sendCardPage(response.status(400), setup, { values, errors });
  const hasChallenge = card.charge.status === 'requiresAction';
  const status = hasChallenge ? 'awaitingChallenge' : 'approved';
  await updateSetup(database, setup.id, { expectedStatus: 'awaitingCard', status, card });
  if (hasChallenge) response.redirect(303, url + request.path);
  else sendBrowserBack(response, setup);
}

function addSetupRoutes(app, fake) {
  const loadSetup = async ({ params }) => requireFound(await findSetup(fake.database, params.id));
  app.get('/setups/:id', async (request, response) => {
    const setup = await loadSetup(request);
    const values = buildTestCardValues(request.query.testCard);
    if (setup.status === 'awaitingCard') return sendCardPage(response, setup, { values });
    if (setup.status === 'awaitingChallenge') return sendSetupChallengePage(response, setup);
    sendBrowserBack(response, setup);
  });
  app.post('/setups/:id', async (request, response) => {
    const setup = await loadSetup(request);
    if (setup.status === 'awaitingCard') return submitCard(fake, setup, request, response);
    if (setup.status === 'awaitingChallenge') {
      const { status } = readDecision(request, 'card');
      await updateSetup(fake.database, setup.id, { expectedStatus: setup.status, status });
    }
    sendBrowserBack(response, setup);
  });
}

function addPaymentRoutes(app, fake) {
  const loadPayment = async ({ params }) => requireFound(await findPayment(fake.database, params.id));
  app.get('/payments/:id', async (request, response) => {
    const payment = await loadPayment(request);
    if (payment.status === 'requiresAction') return sendPaymentPage(response, payment);
    sendBrowserBack(response, payment);
  });
  app.post('/payments/:id', async (request, response) => {
    const payment = await loadPayment(request);
    const { id, attemptId, method, webhookUrl } = payment;
    if (payment.status === 'requiresAction') {
      await updatePayment(fake.database, id, ['requiresAction'], readDecision(request, method));
      if (fake.areWebhooksEnabled)
        await sendWebhook(webhookUrl, { type: 'payment', providerRef: id, attemptId });
    }
    sendBrowserBack(response, payment);
  });
}

/** Creates the Express app for the fake's card, 3-D Secure, PayPal and iwocaPay pages, and its ledger. */
export function createFakeApp(fake) {
  const app = express()
    .use('/assets', createPageAssetRouter())
    .use(express.static(fileURLToPath(new URL('public', import.meta.url))))
    .use(express.urlencoded());
  app.get('/', (request, response) => sendIndexPage(response));
  app.get('/charges', async (request, response) => {
    const { orderNumber } = parseInput(chargeQuerySchema, request.query);
    const charges = await listCharges(fake.database, orderNumber);
    response.json({
      items: charges.map(({ amountPence, refundedPence }) => ({ amountPence, refundedPence })),
    });
  });
  addSetupRoutes(app, fake);
  addPaymentRoutes(app, fake);
  addReversalRoutes(app, fake);
  return app.use(
    createErrorHandler({ logger: fake.logger, errors: requestErrors }, (response, { message }) =>
      sendMessagePage(response, "That didn't work", message),
    ),
  );
}
