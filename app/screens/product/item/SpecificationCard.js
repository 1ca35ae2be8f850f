import { listChoices } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import {
  calculateSpecification,
  formatDimensions,
  getPendingDimensions,
} from '@hobandhatch/domain/catalogue/options/specification.js';
import { memo } from 'react';
import { Card } from '../../../components/Card.js';
import { IconDisc } from '../../../components/Icon.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { RunningCost } from './RunningCost.js';

const FactRow = memo(({ icon, label, value }) => {
  return (
    <Row accessible>
      <IconDisc name={icon} size={38} />
      <Stack gap="xxs" isFlexible>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text variant="bodyStrong">{value}</Text>
      </Stack>
    </Row>
  );
});

function listFacts({ dutyHoursPerDay, weightKg, configurable }, { dimensionsMm, powerKw, gasKw }) {
  const usage = dutyHoursPerDay ? `, about ${dutyHoursPerDay} h a day` : '';
  const weightLabel = configurable ? 'Weight before options' : 'Weight';
  return [
    { icon: 'resize-outline', label: 'Dimensions', value: formatDimensions(dimensionsMm) },
    { icon: 'flash-outline', label: 'Electrical load', value: powerKw && `${powerKw} kW${usage}` },
    { icon: 'flame-outline', label: 'Gas input', value: gasKw && `${gasKw} kW${powerKw ? '' : usage}` },
    { icon: 'barbell-outline', label: weightLabel, value: weightKg && `${weightKg} kg` },
  ].filter((fact) => fact.value);
}

/** The figures of `product` with its labelled `selections`. */
export const SpecificationCard = memo(({ product, selections }) => {
  const specification = calculateSpecification(product, selections);
  const dimensionsMm = { ...specification.dimensionsMm, ...getPendingDimensions(product, selections) };
  const facts = listFacts(product, { ...specification, dimensionsMm });
  const runningCost = (
    <RunningCost
      powerKw={specification.powerKw}
      gasKw={specification.gasKw}
      dutyHoursPerDay={product.dutyHoursPerDay}
      hasElectricChoices={listChoices(product).some(({ choice }) => choice.powerKwDelta > 0)}
    />
  );
  if (facts.length === 0) return runningCost;
  return (
    <Card title="Size and energy">
      {facts.map((fact) => (
        <FactRow key={fact.label} {...fact} />
      ))}
      {runningCost}
    </Card>
  );
});
