import { calculateYearlyCostPence, formatYearlyCost } from '@hobandhatch/domain/runningCost.js';
import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../components/Icon.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { useUser } from '../../stores/sessionStore.js';
import { createStyles } from '../../theme/theme.js';

function CostEstimate({ powerKw, gasKw, dutyHoursPerDay, kwhPricePence }) {
  const costPence = calculateYearlyCostPence({ powerKw, dutyHoursPerDay }, kwhPricePence);
  if (costPence === null) {
    return (
      <Text color="secondary">
        There are no electricity figures for this product, so we can’t estimate it.
      </Text>
    );
  }
  return (
    <>
      <Text variant="title" color="primary">
        {formatYearlyCost(costPence)}
        <Text color="secondary"> per year</Text>
      </Text>
      <Text variant="caption" color="secondary">
        {`${powerKw} kW × ${dutyHoursPerDay} h a day × 365 days at ${kwhPricePence}p per kWh.`}
        {gasKw > 0 && ' Gas is not included.'}
      </Text>
    </>
  );
}

export function RunningCost(figures) {
  const styles = useStyles();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const kwhPricePence = useUser()?.kwhPricePence;
  return (
    <Stack gap="xxs" style={styles.panel}>
      <Text variant="bodyStrong">Estimated running cost</Text>
      {kwhPricePence ? (
        <CostEstimate {...figures} kwhPricePence={kwhPricePence} />
      ) : (
        <Text color="secondary">Tell us what you pay for electricity and we’ll work it out.</Text>
      )}
      <Touchable
        role="link"
        onPress={() => requireSignIn(() => navigation.navigate('KwhPrice'))}
        style={styles.link}
      >
        <Text variant="bodyStrong" color="primary">
          {kwhPricePence ? 'Change your kWh price' : 'Set your kWh price'}
        </Text>
        <Icon name="chevron-forward" size={16} color="primary" />
      </Touchable>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  panel: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
    backgroundColor: colors.primaryFill,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
