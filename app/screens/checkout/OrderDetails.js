import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';
import { DetailRow } from '../../components/DetailRow.js';
import { Totals } from '../../components/Totals.js';
import { hasUnresolvedPayment } from '../../purchase/draftOrder.js';

export function OrderDetailRows({ order }) {
  const { number, depot, deliveryAddress, estimatedArrivalDate } = order;
  return (
    <>
      <DetailRow label="Order number" value={number} />
      {depot ? (
        <DetailRow label="Collect from" value={`${depot.name} depot, ${depot.postcode}`} />
      ) : (
        <DetailRow
          label="Deliver to"
          value={[deliveryAddress.name, formatAddress(deliveryAddress)].filter(Boolean).join('\n')}
        />
      )}
      {Boolean(estimatedArrivalDate) && !hasUnresolvedPayment(order) && (
        <DetailRow label="Expected" value={formatWeekdayDate(estimatedArrivalDate)} />
      )}
    </>
  );
}

export function OrderTotals({ order }) {
  return <Totals totals={order.totals} deliveryLabel={order.depot ? 'Collection' : 'Delivery'} />;
}
