import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { DetailRow } from './DetailRow.js';
import { Divider, Row, Stack } from './Stack.js';
import { Text } from './Text.js';

/** The rows of `totals`. `deliveryText` replaces the delivery amount where that is not known yet. */
export function Totals({ totals, deliveryLabel = 'Delivery', deliveryText }) {
  return (
    <Stack gap="sm">
      <DetailRow label="Subtotal ex VAT" value={formatPence(totals.subtotal)} />
      <DetailRow
        label={deliveryLabel}
        value={deliveryText ?? (totals.delivery === 0 ? 'Free' : formatPence(totals.delivery))}
      />
      <DetailRow label="VAT" value={formatPence(totals.vat)} />
      <Divider />
      <Row isSpread isWrapping>
        <Text variant="subheading">Total</Text>
        <Text testID="total" variant="title" color="primary">
          {formatPence(totals.total)}
        </Text>
      </Row>
    </Stack>
  );
}
