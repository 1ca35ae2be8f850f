import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { canTransitionQuote, describeStockDate, QUOTE_STATUSES } from '@hobandhatch/domain/sales/quotes.js';
import { quoteQueries } from './queries.js';

function describeDecision({ status, number, totals, expiresAt, stockExpectedOn }) {
  if (status === 'declined') {
    return {
      subject: `We can’t offer quote ${number}`,
      text: `We’re sorry, we can’t offer quote ${number}.`,
    };
  }
  return {
    subject: `Your quote ${number} is ready`,
    text:
      `Quote ${number} comes to ${formatPence(totals.total)}, with delivery and any VAT. ` +
      `You can accept it in the app, under Account and then Quotes, until the end of ${formatDate(expiresAt)}.` +
      (stockExpectedOn ? ` ${describeStockDate(stockExpectedOn)}` : ''),
  };
}

export const quoteType = {
  queries: quoteQueries,
  pluralName: 'quote requests',
  statuses: QUOTE_STATUSES,
  initialStatus: 'requested',
  withdrawnStatus: 'declined',
  canTransition: canTransitionQuote,
  describeDecision,
};
