import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';
import { Notice } from '../../components/Notice.js';
import { useRequestQuote } from '../../hooks/useRequestQuote.js';

function describeDelivery({ chargePence, isPallet, isQuoted, estimatedArrivalDate }, quote) {
  const service = isPallet ? 'pallet delivery' : 'delivery';
  const charge =
    chargePence === 0 ? `Free ${service}.` : `${formatPence(chargePence)} ex VAT for ${service}.`;
  const quoteNote = quote && !isQuoted ? ` Your quote's delivery price is for ${quote.postcode} only.` : '';
  return {
    icon: 'calendar-outline',
    title: estimatedArrivalDate
      ? `Expected ${formatWeekdayDate(estimatedArrivalDate)}`
      : "We'll call to agree a date",
    message: charge + quoteNote,
  };
}

/** What the priced checkout says about its fulfilment: date and charge, a quote-only zone, or what is lacking. */
export function DeliveryOutcome({ priceQuery, fulfilment, lines }) {
  const requestQuote = useRequestQuote();
  const { data, error, isPlaceholderData } = priceQuery;
  if (error?.code === 'delivery_by_quote') {
    const action = {
      label: 'Request a quote',
      requiresConnection: true,
      onPress: () => requestQuote(lines, { postcode: error.details.postcode }),
    };
    return <Notice tone="warning" title="Delivery by quote" message={error.message} actions={[action]} />;
  }
  if (fulfilment.quote && data?.changes.length > 0 && !isPlaceholderData) {
    return <Notice tone="warning" message={data.changes.map((change) => change.message).join('\n')} />;
  }
  if (fulfilment.isCollection) {
    return <Notice tone="success" title="Free collection" message="We'll email you when it's ready." />;
  }
  if (!fulfilment.deliveryAddress || data?.deliveryAddress?.id !== fulfilment.deliveryAddress.id) return null;
  return <Notice tone="success" {...describeDelivery(data.delivery, fulfilment.quote)} />;
}
