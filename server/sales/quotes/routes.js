import { parsePostcode } from '@hobandhatch/domain/platform/postcodes.js';
import { quoteRules } from '@hobandhatch/domain/sales/quotes.js';
import { z } from 'zod';
import { sendLineFitterSheet } from '../../catalogue/fitterSheets/sendFitterSheet.js';
import { createLinesSchema } from '../../catalogue/products/lineSchemas.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { createOptionalRuleSchema, createRuleSchema } from '../../platform/http/schemas.js';
import { decideRequest, getRequest } from '../customerRequests/requestLifecycle.js';
import { createActionRoute, createReadRoutes } from '../customerRequests/routes.js';
import { createQuote } from './createQuote.js';
import { acceptQuote } from './decideQuote.js';
import { expireQuotes } from './expireQuotes.js';
import { quoteType } from './quoteType.js';
import { sendQuotePdf } from './sendQuotePdf.js';

const quoteRequestSchema = z.object({
  lines: createLinesSchema({ minCount: 1 }),
  postcode: createRuleSchema(quoteRules.postcode)
    .transform((text) => parsePostcode(text).formatted)
    .nullish(),
  note: createOptionalRuleSchema(quoteRules.note),
});

/** Makes `route` expire the customer's overdue quotes first, so that its response never waits for the job. */
function addExpiryCheck(route) {
  return {
    ...route,
    async handle(context, input) {
      await expireQuotes(context, input.user.id);
      return route.handle(context, input);
    },
  };
}

function createStatusRoute(path, status) {
  return createActionRoute(path, quoteType, (context, reference) =>
    decideRequest(context, quoteType, { ...reference, status }),
  );
}

export const quoteRoutes = [
  {
    method: 'post',
    path: '/quotes',
    access: 'customer',
    status: 201,
    requiresIdempotencyKey: true,
    body: quoteRequestSchema,
    rateLimits: [{ action: 'quote request', limit: 60, windowSeconds: 3600 }],
    handle: createQuote,
  },
  ...createReadRoutes('/quotes', quoteType).map(addExpiryCheck),
  {
    ...createActionRoute('/quotes/:id/accept', quoteType, (context, reference, body) =>
      runInTransaction(context.pool, (transaction) =>
        acceptQuote(context, transaction, { ...body, ...reference }),
      ),
    ),
    body: z.object({ expectedTotalPence: z.int().min(0).optional() }),
  },
  createStatusRoute('/quotes/:id/decline', 'declined'),
  createStatusRoute('/quotes/:id/request-revision', 'requested'),
  {
    method: 'get',
    path: '/quotes/:id/pdf',
    access: 'customer',
    async handle({ pool }, { user, params, response }) {
      const quote = await getRequest(pool, quoteType, { id: params.id, userId: user.id });
      await sendQuotePdf(pool, response, { quote, user });
    },
  },
  {
    method: 'get',
    path: '/quotes/:id/lines/:lineIndex/fitter-sheet',
    access: 'customer',
    async handle(context, { user, params: { id, lineIndex }, response }) {
      const { lines, number } = await getRequest(context.pool, quoteType, { id, userId: user.id });
      await sendLineFitterSheet(context, response, { lines, lineIndex, reference: `Quote ${number}` });
    },
  },
];
