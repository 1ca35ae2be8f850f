import { calculateSpecification, formatDimensions } from '@hobandhatch/domain/options/specification.js';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { RunningCost } from './RunningCost.js';

function listFacts({ dutyHoursPerDay, weightKg }, { dimensionsMm, powerKw, gasKw }) {
  const usage = dutyHoursPerDay ? `, about ${dutyHoursPerDay} h a day` : '';
  return [
    { icon: 'resize-outline', label: 'Dimensions', value: formatDimensions(dimensionsMm) },
    { icon: 'flash-outline', label: 'Electrical load', value: powerKw && `${powerKw} kW${usage}` },
    { icon: 'flame-outline', label: 'Gas input', value: gasKw && `${gasKw} kW${powerKw ? '' : usage}` },
    { icon: 'barbell-outline', label: 'Weight', value: weightKg && `${weightKg} kg` },
  ].filter((fact) => fact.value);
}

/** The figures of the product as it is configured now. */
export function SpecificationCard({ editor: { product, item } }) {
  const specification = calculateSpecification(product, item.selections);
  return (
    <Card title="Size and energy">
      {listFacts(product, specification).map(({ icon, label, value }) => (
        <Row key={label}>
          <IconDisc name={icon} size={38} />
          <Stack gap="xxs" isFlexible>
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="bodyStrong">{value}</Text>
          </Stack>
        </Row>
      ))}
      <RunningCost {...specification} dutyHoursPerDay={product.dutyHoursPerDay} />
    </Card>
  );
}
