import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import {
  hasQuotePrices,
  isAwaitingRevision,
  OPEN_QUOTE_STATUSES,
  QUOTE_STATUSES,
} from '@hobandhatch/domain/sales/quotes.js';
import { getQuoteFitterSheetPath, useQuoteQuery } from '../../api/quotes.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { FitterSheetLink } from '../../components/FitterSheetLink.js';
import { LeaseCost } from '../../components/LeaseCost.js';
import { LineItemList } from '../../components/LineItem.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { Totals } from '../../components/Totals.js';
import { RequestHistory, RequestSummary } from '../customerRequests/RequestProgress.js';
import { QuoteActions, QuoteLinks } from './QuoteActions.js';
import { QuoteAvailability } from './QuoteAvailability.js';

const STATUS_WORDING = {
  requested: {
    icon: 'hourglass-outline',
    title: 'Quote requested',
    message: 'We’ll email you when we have priced it.',
  },
  priced: {
    icon: 'pricetag-outline',
    title: 'Your quote is ready',
    message: 'Includes delivery and any VAT.',
  },
  accepted: {
    icon: 'checkmark',
    title: 'Quote accepted',
    message: 'Includes delivery and any VAT. Check out before it expires.',
  },
  declined: { icon: 'close', title: 'Quote declined', message: 'You can ask for a new one at any time.' },
  expired: {
    icon: 'time-outline',
    title: 'Quote expired',
    message: 'These prices no longer hold. Ask us for a new quote.',
  },
};

const REVISION_WORDING = {
  icon: 'hourglass-outline',
  title: 'We’re revising your quote',
  message: 'We’ll email you a date for the full order, or a quote for what we can supply.',
};

function getWording(quote) {
  if (isAwaitingRevision(quote)) return REVISION_WORDING;
  const { status, order, totalPence, events } = quote;
  const wording = STATUS_WORDING[status];
  if (OPEN_QUOTE_STATUSES.includes(status)) {
    const message = order ? `It is on order ${order.number}.` : wording.message;
    return { ...wording, message, amount: formatPence(totalPence) };
  }
  if (status !== 'declined') return wording;
  // Only staff give a reason when they decline.
  if (events.at(-1).note)
    return { ...wording, title: totalPence === null ? 'We can’t offer this quote' : 'This quote is closed' };
  return totalPence === null ? { ...wording, title: 'Request cancelled' } : wording;
}

function ExpiryRow({ quote: { status, order, expiresAt } }) {
  if (order) return null;
  return (
    <DetailRow label={status === 'expired' ? 'Expired on' : 'Valid until'} value={formatDate(expiresAt)} />
  );
}

function QuoteDetail({ quote }) {
  const { id, status, order, postcode, lines, totals, note } = quote;
  const hasPrices = hasQuotePrices(quote);
  return (
    <Screen
      title="Quote"
      footer={<QuoteActions quote={quote} />}
      sidebar={
        <>
          {hasPrices && (
            <Card>
              <Totals totals={totals} />
              {OPEN_QUOTE_STATUSES.includes(status) && !order && (
                <LeaseCost netPence={totals.subtotal} hint="To apply, choose Lease it instead." />
              )}
              <QuoteLinks quote={quote} />
            </Card>
          )}
          <RequestHistory request={quote} statuses={QUOTE_STATUSES} />
        </>
      }
    >
      <QuoteAvailability quote={quote} />
      <RequestSummary request={quote} statuses={QUOTE_STATUSES} wording={getWording(quote)}>
        <DetailRow label="Delivery to" value={postcode} />
        {hasPrices && <ExpiryRow quote={quote} />}
      </RequestSummary>
      {Boolean(note) && (
        <Card title="Your note">
          <Text>{note}</Text>
        </Card>
      )}
      <Card title="Items">
        <LineItemList
          lines={isAwaitingRevision(quote) ? lines.map((line) => ({ ...line, unitExVatPence: null })) : lines}
          renderDetailsAction={(line, index) => <FitterSheetLink path={getQuoteFitterSheetPath(id, index)} />}
        />
      </Card>
    </Screen>
  );
}

export function QuoteScreen({ route }) {
  return (
    <QueryScreen title="Quote" query={useQuoteQuery(route.params.quoteId)}>
      {(quote) => <QuoteDetail quote={quote} />}
    </QueryScreen>
  );
}
