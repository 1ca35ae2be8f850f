import { buildQuoteLines } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { findAddress } from '../../accounts/addresses/queries.js';
import { getPricingData } from '../../catalogue/products/pricingQueries.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { createRequest } from '../customerRequests/requestLifecycle.js';
import { insertQuote } from './queries.js';
import { quoteType } from './quoteType.js';

export function createQuote(context, { user, body, idempotencyKey }) {
  return createRequest(context, quoteType, { user, idempotencyKey }, async (transaction, request) => {
    const postcode = body.postcode ?? (await findAddress(transaction, user.id))?.postcode;
    if (!postcode) throw new ApiError('quote_postcode_required');
    const { products } = await getPricingData(transaction, { lines: body.lines, now: context.clock.now() });
    const { lines, changes } = buildQuoteLines(body.lines, products);
    if (changes.length > 0) throw new ApiError('lines_not_quotable', { changes });
    await insertQuote(transaction, { ...request, lines, postcode, note: body.note });
  });
}
