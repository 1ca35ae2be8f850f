import { siteRules } from '@hobandhatch/domain/accounts/addresses.js';
import {
  ELECTRICAL_SUPPLY_LABELS,
  SITE_GAS_TYPE_LABELS,
} from '@hobandhatch/domain/catalogue/options/model/supplies.js';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card.js';
import { Chip } from '../../../components/Chip.js';
import { FormField } from '../../../components/FormField.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';

function SupplyField({ control, name, label, labelsByValue }) {
  const { field } = useController({ control, name });
  return (
    <Stack gap="sm">
      <Text variant="bodyStrong">{label}</Text>
      <Row role="group" aria-label={label} gap="sm" isWrapping>
        {[...Object.entries(labelsByValue), [null, 'Not sure']].map(([value, valueLabel]) => (
          <Chip
            key={valueLabel}
            label={valueLabel}
            isSelected={value === field.value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </Row>
    </Stack>
  );
}

export function KitchenFields({ control }) {
  return (
    <Card title="The kitchen">
      <Text color="secondary">Optional. We'll warn you before you buy something that won't work here.</Text>
      <SupplyField control={control} name="gasType" label="Gas" labelsByValue={SITE_GAS_TYPE_LABELS} />
      <SupplyField
        control={control}
        name="electricalSupply"
        label="Best electrical supply"
        labelsByValue={ELECTRICAL_SUPPLY_LABELS}
      />
      <FormField
        control={control}
        name="doorWidthMm"
        rule={siteRules.doorWidthMm}
        label="Narrowest doorway (mm)"
        hint="The tightest gap between the street and the kitchen."
        inputMode="numeric"
      />
    </Card>
  );
}
