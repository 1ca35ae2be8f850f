import { setLineQuantity } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { Fragment } from 'react';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { LineItem } from '../../components/LineItem.js';
import { FieldError } from '../../components/LiveText.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Divider, Row, Stack } from '../../components/Stack.js';
import { useEditQuoteLine } from '../../hooks/useRequestQuote.js';

function RequestedItem({ line, change, onChange, onRemove }) {
  const editQuoteLine = useEditQuoteLine();
  return (
    <Stack gap="sm" role="group" aria-label={line.title}>
      <LineItem line={{ ...line, unitExVatPence: null }} price={null} />
      <FieldError message={change?.message} />
      <Row gap="xxs" isSpread isWrapping>
        <QuantityStepper value={line.qty} onChange={(qty) => onChange(setLineQuantity(line, qty))} />
        <Row gap="xxs">
          {(line.selections.length > 0 || change?.kind === 'selection') && (
            <IconButton
              isPlain
              icon="create-outline"
              label={`Edit options of ${line.title}`}
              color="primary"
              onPress={() => editQuoteLine(line, onChange)}
            />
          )}
          {onRemove && (
            <IconButton
              isPlain
              icon="trash-outline"
              label={`Remove ${line.title}`}
              color="secondary"
              onPress={onRemove}
            />
          )}
        </Row>
      </Row>
    </Stack>
  );
}

/** The editable `lines` of a quote request. `changes` are the server's reasons for refusing some of them. */
export function RequestedItems({ lines, changes = [], onChange }) {
  return (
    <Card title="Items">
      {lines.map((line, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <RequestedItem
            line={line}
            change={changes.find(({ lineIndex }) => lineIndex === index)}
            onChange={(newLine) => onChange(lines.map((other) => (other === line ? newLine : other)))}
            onRemove={lines.length > 1 ? () => onChange(lines.filter((other) => other !== line)) : undefined}
          />
        </Fragment>
      ))}
    </Card>
  );
}
