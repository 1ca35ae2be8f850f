import { describeStockDate, OPEN_QUOTE_STATUSES } from '@hobandhatch/domain/sales/quotes.js';
import { useQuotePriceQuery } from '../../api/quotes.js';
import { Notice } from '../../components/Notice.js';
import { useQuoteRevisionAction } from '../customerRequests/useQuoteRevisionAction.js';

/** What stops or delays the delivery of an open `quote` today. Checkout checks it again. */
export function QuoteAvailability({ quote }) {
  const isOrderable = OPEN_QUOTE_STATUSES.includes(quote.status) && !quote.order;
  const basket = useQuotePriceQuery(quote, { enabled: isOrderable }).data;
  const revisionAction = useQuoteRevisionAction(quote.id);
  if (!isOrderable || !basket) return null;
  if (basket.changes.length > 0) {
    const message = [...new Set(basket.changes.map((change) => change.message))].join('\n');
    return (
      <Notice
        tone="warning"
        title="We can’t deliver all of this today"
        message={message}
        actions={[revisionAction]}
      />
    );
  }
  if (!basket.lines.some((line) => line.backorderDays)) return null;
  return (
    <Notice
      icon="time-outline"
      title="On back-order"
      message={
        quote.stockExpectedOn
          ? describeStockDate(quote.stockExpectedOn)
          : 'You’ll see the delivery date at checkout.'
      }
    />
  );
}
