import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePurchase } from '../../api/checkout.js';
import { hasUnresolvedPayment, isOrderPlaced } from '../../api/purchase/draftOrder.js';
import { finishPurchase } from '../../api/purchase/finishPurchase.js';
import { EmptyState } from '../../components/EmptyState.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { getSource, useCheckoutStore } from '../../stores/checkoutStore.js';
import { EmptyBasket } from '../basket/EmptyBasket.js';
import { NewOrderForm } from './NewOrderForm.js';
import { PaymentProgress } from './PaymentProgress.js';
import { PendingOrderForm } from './PendingOrderForm.js';
import { useCheckoutSource } from './useCheckoutSource.js';
import { usePaymentSelection } from './usePaymentChoice.js';

function NewOrderCheckout({ quoteId, ...props }) {
  const source = useCheckoutSource(quoteId);
  const renderForm = () => <NewOrderForm source={source} {...props} />;
  if (quoteId) {
    return (
      <QueryScreen title="Checkout" query={source.quoteQuery}>
        {renderForm}
      </QueryScreen>
    );
  }
  if (source.lines.length > 0) return renderForm();
  return (
    <Screen title="Checkout">
      <EmptyBasket />
    </Screen>
  );
}

function PendingOrderCheckout({ navigation, ...props }) {
  return (
    <QueryScreen title="Checkout" query={props.purchase.ordersQuery}>
      {({ order, unpaidOrders }) =>
        order?.status === 'pending' ? (
          <PendingOrderForm {...props} unresolvedOrders={unpaidOrders.filter(hasUnresolvedPayment)} />
        ) : (
          <Screen title="Checkout">
            <EmptyState
              icon="receipt-outline"
              title="This order can't be paid"
              message="It has been cancelled, or it belongs to another account."
              action={{ label: 'See your orders', onPress: () => navigation.replace('Orders') }}
            />
          </Screen>
        )
      }
    </QueryScreen>
  );
}

/** Checks out the basket or the quote `quoteId`, or pays the pending order `orderId`. */
export function CheckoutScreen({ navigation, route }) {
  const { quoteId, orderId } = route.params ?? {};
  const source = getSource({ quoteId, orderId });
  const purchase = usePurchase(source);
  const selection = usePaymentSelection();
  const hasSentPayment = useCheckoutStore((state) => Boolean(state.drafts[source.sourceId]?.payRequest));
  const isFocused = useIsFocused();
  const { order, ordersQuery, step } = purchase;

  const placedOrder = isFocused && isOrderPlaced(order) ? order : null;
  useEffect(() => {
    if (!placedOrder) return;
    finishPurchase(placedOrder);
    navigation.replace('Confirmation', { orderId: placedOrder.id });
  }, [placedOrder, navigation]);

  const isOutcomeUnknown = step ? step !== 'submitting' : hasSentPayment && !ordersQuery.data;
  if (placedOrder || isOutcomeUnknown || hasUnresolvedPayment(order)) {
    const isBasket = !quoteId && !orderId;
    return <PaymentProgress purchase={purchase} onStartSeparateOrder={isBasket && purchase.detachOrder} />;
  }
  return orderId ? (
    <PendingOrderCheckout navigation={navigation} purchase={purchase} selection={selection} />
  ) : (
    <NewOrderCheckout quoteId={quoteId} purchase={purchase} selection={selection} />
  );
}
