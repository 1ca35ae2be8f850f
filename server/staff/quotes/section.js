import { MAX_BASKET_LINES } from '@hobandhatch/domain/platform/limits.js';
import { summariseLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { formatPence, parsePounds } from '@hobandhatch/domain/platform/money.js';
import { z } from 'zod';
import { runInTransaction } from '../../platform/database/transaction.js';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { declineQuote } from '../../sales/quotes/decideQuote.js';
import { priceQuote } from '../../sales/quotes/priceQuote.js';
import { quoteType } from '../../sales/quotes/quoteType.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute } from '../customerRequests/decisions.js';
import { noteSchema } from '../http/schemas.js';
import { quotePage } from './quotePage.js';

const MAX_PRICE_PENCE = 100_000_000;
const UNIT_PRICE_FIELDS = Array.from({ length: MAX_BASKET_LINES }, (_, index) => `unitPrice${index}`);

function validatePounds(text) {
  const pence = parsePounds(text);
  if (pence === null || pence > MAX_PRICE_PENCE)
    return `Enter pounds and pence, up to ${formatPence(MAX_PRICE_PENCE)}.`;
}

const poundsSchema = createRuleSchema(validatePounds).transform(parsePounds);

const priceRoute = {
  method: 'post',
  path: '/quotes/:id/price',
  page: quotePage,
  body: z.object({
    ...Object.fromEntries(UNIT_PRICE_FIELDS.map((name) => [name, poundsSchema.optional()])),
    delivery: poundsSchema,
    expiresAt: z.iso.date(),
    note: noteSchema,
  }),
  requiresIdempotencyKey: true,
  async handle(context, { staff, params: { id }, body, idempotencyKey }) {
    const unitPricesPence = UNIT_PRICE_FIELDS.filter((name) => name in body).map((name) => body[name]);
    const { delivery: deliveryPence, expiresAt, note } = body;
    await priceQuote(
      context,
      { id, staffId: staff.id, idempotencyKey },
      { unitPricesPence, deliveryPence, expiresAt, note },
    );
    return { redirectTo: `/staff/quotes/${id}`, notice: 'Quote sent to the customer.' };
  },
};

const declineRoute = createDecisionRoute({
  page: quotePage,
  statuses: ['declined'],
  decide: (context, decision) =>
    runInTransaction(context.pool, (transaction) => declineQuote(context, transaction, decision)),
});

export const quoteSection = createRequestSection({
  label: 'Quotes',
  path: '/quotes',
  type: quoteType,
  waitingStatuses: ['requested'],
  columns: [
    { heading: 'Items', renderCell: ({ lines }) => summariseLines(lines) },
    {
      heading: 'Total',
      isNumeric: true,
      renderCell: ({ totals }) => (totals ? formatPence(totals.total) : 'Not priced'),
    },
  ],
  routes: [quotePage, priceRoute, declineRoute],
});
