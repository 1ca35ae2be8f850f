import {
  calculateBaseUnitPrice,
  listSelectionLines,
} from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { formatPence, formatPenceDelta } from '@hobandhatch/domain/platform/money.js';
import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Text } from './Text.js';

/** One caption line of a `name` and its `value`, with an optional `sku`, and `amount` at the right. */
export function CaptionRow({ name, value, sku, amount }) {
  const styles = useStyles();
  const text = (
    <Text variant="caption" color="secondary">
      {value ? `${name}: ` : name}
      {Boolean(value) && <Text variant="captionStrong">{value}</Text>}
      {Boolean(sku) && ` (${sku})`}
    </Text>
  );
  if (!amount) return text;
  return (
    <View style={styles.row}>
      {text}
      <Text variant="caption" color="secondary" style={styles.amount}>
        {amount}
      </Text>
    </View>
  );
}

/** Lists labelled selections, one line per choice. With `unitExVatPence`, the lines have prices that add up to it. */
export function SelectionList({ selections, unitExVatPence }) {
  if (selections.length === 0) return null;
  const basePence = calculateBaseUnitPrice({ unitExVatPence, selections });
  return (
    <View>
      {basePence > 0 && <CaptionRow name="Base price, ex VAT" amount={formatPence(basePence)} />}
      {listSelectionLines(selections).map(({ key, optionName, label, priceDeltaPence, productSku }) => (
        <CaptionRow
          key={key}
          name={optionName}
          value={label}
          sku={productSku}
          amount={basePence !== null && priceDeltaPence !== 0 && formatPenceDelta(priceDeltaPence)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  amount: { flexShrink: 0 },
}));
