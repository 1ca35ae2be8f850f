import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { OPEN_QUOTE_STATUSES, QUOTE_STATUSES } from '@hobandhatch/domain/sales/quotes.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useQuoteQuery } from '../../api/quotes.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { LineItemList } from '../../components/LineItem.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { Totals } from '../../components/Totals.js';
import { RequestHistory, RequestSummary } from '../customerRequests/RequestProgress.js';
import { QuoteActions, QuoteLinks } from './QuoteActions.js';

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

function getWording({ status, order, totalPence, events }) {
  const wording = STATUS_WORDING[status];
  if (OPEN_QUOTE_STATUSES.includes(status)) {
    const message = order ? `It is on order ${order.number}.` : wording.message;
    return { ...wording, message, amount: formatPence(totalPence) };
  }
  if (status !== 'declined') return wording;
  // Only staff give a reason when they decline.
  if (events.at(-1).note) return { ...wording, title: 'We can’t offer this quote' };
  return totalPence === null ? { ...wording, title: 'Request cancelled' } : wording;
}

function ExpiryRow({ quote: { status, order, expiresAt } }) {
  if (!expiresAt || order || status === 'declined') return null;
  return (
    <DetailRow label={status === 'expired' ? 'Expired on' : 'Valid until'} value={formatDate(expiresAt)} />
  );
}

function QuoteDetail({ quote }) {
  const { postcode, lines, totals, note } = quote;
  return (
    <Screen
      title="Quote"
      footer={<QuoteActions quote={quote} />}
      sidebar={
        <>
          {totals && (
            <Card>
              <Totals totals={totals} />
              {quote.status !== 'declined' && <QuoteLinks quote={quote} />}
            </Card>
          )}
          <RequestHistory request={quote} statuses={QUOTE_STATUSES} />
        </>
      }
    >
      <RequestSummary request={quote} statuses={QUOTE_STATUSES} wording={getWording(quote)}>
        <DetailRow label="Delivery to" value={postcode} />
        <ExpiryRow quote={quote} />
      </RequestSummary>
      {Boolean(note) && (
        <Card title="Your note">
          <Text>{note}</Text>
        </Card>
      )}
      <Card title="Items">
        <LineItemList lines={lines} />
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
