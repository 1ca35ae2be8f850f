import { isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { canTransitionQuote, OPEN_QUOTE_STATUSES } from '@hobandhatch/domain/sales/quotes.js';
import { useNavigation } from '@react-navigation/native';
import { getQuotePdfPath, useAcceptQuoteMutation, useDeclineQuoteMutation } from '../../api/quotes.js';
import { Button } from '../../components/Button.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Divider } from '../../components/Stack.js';
import { useRequestQuote } from '../../hooks/useRequestQuote.js';
import { showError } from '../../stores/feedbackStore.js';
import { EndRequestButton } from '../customerRequests/EndRequestButton.js';

const CANCEL_PROMPT = {
  title: 'Cancel this request?',
  message: 'We won’t price it.',
  confirmLabel: 'Cancel request',
};
const DECLINE_PROMPT = {
  title: 'Decline this quote?',
  message: 'You won’t be able to order at these prices.',
  confirmLabel: 'Decline quote',
};

function DeclineButton({ quote }) {
  const mutation = useDeclineQuoteMutation(quote.id);
  const buttonProps =
    quote.status === 'requested'
      ? { prompt: CANCEL_PROMPT, variant: 'outline' }
      : { prompt: DECLINE_PROMPT, variant: 'text', isCompact: true };
  return <EndRequestButton {...buttonProps} label={buttonProps.prompt.confirmLabel} mutation={mutation} />;
}

function AcceptButton({ quote }) {
  const navigation = useNavigation();
  const mutation = useAcceptQuoteMutation(quote.id);
  const acceptQuote = () =>
    mutation.mutate(
      { expectedTotalPence: quote.totalPence },
      {
        onSuccess: () => navigation.navigate('Checkout', { quoteId: quote.id }),
        onError: (error) => showError('We couldn’t accept this quote', error),
      },
    );
  const label = quote.status === 'accepted' ? 'Check out' : 'Accept and check out';
  return <Button label={label} isBusy={mutation.isPending} requiresConnection onPress={acceptQuote} />;
}

/** What the customer can do next with `quote`. */
export function QuoteActions({ quote }) {
  const navigation = useNavigation();
  const requestQuote = useRequestQuote();
  const { order, lines, postcode, note } = quote;
  if (order) {
    const [label, screenName] = isAwaitingOnlinePayment(order)
      ? ['Finish paying', 'Checkout']
      : ['View order', 'Order'];
    return <Button label={label} onPress={() => navigation.navigate(screenName, { orderId: order.id })} />;
  }
  if (!canTransitionQuote(quote, 'declined')) {
    return (
      <Button
        label="Request a new quote"
        requiresConnection
        onPress={() => requestQuote(lines, { postcode, note })}
      />
    );
  }
  return (
    <>
      {OPEN_QUOTE_STATUSES.includes(quote.status) && <AcceptButton quote={quote} />}
      <DeclineButton quote={quote} />
    </>
  );
}

/** The PDF of a priced `quote`, and its lease option. */
export function QuoteLinks({ quote: { id, number, status, order, totalPence } }) {
  const navigation = useNavigation();
  const isOrderable = OPEN_QUOTE_STATUSES.includes(status) && (!order || isAwaitingOnlinePayment(order));
  return (
    <>
      <Divider />
      <MenuRow
        icon="document-text-outline"
        label="View or share the PDF"
        onPress={() =>
          navigation.navigate('Document', { title: `Quote ${number}`, url: getQuotePdfPath(id) })
        }
      />
      {isOrderable && totalPence >= MIN_LEASE_TOTAL_PENCE && (
        <MenuRow
          icon="calendar-outline"
          label="Lease it instead"
          onPress={() => navigation.navigate('LeaseRequest', { quoteId: id })}
        />
      )}
    </>
  );
}
