import { Card } from '../../components/Card.js';
import { Checkbox } from '../../components/Checkbox.js';
import { LineItem } from '../../components/LineItem.js';
import { Notice } from '../../components/Notice.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Row, Stack } from '../../components/Stack.js';

function ChangeNotice({ item: { change, isReplaced, chooseOptions } }) {
  if (isReplaced) return <Notice tone="success" message="In your basket with your new choices." />;
  if (change.kind === 'price') return <Notice message={change.message} />;
  const label = change.kind === 'selection' ? 'Choose again' : 'View product';
  return <Notice tone="warning" message={change.message} actions={[{ label, onPress: chooseOptions }]} />;
}

/** `item` comes from `useReorder`. */
export function ReorderItemCard({ item }) {
  const { line, change, isAvailable, updateItem } = item;
  return (
    <Card role="group" aria-label={line.title}>
      <LineItem line={line} />
      {change && <ChangeNotice item={item} />}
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
