import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { isAwaitingRevision, OPEN_QUOTE_STATUSES, QUOTE_STATUSES } from '@hobandhatch/domain/sales/quotes.js';
import { useState } from 'react';
import { useQuotesQuery } from '../../api/quotes.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { RequestCard } from '../customerRequests/RequestCard.js';
import { RequestListScreen } from '../customerRequests/RequestListScreen.js';

const EMPTY_STATE = {
  icon: 'document-text-outline',
  title: 'No quotes yet',
  message: 'Ask for one from any product page or from your basket, and we’ll price it with delivery.',
  action: { label: 'Browse equipment', onPress: () => navigateToTab('Home') },
};

function getCaption({ status, order, expiresAt, createdAt }) {
  if (order) return `Order ${order.number}`;
  return OPEN_QUOTE_STATUSES.includes(status)
    ? `Valid until ${formatDate(expiresAt)}`
    : formatDate(createdAt);
}

export function QuotesScreen({ navigation }) {
  const [status, setStatus] = useState();
  return (
    <RequestListScreen
      title="Quotes"
      statuses={QUOTE_STATUSES}
      status={status}
      onSelectStatus={setStatus}
      query={useQuotesQuery(status)}
      emptyState={EMPTY_STATE}
      renderRequest={(quote) => (
        <RequestCard
          title={quote.number}
          totalPence={isAwaitingRevision(quote) ? null : quote.totalPence}
          status={QUOTE_STATUSES[quote.status]}
          caption={getCaption(quote)}
          lines={quote.lines}
          lineCount={quote.lineCount}
          onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
        />
      )}
    />
  );
}
