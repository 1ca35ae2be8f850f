import { Card } from '../../components/Card.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Totals } from '../../components/Totals.js';
import { createStyles } from '../../theme/theme.js';
import { CheckoutSiteWarnings } from './CheckoutSiteWarnings.js';
import { ItemsPreview } from './ItemsCard.js';
import { LineChanges } from './LineChanges.js';
import { UnresolvedOrders } from './UnresolvedOrders.js';

/** A total that could not be refreshed is not shown. */
function Summary({ priceQuery: { isSuccess, data } }) {
  return (
    <Card title="Summary">
      {isSuccess ? (
        <Totals totals={data.totals} deliveryLabel={data.delivery ? 'Delivery' : 'Collection'} />
      ) : (
        <Text color="secondary">Your total will show here before you order.</Text>
      )}
    </Card>
  );
}

/** The items, warnings and total of a `usePricedCheckout` result. `isLocked` ignores touches while it is sent. */
export function CheckoutLayout({ title, checkout, footer, isLocked, children }) {
  const styles = useStyles();
  const { lines, unresolvedOrders } = checkout.source;
  return (
    <Screen title={title} sidebar={<Summary priceQuery={checkout.priceQuery} />} footer={footer}>
      <Stack style={isLocked && styles.locked}>
        <ItemsPreview lines={lines} />
        <UnresolvedOrders orders={unresolvedOrders} />
        <LineChanges checkout={checkout} />
        <CheckoutSiteWarnings checkout={checkout} />
        {children}
      </Stack>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ locked: { pointerEvents: 'box-only' } }));
