import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { navigateToTab } from '../../services/rootNavigation.js';
import { CheckoutLayout } from './CheckoutLayout.js';
import { DeliveryDayChoice } from './fulfilment/DeliveryDayChoice.js';
import { FulfilmentSection } from './fulfilment/FulfilmentSection.js';
import { useDeliveryDay } from './fulfilment/useDeliveryDay.js';
import { describeDestination } from './fulfilment/useFulfilment.js';
import { PayFooter } from './payment/PayFooter.js';
import { PaymentSection } from './payment/PaymentSection.js';
import { usePaymentChoice } from './payment/usePaymentChoice.js';
import { useReferenceFields } from './payment/useReferenceFields.js';
import { usePricedCheckout } from './usePricedCheckout.js';

/** Returns to the basket, where they are marked, when its lines have changed. */
function useReturnToBasket({ source, hasChanges, priceQuery }) {
  const shouldReturn = source.isBasket && hasChanges && !priceQuery.isFetching;
  useEffect(() => {
    if (shouldReturn) navigateToTab('Basket');
  }, [shouldReturn]);
}

function describeOrder({ source, fulfilment }) {
  const orderNumber = source.params.orderId && source.ordersQuery.data?.order?.number;
  const reference = source.choice.customerReference?.trim();
  return [orderNumber, describeDestination(fulfilment), reference && `Ref ${reference}`]
    .filter(Boolean)
    .join(' · ');
}

/** Orders and pays for `source`, from `useCheckoutSource`. */
export function CheckoutForm({ title, source, purchase, selection }) {
  const navigation = useNavigation();
  const checkout = usePricedCheckout(source, { isEnabled: !purchase.step });
  const { fulfilment, priceQuery, basket } = checkout;
  const { totals, delivery } = priceQuery.isSuccess ? priceQuery.data : {};
  const deliveryDay = useDeliveryDay(source, delivery);
  const choice = usePaymentChoice(selection, {
    totalPence: totals?.total,
    site: fulfilment.payingSite,
    previousPayment: source.choice.previousPayment,
  });
  const { isOnAccount, isFinanced } = PAYMENT_METHODS[choice.payment?.method] ?? {};
  const references = useReferenceFields(source, { isOnAccount });
  useReturnToBasket(checkout);

  const placeOrder = async () => {
    if (!references.validateFields()) return;
    Keyboard.dismiss();
    const request = await checkout.confirmOrder();
    if (!request) return;
    const body = {
      ...request,
      ...deliveryDay.request,
      paymentMethod: choice.payment.method,
      poNumber: references.poNumber,
    };
    choice.keepSelection();
    purchase.submitPurchase({
      ...choice.payment,
      checkout: { body, basket, billingAddress: fulfilment.billingAddress },
    });
  };
  const footer = (
    <PayFooter
      purchase={purchase}
      checkout={checkout}
      choice={choice}
      totalPence={totals?.total}
      orderDescription={describeOrder(checkout)}
      requirement={
        checkout.requirement ?? (deliveryDay.isUnavailable ? 'Choose another delivery day' : undefined)
      }
      onPay={isFinanced ? () => navigation.navigate('LeaseRequest', source.params) : placeOrder}
    />
  );
  return (
    <CheckoutLayout title={title} checkout={checkout} footer={footer} isLocked={Boolean(purchase.step)}>
      <FulfilmentSection checkout={checkout}>
        {fulfilment.deliveryAddress && delivery && (
          <DeliveryDayChoice delivery={delivery} deliveryDay={deliveryDay} />
        )}
      </FulfilmentSection>
      <PaymentSection choice={choice} fields={references.fields} />
    </CheckoutLayout>
  );
}
