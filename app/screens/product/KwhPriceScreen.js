import { validateKwhPrice } from '@hobandhatch/domain/accounts/accountSettings.js';
import { calculateYearlyCostPence, formatYearlyCost } from '@hobandhatch/domain/catalogue/runningCost.js';
import { useForm, useWatch } from 'react-hook-form';
import { useUpdateProfileMutation } from '../../api/account.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { IconDisc } from '../../components/Icon.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { showToast } from '../../stores/feedbackStore.js';
import { useUser } from '../../stores/sessionStore.js';
import { parseDecimal } from './options/parseDecimal.js';

const EXAMPLE_USAGE = { powerKw: 1, dutyHoursPerDay: 8 };

function CostExample({ control }) {
  const kwhPricePence = parseDecimal(useWatch({ control, name: 'price' }));
  if (validateKwhPrice(kwhPricePence)) return null;
  const { powerKw, dutyHoursPerDay } = EXAMPLE_USAGE;
  const cost = formatYearlyCost(calculateYearlyCostPence(EXAMPLE_USAGE, kwhPricePence));
  return (
    <Notice
      icon="calculator-outline"
      message={`At this price, ${powerKw} kW for ${dutyHoursPerDay} hours a day costs ${cost} a year.`}
    />
  );
}

export function KwhPriceScreen({ navigation }) {
  const savedPricePence = useUser().kwhPricePence;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { price: String(savedPricePence ?? '') },
  });
  const mutation = useUpdateProfileMutation();
  const leaveScreen = useDiscardGuard(formState.isDirty);

  const savePrice = (kwhPricePence) => {
    const closeScreen = () => {
      showToast(kwhPricePence ? 'kWh price saved' : 'kWh price removed');
      leaveScreen(() => navigation.goBack());
    };
    mutation.mutate({ kwhPricePence }, { onSuccess: closeScreen });
  };
  const submitForm = handleSubmit(({ price }) => savePrice(parseDecimal(price)));

  return (
    <Screen
      title="kWh price"
      footer={
        <Button label="Save price" isBusy={mutation.isPending} requiresConnection onPress={submitForm} />
      }
    >
      <Card>
        <Row gap="lg">
          <IconDisc name="flash-outline" size={56} />
          <Stack gap="xxs" isFlexible>
            <Heading>What do you pay for electricity?</Heading>
            <Text color="secondary">We use it to estimate what each appliance costs to run.</Text>
          </Stack>
        </Row>
      </Card>
      <Card>
        <FormField
          control={control}
          name="price"
          rule={(text) => validateKwhPrice(parseDecimal(text))}
          label="Pence per kWh"
          hint="The unit rate on your electricity bill, such as 24.5."
          inputMode="decimal"
          maxLength={8}
          onSubmitEditing={submitForm}
        />
        <CostExample control={control} />
        <ErrorNotice error={mutation.error} />
      </Card>
      {Boolean(savedPricePence) && (
        <Button
          label="Remove my price"
          variant="text"
          isDisabled={mutation.isPending}
          requiresConnection
          onPress={() => savePrice(null)}
        />
      )}
    </Screen>
  );
}
