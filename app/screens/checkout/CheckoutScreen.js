import { formatAddress } from '@hobandhatch/domain/addresses.js';
import { formatPence } from '@hobandhatch/domain/money.js';
import { useAddressesQuery } from '../../api/addresses.js';
import { useAddCardMutation, useCardsQuery } from '../../api/cards.js';
import { useBasketPriceQuery, usePayMutation } from '../../api/checkout.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { ErrorNotice } from '../../components/Notice.js';
import { QueryScreen } from '../../components/QueryState.js';
import { RadioRow } from '../../components/RadioRow.js';
import { Screen } from '../../components/Screen.js';
import { Text } from '../../components/Text.js';
import { Totals } from '../../components/Totals.js';
import { removePurchasedLines, useBasketLines } from '../../stores/basketStore.js';

export function CheckoutScreen({ navigation }) {
  const lines = useBasketLines();
  const [address] = useAddressesQuery().data ?? [];
  const [card] = useCardsQuery().data ?? [];
  const basket = { lines, addressId: address?.id };
  const addCardMutation = useAddCardMutation();
  const payMutation = usePayMutation();
  const finishCheckout = ({ order }) => {
    removePurchasedLines(order);
    navigation.replace('Confirmation', { orderId: order.id });
  };
  const payTotal = (expectedTotalPence) =>
    payMutation.mutate(
      { checkout: { ...basket, paymentMethod: 'card', expectedTotalPence }, cardId: card.id },
      { onSuccess: finishCheckout },
    );
  return (
    <QueryScreen title="Checkout" query={useBasketPriceQuery(basket)}>
      {({ totals }) => (
        <Screen
          title="Checkout"
          sidebar={
            <Card title="Summary">
              <Totals totals={totals} />
            </Card>
          }
          footer={
            <Button
              label={`Pay ${formatPence(totals.total)}`}
              isDisabled={!address || !card}
              isBusy={payMutation.isPending}
              requiresConnection
              onPress={() => payTotal(totals.total)}
            />
          }
        >
          <ErrorNotice error={payMutation.error ?? addCardMutation.error} />
          <Card title="Delivery">
            {address ? (
              <Text>{formatAddress(address)}</Text>
            ) : (
              <Button
                label="Add an address"
                variant="tinted"
                onPress={() => navigation.navigate('AddressForm')}
              />
            )}
          </Card>
          <Card title="Payment">
            {card && <RadioRow label={`Card ending ${card.last4}`} isSelected />}
            <Button
              label="Save a new card"
              variant="tinted"
              onPress={() => addCardMutation.mutate({ shouldSaveCard: true })}
            />
          </Card>
        </Screen>
      )}
    </QueryScreen>
  );
}
