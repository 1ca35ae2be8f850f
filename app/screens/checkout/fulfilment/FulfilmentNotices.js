import { Notice } from '../../../components/Notice.js';
import { useRequestQuote } from '../../../hooks/useRequestQuote.js';

/** Explains why no address is selected, or that a quote is going somewhere that it was not priced for. */
export function DestinationNotice({ choice, fulfilment }) {
  const { quote, isCollection, deliveryAddress, isComplete } = fulfilment;
  if (!isComplete && choice.addressId) {
    return (
      <Notice
        tone="warning"
        message="The address for this order has been removed. Choose where it should go."
      />
    );
  }
  if (!quote || deliveryAddress?.postcode === quote.postcode) return null;
  const title = `This quote is priced for delivery to ${quote.postcode}`;
  if (!isComplete) return <Notice title={title} message="Add that address to carry on." />;
  const message = isCollection
    ? "You've chosen to collect it instead."
    : `You've chosen ${deliveryAddress.postcode} instead, so our standard delivery charge applies.`;
  return <Notice tone="warning" title={title} message={message} />;
}

export function DeliveryByQuoteNotice({ error, lines }) {
  const requestQuote = useRequestQuote();
  const action = {
    label: 'Request a quote',
    requiresConnection: true,
    onPress: () => requestQuote(lines, { postcode: error.details.postcode }),
  };
  return <Notice tone="warning" title="Delivery by quote" message={error.message} actions={[action]} />;
}
