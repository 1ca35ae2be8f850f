import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { Keyboard } from 'react-native';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';
import { Totals } from '../../components/Totals.js';
import { EmptyBasket } from '../../components/EmptyBasket.js';
import { CheckoutLayout } from './CheckoutLayout.js';
import { DeliveryOutcome } from './DeliveryOutcome.js';
import { FulfilmentSection } from './FulfilmentSection.js';
import { PayFooter } from './payment/PayFooter.js';
import { PaymentProgress } from './PaymentProgress.js';
import { PaymentSection } from './payment/PaymentSection.js';
import { PurchaseNotice } from './payment/PurchaseNotice.js';
import { usePaymentChoice } from './payment/usePaymentChoice.js';
import { usePurchaseOrderField } from './payment/usePurchaseOrderField.js';
import { confirmSecondPurchase, UnresolvedOrders } from './UnresolvedOrders.js';
import { useCheckoutSource } from '../../purchase/useCheckoutSource.js';
import { useFulfilment } from './useFulfilment.js';
import { useOpenLeaseForm } from './useOpenLeaseForm.js';
import { usePricedCheckout } from './usePricedCheckout.js';

const TITLE = 'Checkout';

function CheckoutTotals({ priceQuery }) {
  if (!priceQuery.isSuccess) return <Text color="secondary">Your total will show here before you pay.</Text>;
  const { totals, delivery } = priceQuery.data;
  return <Totals totals={totals} deliveryLabel={delivery ? 'Delivery' : 'Collection'} />;
}

function NewOrderForm({ source, purchase, selection }) {
  const fulfilment = useFulfilment({ quote: source.quoteQuery.data });
  const { request, priceQuery, totalPence, ...footerProps } = usePricedCheckout(source, fulfilment, purchase);
  const choice = usePaymentChoice(selection, { totalPence });
  const { poNumber, fieldProps, validateField } = usePurchaseOrderField();
  const openLeaseForm = useOpenLeaseForm(source);
  const { isOnAccount, isFinanced } = PAYMENT_METHODS[choice.payment?.method] ?? {};

  const placeOrder = async () => {
    const paymentMethod = choice.payment.method;
    if (isOnAccount && !validateField()) return;
    Keyboard.dismiss();
    if (!(await confirmSecondPurchase(source.unresolvedOrders))) return;
    const body = {
      ...request,
      ...source.knownState,
      paymentMethod,
      expectedTotalPence: totalPence,
      ...(isOnAccount && { poNumber }),
    };
    const addresses = [fulfilment.deliveryAddress, fulfilment.billingAddress];
    purchase.submitPurchase({ ...choice.payment, checkout: { body, addresses } });
  };

  return (
    <CheckoutLayout
      title={TITLE}
      lines={source.lines}
      isLocked={Boolean(purchase.step)}
      summary={<CheckoutTotals priceQuery={priceQuery} />}
      footer={
        <PayFooter
          {...footerProps}
          purchase={purchase}
          choice={choice}
          totalPence={totalPence}
          onPress={isFinanced ? openLeaseForm : placeOrder}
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

/** Checks out the quote `quoteId`, or without one the basket. */
export function NewOrderCheckout({ quoteId, purchase, selection }) {
  const source = useCheckoutSource(quoteId);
  const renderForm = () => <NewOrderForm source={source} purchase={purchase} selection={selection} />;
  if (quoteId) {
    return (
      <QueryScreen title={TITLE} query={source.quoteQuery}>
        {renderForm}
      </QueryScreen>
    );
  }
  if (source.lines.length > 0) return renderForm();
  // The basket can sync after the server has taken the payment, and before its response arrives.
  if (purchase.step) return <PaymentProgress purchase={purchase} />;
  return (
    <Screen title={TITLE}>
      <PurchaseNotice purchase={purchase} />
      <EmptyBasket />
    </Screen>
  );
}
