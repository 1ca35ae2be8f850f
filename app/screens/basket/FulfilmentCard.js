import { countWaitDays } from '@hobandhatch/domain/shop/delivery.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useDepotAvailabilityQuery } from '../../api/depots.js';
import { Card } from '../../components/Card.js';
import { BASKET_SOURCE_ID, updateCheckoutChoice } from '../../stores/checkoutStore.js';
import { useDeliveryEstimate } from '../product/availability/useDeliveryEstimate.js';
import { describeCollection, useNearestDepots } from '../product/availability/useNearestDepots.js';
import { FactRow } from '../product/item/FactRow.js';
import { useDeferredBasketReview } from './BasketReview.js';

const switchToDelivery = () => updateCheckoutChoice(BASKET_SOURCE_ID, { depotId: null });

/** Names the line that the others wait for, if there is one. */
function describeWait(lines) {
  const [slowestLine, ...otherLines] = [...lines].sort(
    (left, right) => countWaitDays(right) - countWaitDays(left),
  );
  const isDelayingOthers = otherLines.some((line) => countWaitDays(line) < countWaitDays(slowestLine));
  return isDelayingOthers && `Everything comes together, so the date is set by ${slowestLine.title}.`;
}

function DeliveryRow({ lines, postcode, hasShortage }) {
  const estimate = useDeliveryEstimate(lines, postcode);
  const label = hasShortage
    ? 'Review the marked items for a delivery date'
    : (estimate?.label ?? 'Delivery date at checkout');
  return (
    <FactRow
      icon="cube-outline"
      variant="bodyStrong"
      label={label}
      note={!hasShortage && describeWait(lines)}
    />
  );
}

function describeDepots(depots, availability) {
  if (!availability) return 'See which depots have these items';
  const stockedDepots = depots.filter(({ id }) =>
    availability.some(({ depotId, canCollect }) => depotId === id && canCollect),
  );
  return stockedDepots.length > 0 ? describeCollection(stockedDepots) : 'No depot has all of this';
}

const CollectionRow = memo(({ lines, replacesOrderId, postcode, chosenDepotId }) => {
  const navigation = useNavigation();
  const depots = useNearestDepots(postcode);
  const isChecked = useIsFocused() && !chosenDepotId && depots.length > 0;
  const availability = useDepotAvailabilityQuery({ lines: isChecked ? lines : [], replacesOrderId }).data;
  if (depots.length === 0) return null;
  const chosenDepot = depots.find(({ id }) => id === chosenDepotId);
  const rowProps = chosenDepot
    ? { label: `Collecting from ${chosenDepot.name}`, variant: 'bodyStrong', actionLabel: 'Change' }
    : { label: describeDepots(depots, availability) };
  return (
    <FactRow {...rowProps} icon="storefront-outline" onPress={() => navigation.navigate('DepotPicker')} />
  );
});

/** When the basket can be delivered, and the depots that have all of it. */
export function FulfilmentCard() {
  const { orderedLines, changedLines, stockRequest, postcode } = useDeferredBasketReview();
  if (orderedLines.length === 0) return null;
  const { depotId, ...request } = stockRequest;
  const hasShortage = changedLines.some(({ changes }) => changes.some(({ kind }) => kind !== 'price'));
  return (
    <Card testID="basket-fulfilment">
      {!depotId && <DeliveryRow lines={orderedLines} postcode={postcode} hasShortage={hasShortage} />}
      <CollectionRow {...request} postcode={postcode} chosenDepotId={depotId} />
      {Boolean(depotId) && (
        <FactRow icon="cube-outline" label="Have it delivered instead" onPress={switchToDelivery} />
      )}
    </Card>
  );
}
