import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { isAwaitingRevision } from '@hobandhatch/domain/sales/quotes.js';
import { z } from 'zod';
import { priceQuote } from '../../sales/quotes/priceQuote.js';
import { quoteType } from '../../sales/quotes/quoteType.js';
import { createRequestSection } from '../customerRequests/createRequestSection.js';
import { createDecisionRoute } from '../customerRequests/decisions.js';
import { pricingSchema } from './pricingFields.js';
import { quotePage } from './quotePage.js';

// Both steps share one path, so that the pricing form shows the values of either when it is refused.
const priceRoute = {
  method: 'post',
  path: '/quotes/:id/price',
  page: quotePage,
  query: z.object({ step: z.literal('review').optional() }),
  body: pricingSchema,
  requiresIdempotencyKey: true,
  async handle(context, { staff, params, query, body: pricing, idempotencyKey, expectedVersion }) {
    if (query.step === 'review')
      return quotePage.handle(context, { staff, params, pricing, expectedVersion });
    await priceQuote(context, { id: params.id, staffId: staff.id, idempotencyKey, expectedVersion }, pricing);
    return { redirectTo: `/staff/quotes/${params.id}`, notice: 'Quote sent to the customer.' };
  },
};

const declineRoute = createDecisionRoute({ page: quotePage, type: quoteType, statuses: ['declined'] });

function formatTotal(quote) {
  if (isAwaitingRevision(quote)) return 'To revise';
  return quote.totals ? formatPence(quote.totals.total) : 'Not priced';
}

export const quoteSection = createRequestSection({
  label: 'Quotes',
  path: '/quotes',
  type: quoteType,
  waitingStatuses: ['requested'],
  columns: [
    { heading: 'Items', renderCell: ({ lines, lineCount }) => summarizeLines(lines, lineCount) },
    { heading: 'Total', isNumeric: true, renderCell: formatTotal },
  ],
  routes: [quotePage, priceRoute, declineRoute],
});
