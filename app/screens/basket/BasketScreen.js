import { getLineKey } from '@hobandhatch/domain/options/selections.js';
import { useBasketPriceQuery } from '../../api/checkout.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { LineItem } from '../../components/LineItem.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { Totals } from '../../components/Totals.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { setBasketLineQuantity, useBasketLines } from '../../stores/basketStore.js';

export function BasketScreen({ navigation }) {
  const lines = useBasketLines();
  const priceQuery = useBasketPriceQuery({ lines });
  const requireSignIn = useRequireSignIn();
  if (lines.length === 0) {
    return (
      <Screen title="Basket" isTab>
        <EmptyState icon="basket-outline" title="Your basket is empty" />
      </Screen>
    );
  }
  return (
    <Screen
      title="Basket"
      isTab
      sidebar={
        <Card title="Summary">
          <QueryState query={priceQuery}>{({ totals }) => <Totals totals={totals} />}</QueryState>
        </Card>
      }
      footer={
        <Button
          label="Checkout"
          requiresConnection
          onPress={() => requireSignIn(() => navigation.navigate('Checkout'))}
        />
      }
    >
      {lines.map((line) => (
        <Card key={getLineKey(line)}>
          <LineItem line={line} />
          <Row>
            <QuantityStepper value={line.qty} onChange={(qty) => setBasketLineQuantity(line, qty)} />
          </Row>
        </Card>
      ))}
    </Screen>
  );
}
