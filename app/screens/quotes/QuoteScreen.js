import { QUOTE_STATUSES } from '@hobandhatch/domain/quotes.js';
import { formatDate } from '@hobandhatch/domain/ukTime.js';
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
    message: 'Accept it to check out at these prices.',
  },
  accepted: {
    icon: 'checkmark',
    title: 'Quote accepted',
    message: 'Check out before it expires to place your order.',
  },
  declined: { icon: 'close', title: 'Quote declined', message: 'You can ask for a new one at any time.' },
  expired: {
    icon: 'time-outline',
    title: 'Quote expired',
    message: 'These prices no longer hold. Ask us for a new quote.',
  },
};

function getWording({ status, order }) {
  return { ...STATUS_WORDING[status], ...(order && { message: `It is on order ${order.number}.` }) };
}

function QuoteDetail({ quote }) {
  const { postcode, expiresAt, lines, totals, note } = quote;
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
        {Boolean(expiresAt) && <DetailRow label="Valid until" value={formatDate(expiresAt)} />}
      </RequestSummary>
      <Card title="Items">
        <LineItemList lines={lines} />
      </Card>
      {Boolean(note) && (
        <Card title="Your note">
          <Text>{note}</Text>
        </Card>
      )}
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
