import { Button } from '../../../components/Button.js';
import { Price } from '../../../components/Price.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';

/** The running total beside the screen's main `action`, which is the props of a Button. */
export function PurchaseBar({ purchase: { line, saleState }, action }) {
  const styles = useStyles();
  const { unitExVatPence, qty, vatRate } = line;
  return (
    <Row gap="sm" isSpread isWrapping>
      {saleState !== 'discontinued' && unitExVatPence !== null && (
        <Stack testID="running-total" aria-live="polite" gap="xxs" style={styles.total}>
          {qty > 1 && <Text variant="captionStrong">Total for {qty}</Text>}
          <Price exVatPence={unitExVatPence * qty} vatRate={vatRate} />
        </Stack>
      )}
      <Button {...action} style={styles.action} />
    </Row>
  );
}

const useStyles = createStyles(() => ({ total: { flexGrow: 1 }, action: { flexGrow: 1, minWidth: '42%' } }));
