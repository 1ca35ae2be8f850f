import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { addDuration } from '../../domain/platform/ukTime.js';
import { ApiError, requireFound } from '../../server/platform/http/ApiError.js';
import { parseInput } from '../../server/platform/http/schemas.js';
import { sendMessagePage } from './pages.js';
import { listOrderPayments } from './queries.js';
import { sendWebhook } from './webhooks.js';

const RESPONSE_PERIOD = { days: 10 };

const formSchema = z.object({
  orderNumber: z.string().trim(),
  amountPence: z.coerce.number().int().positive().optional(),
  status: z.enum(['open', 'won', 'lost']).default('open'),
});

function buildDispute({ id }, status, now) {
  return {
    type: 'dispute',
    disputeRef: id.replace('payment', 'dispute'),
    status,
    description: 'The customer says that they did not authorise this payment.',
    openedAt: now,
    dueAt: status === 'open' ? addDuration(now, RESPONSE_PERIOD) : undefined,
  };
}

function buildReversal() {
  return { type: 'reversal', reversalRef: `reversal_${randomUUID()}` };
}

/** Adds the routes that send the shop a dispute or a reversal of a paid order. */
export function addReversalRoutes(app, { database, clock }) {
  const createHandler = (buildEvent) => async (request, response) => {
    const { orderNumber, amountPence, status } = parseInput(formSchema, request.body ?? {});
    const payments = await listOrderPayments(database, orderNumber);
    const payment = requireFound(payments.find((candidate) => candidate.status === 'succeeded'));
    const responseStatus = await sendWebhook(payment.webhookUrl, {
      ...buildEvent(payment, status, clock.now()),
      providerRef: payment.id,
      amountPence: amountPence ?? payment.amountPence,
      reportedAt: clock.now(),
    });
    if (responseStatus !== 200) throw new ApiError('service_unavailable');
    sendMessagePage(response, 'Sent', 'See Payment reviews in the back office.');
  };
  app.post('/disputes', createHandler(buildDispute));
  app.post('/reversals', createHandler(buildReversal));
}
