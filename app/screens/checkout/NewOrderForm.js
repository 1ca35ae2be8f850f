import { useEffect } from 'react';
import { useBasketPriceQuery } from '../../api/checkout.js';
import { QueryState } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { Totals } from '../../components/Totals.js';
import { navigateToTab } from '../../navigation/rootNavigation.js';
import { CheckoutLayout } from './CheckoutLayout.js';
import { DeliveryOutcome } from './DeliveryOutcome.js';
import { FulfilmentSection } from './FulfilmentSection.js';
import { PayFooter } from './PayFooter.js';
import { PaymentSection } from './PaymentSection.js';
import { confirmSecondPurchase, UnresolvedOrders } from './UnresolvedOrders.js';
import { useFulfilment } from './useFulfilment.js';
import { useOpenLeaseForm } from './useOpenLeaseForm.js';
import { usePaymentChoice } from './usePaymentChoice.js';
import { usePurchaseOrderField } from './usePurchaseOrderField.js';

/** Prices the checkout, and returns to the basket, where they are marked, when its lines have changed. */
function usePricedCheckout(source, fulfilment, purchase) {
  const { quoteId, lines, replacesOrderId } = source;
  const request = { ...(quoteId ? { quoteId } : { lines }), ...fulfilment.request, replacesOrderId };
  const enabled = Boolean(fulfilment.addressesQuery.data && purchase.ordersQuery.data && !purchase.step);
  const priceQuery = useBasketPriceQuery(request, { enabled });
  const isCurrent = priceQuery.isSuccess && !priceQuery.isPlaceholderData;
  const hasChanges = isCurrent && priceQuery.data.changes.length > 0;

  const shouldReturnToBasket = hasChanges && !quoteId && !priceQuery.isFetching;
  useEffect(() => {
    if (shouldReturnToBasket) navigateToTab('Basket');
  }, [shouldReturnToBasket]);
  return { request, priceQuery, isPayable: isCurrent && !hasChanges && fulfilment.isComplete };
}

function CheckoutTotals({ priceQuery, ordersQuery, fulfilment }) {
  if (priceQuery.error?.code === 'delivery_by_quote') {
    return (
      <Text color="secondary">Request a quote, or choose another address or a depot, to see your total.</Text>
    );
  }
  const awaitedQuery = [ordersQuery, fulfilment.addressesQuery].find((query) => query.data === undefined);
  // A total that could not be refreshed is not shown, so that the error and its retry button are.
  const query = priceQuery.isError ? { ...priceQuery, data: undefined } : priceQuery;
  return (
    <QueryState
      query={query.data ? query : (awaitedQuery ?? query)}
      offlineTitle="Your total needs a connection"
    >
      {({ totals, delivery }) => (
        <Totals totals={totals} deliveryLabel={delivery ? 'Delivery' : 'Collection'} />
      )}
    </QueryState>
  );
}

/** Checks out `source`, the basket or a quote from `useCheckoutSource`. */
export function NewOrderForm({ source, purchase, selection }) {
  const fulfilment = useFulfilment({ quote: source.quoteQuery.data });
  const { request, priceQuery, isPayable } = usePricedCheckout(source, fulfilment, purchase);
  const totalPence = priceQuery.data?.totals.total;
  const choice = usePaymentChoice(selection, { totalPence });
  const { poNumber, fieldProps, validateField } = usePurchaseOrderField();
  const openLeaseForm = useOpenLeaseForm(source);

  const placeOrder = async () => {
    const paymentMethod = choice.payment.method;
    const isPurchaseOrder = paymentMethod === 'purchaseOrder';
    if (isPurchaseOrder && !validateField()) return;
    if (!(await confirmSecondPurchase(source.unresolvedOrders))) return;
    const body = {
      ...request,
      paymentMethod,
      expectedTotalPence: totalPence,
      ...(isPurchaseOrder && { poNumber }),
    };
    const addresses = [fulfilment.deliveryAddress, fulfilment.billingAddress];
    purchase.submit({ ...choice.payment, checkout: { body, addresses } });
  };

  return (
    <CheckoutLayout
      title="Checkout"
      lines={source.lines}
      isLocked={Boolean(purchase.step)}
      summary={
        <CheckoutTotals priceQuery={priceQuery} ordersQuery={purchase.ordersQuery} fulfilment={fulfilment} />
      }
      footer={
        <PayFooter
          purchase={purchase}
          payment={choice.payment}
          totalPence={totalPence}
          isReady={isPayable}
          onPress={choice.payment?.method === 'lease' ? openLeaseForm : placeOrder}
        />
      }
    >
      <UnresolvedOrders orders={source.unresolvedOrders} />
      <FulfilmentSection fulfilment={fulfilment}>
        <DeliveryOutcome priceQuery={priceQuery} fulfilment={fulfilment} lines={source.lines} />
      </FulfilmentSection>
      <PaymentSection choice={choice} purchaseOrderField={<TextField {...fieldProps} />} />
    </CheckoutLayout>
  );
}
