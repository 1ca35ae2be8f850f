import { listChoices } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { calculateYearlyCostPence, formatYearlyCost } from '@hobandhatch/domain/catalogue/runningCost.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Card } from '../../../components/Card.js';
import { InlineAction } from '../../../components/InlineAction.js';
import { Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useRequireSignIn } from '../../../hooks/useRequireSignIn.js';
import { useUser } from '../../../stores/sessionStore.js';

function explainMissingCost({ powerKw, gasKw, dutyHoursPerDay, hasElectricChoices }) {
  if (powerKw && dutyHoursPerDay) return 'Tell us what you pay for electricity and we’ll work it out.';
  if (hasElectricChoices && dutyHoursPerDay) return 'It depends on the electric options that you choose.';
  if (gasKw && !powerKw) return 'This runs on gas, and we only estimate electricity.';
  return 'There are no electricity figures for this product, so we can’t estimate it.';
}

function CostEstimate({ usage, kwhPricePence }) {
  const costPence = calculateYearlyCostPence(usage, kwhPricePence);
  if (costPence === null) return <Text color="secondary">{explainMissingCost(usage)}</Text>;
  return (
    <>
      <Text variant="title" color="primary">
        {formatYearlyCost(costPence)}
        <Text color="secondary"> per year</Text>
      </Text>
      <Text variant="caption" color="secondary">
        {`${usage.powerKw} kW × ${usage.dutyHoursPerDay} h a day × 365 days at ${kwhPricePence}p per kWh.`}
        {usage.gasKw > 0 && ' Gas is not included.'}
      </Text>
    </>
  );
}

/** `usage` is `{ powerKw, gasKw, dutyHoursPerDay, hasElectricChoices }`. */
const CostCard = memo((usage) => {
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const kwhPricePence = useUser()?.kwhPricePence;
  return (
    <Card title="Estimated running cost">
      <Stack gap="xxs">
        <CostEstimate usage={usage} kwhPricePence={kwhPricePence} />
        <InlineAction
          role="link"
          icon="create-outline"
          label={kwhPricePence ? 'Change your kWh price' : 'Set your kWh price'}
          onPress={() => requireSignIn(() => navigation.navigate('KwhPrice'))}
        />
      </Stack>
    </Card>
  );
});

/** The yearly cost of the item of `purchase`, and nothing for an item that uses no power. */
export function RunningCost({ purchase: { product, item, line } }) {
  const { powerType, dutyHoursPerDay } = item.variant ?? product;
  const { powerKw, gasKw, electricalSupply } = line.specification;
  const hasElectricChoices =
    listChoices(product).some(({ choice }) => choice.powerKwDelta > 0) ||
    (!item.variant && product.variants.some((variant) => variant.powerKw > 0));
  const usesPower =
    powerKw || gasKw || electricalSupply || hasElectricChoices || (powerType && powerType !== 'none');
  if (!usesPower) return null;
  return (
    <CostCard
      powerKw={powerKw}
      gasKw={gasKw}
      dutyHoursPerDay={dutyHoursPerDay}
      hasElectricChoices={hasElectricChoices}
    />
  );
}
