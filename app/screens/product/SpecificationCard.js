import { listChoices } from '@hobandhatch/domain/options/selections.js';
import {
  calculateSpecification,
  formatDimensions,
  getPendingDimensions,
} from '@hobandhatch/domain/options/specification.js';
import { memo } from 'react';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { RunningCost } from './RunningCost.js';

const FactRow = memo(({ icon, label, value }) => {
  if (!value) return null;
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

/** The figures of `product` with its labelled `selections`. */
export const SpecificationCard = memo(({ product, selections }) => {
  const { dutyHoursPerDay, weightKg, configurable } = product;
  const { dimensionsMm, powerKw, gasKw } = calculateSpecification(product, selections);
  const dimensions = formatDimensions({ ...dimensionsMm, ...getPendingDimensions(product, selections) });
  const usage = dutyHoursPerDay ? `, about ${dutyHoursPerDay} h a day` : '';
  return (
    <Card title="Size and energy">
      <FactRow icon="resize-outline" label="Dimensions" value={dimensions} />
      <FactRow icon="flash-outline" label="Electrical load" value={powerKw && `${powerKw} kW${usage}`} />
      <FactRow icon="flame-outline" label="Gas input" value={gasKw && `${gasKw} kW${powerKw ? '' : usage}`} />
      <FactRow
        icon="barbell-outline"
        label={configurable ? 'Weight before options' : 'Weight'}
        value={weightKg && `${weightKg} kg`}
      />
      <RunningCost
        powerKw={powerKw}
        gasKw={gasKw}
        dutyHoursPerDay={dutyHoursPerDay}
        hasElectricChoices={listChoices(product).some(({ choice }) => choice.powerKwDelta > 0)}
      />
    </Card>
  );
});
