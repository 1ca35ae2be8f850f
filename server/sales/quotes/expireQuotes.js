import { toUkDate } from '@hobandhatch/domain/platform/ukTime.js';
import { canTransitionQuote, hasExpiryPassed } from '@hobandhatch/domain/sales/quotes.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { changeRequestStatus, getLockedRequest } from '../customerRequests/requestLifecycle.js';
import { listOverdueQuotes } from './queries.js';
import { quoteType } from './quoteType.js';

/** Marks the overdue quotes of `userId`, or of every account when it is absent, as expired. */
export async function expireQuotes(context, userId) {
  const now = context.clock.now();
  const references = await listOverdueQuotes(context.pool, { today: toUkDate(now), userId });
  for (const reference of references) {
    await runInTransaction(context.pool, async (transaction) => {
      const quote = await getLockedRequest(transaction, quoteType, reference);
      if (canTransitionQuote(quote, 'expired') && hasExpiryPassed(quote.expiresAt, now)) {
        await changeRequestStatus(context, transaction, quoteType, quote, { status: 'expired' });
      }
    });
  }
}
