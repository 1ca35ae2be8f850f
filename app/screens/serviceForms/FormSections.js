import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import {
  calculateReturnableQty,
  SERVICE_FORM_KIND_LABELS,
  serviceFormRules,
} from '@hobandhatch/domain/sales/serviceForms.js';
import { useController, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { Icon } from '../../components/Icon.js';
import { ProductImage } from '../../components/ProductImage.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { RadioGroupField } from '../../components/RadioGroupField.js';
import { SelectionList } from '../../components/SelectionList.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { FORM_KINDS } from '../customerRequests/serviceFormKinds.js';

const THUMBNAIL_SIZE = { width: 48, height: 48 };

export function KindSection({ control, order, formWindows, onSelect }) {
  const choices = formWindows.map(({ kind, isOpen, message }) => ({
    value: kind,
    label: SERVICE_FORM_KIND_LABELS[kind],
    description: message,
    isDisabled: !isOpen,
    leading: <Icon name={FORM_KINDS[kind].icon} size={24} color={isOpen ? 'primary' : 'secondary'} />,
  }));
  return (
    <Card title="How can we help?">
      <Text color="secondary">{`Order ${order.number}`}</Text>
      <RadioGroupField
        control={control}
        name="kind"
        label="Kind of form"
        choices={choices}
        requiredMessage="Choose what you need."
        onSelect={onSelect}
      />
    </Card>
  );
}

function ReturnedQuantity({ line, sentForms }) {
  const returnedQty = line.qty - calculateReturnableQty(line, sentForms);
  if (returnedQty === 0) return null;
  const quantityText = line.qty === 1 ? 'this' : `${returnedQty} of the ${line.qty}`;
  return <Text variant="caption" color="warning">{`You have already asked to return ${quantityText}.`}</Text>;
}

export function ItemSection({ control, order, sentForms }) {
  const lineId = useWatch({ control, name: 'lineId' });
  const { field: quantityField } = useController({ control, name: 'qty' });
  const lines = listRemainingLines(order.lines);
  const orderedQty = lines.find((line) => line.lineId === lineId)?.qty;
  const isAmbiguous = ({ productId }) => lines.filter((line) => line.productId === productId).length > 1;
  const choices = lines.map((line) => ({
    value: line.lineId,
    label: line.title,
    description: line.sku,
    leading: <ProductImage url={line.imageUrl} style={THUMBNAIL_SIZE} />,
    children: (
      <>
        {isAmbiguous(line) && <SelectionList selections={line.selections} />}
        <ReturnedQuantity line={line} sentForms={sentForms} />
      </>
    ),
  }));
  return (
    <Card title="Which item?">
      <RadioGroupField
        control={control}
        name="lineId"
        label="Item"
        choices={choices}
        requiredMessage="Choose an item."
        onSelect={() => quantityField.onChange(1)}
      />
      {orderedQty > 1 && (
        <Row isSpread isWrapping>
          <Text variant="bodyStrong">{`How many of the ${orderedQty}?`}</Text>
          <QuantityStepper value={quantityField.value} max={orderedQty} onChange={quantityField.onChange} />
        </Row>
      )}
    </Card>
  );
}

export function ReasonSection({ control, kind }) {
  const { reasons, descriptionHint } = FORM_KINDS[kind];
  const choices = reasons.map((reason) => ({ value: reason, label: reason }));
  return (
    <Card title="What happened?">
      <RadioGroupField
        control={control}
        name="reason"
        label="Reason"
        choices={choices}
        requiredMessage={serviceFormRules.reason('')}
      />
      <FormField
        control={control}
        name="description"
        label="Description"
        hint={descriptionHint}
        rule={serviceFormRules.description}
        multiline
      />
    </Card>
  );
}
