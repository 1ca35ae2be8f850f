import { formatWorkingDays } from '@hobandhatch/domain/catalogue/options/stockStatus.js';
import { Card } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { LineItem } from '../../components/LineItem.js';
import { Notice } from '../../components/Notice.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { describeRemovedUnits } from './lineWording.js';

function ChangeNotice({ item: { change, isReplaced, chooseOptions } }) {
  if (isReplaced) return <Notice isPlain tone="success" message="In your basket with your new choices." />;
  if (change.kind === 'price') return <Notice isPlain message={change.message} />;
  const label = change.kind === 'selection' ? 'Choose again' : 'View product';
  return (
    <Notice isPlain tone="warning" message={change.message} actions={[{ label, onPress: chooseOptions }]} />
  );
}

function AvailabilityNotice({ availability: { stockChanges, backorderDays } }) {
  if (stockChanges.length > 0) {
    return <Notice isPlain tone="warning" message={stockChanges.map(({ message }) => message).join(' ')} />;
  }
  if (!backorderDays) return null;
  return <Notice isPlain message={`On back-order, which adds ${formatWorkingDays(backorderDays)}.`} />;
}

/** `item` and `availability` come from `useReorder`. */
export function ReorderItemCard({ item, availability }) {
  const { line, change, isAvailable, updateItem } = item;
  const removalText = describeRemovedUnits(item.orderedLine);
  return (
    <Card role="group" aria-label={line.title}>
      <LineItem line={line}>
        {removalText && (
          <Text variant="caption" color="secondary">
            {removalText}
          </Text>
        )}
      </LineItem>
      {change && <ChangeNotice item={item} />}
      {availability && <AvailabilityNotice availability={availability} />}
      {isAvailable && (
        <Row>
          <Stack isFlexible>
            <Checkbox
              label="Include"
              isChecked={item.isSelected}
              onChange={(isSelected) => updateItem({ isSelected })}
            />
          </Stack>
          <QuantityStepper value={line.qty} onChange={(qty) => updateItem({ qty, isSelected: true })} />
        </Row>
      )}
    </Card>
  );
}
