import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { Row } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { PriceDelta } from '../options/PriceDelta.js';

/** With the selections' prices, this adds up to the unit price. */
export function BasePriceRow({ product: { priceExVatPence } }) {
  if (!priceExVatPence) return null;
  return (
    <Row isSpread>
      <Text color="secondary">Base price, ex VAT</Text>
      <Text variant="bodyStrong" color="secondary">
        {formatPence(priceExVatPence)}
      </Text>
    </Row>
  );
}

const SelectionRow = memoizeByValue(({ product, selection, isNamed }) => {
  return (
    <Row isSpread>
      <Text variant="bodyStrong">
        {isNamed && <Text color="secondary">{selection.optionName}: </Text>}
        {selection.label}
      </Text>
      <PriceDelta product={product} deltaPence={selection.priceDeltaPence} isMuted />
    </Row>
  );
});

/** Lists labelled `selections` with their prices. `isNamed` adds the name of each one's option. */
export function SelectionRows({ selections, ...rowProps }) {
  return selections.map((selection) => (
    <SelectionRow key={`${selection.optionId}:${selection.choiceId}`} {...rowProps} selection={selection} />
  ));
}
