import { countItems } from '@hobandhatch/domain/sales/basketEdits.js';
import { Card } from '../../components/Card.js';
import { LineItemList } from '../../components/LineItem.js';
import { Screen } from '../../components/Screen.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';

export function ItemsCard({ lines }) {
  const itemCount = countItems(lines);
  const countText = <Text color="secondary">{itemCount === 1 ? '1 item' : `${itemCount} items`}</Text>;
  return (
    <Card title="Your order" action={countText}>
      <LineItemList lines={lines} />
    </Card>
  );
}

/** The checkout's sections beside its `summary` and `lines`. `isLocked` ignores touches while a payment is sent. */
export function CheckoutLayout({ title, lines, summary, footer, isLocked, children }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  const items = <ItemsCard lines={lines} />;
  const sidebar = (
    <>
      {!isTablet && items}
      <Card title="Summary">{summary}</Card>
      {isTablet && footer}
      {isTablet && items}
    </>
  );
  return (
    <Screen title={title} sidebar={sidebar} footer={!isTablet && footer}>
      <Stack style={isLocked && styles.locked}>{children}</Stack>
    </Screen>
  );
}

const useStyles = createStyles(() => ({ locked: { pointerEvents: 'box-only' } }));
