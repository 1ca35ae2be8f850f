import { addressRules } from '@hobandhatch/domain/fieldRules.js';
import { useForm } from 'react-hook-form';
import { useCreateAddressMutation } from '../../api/addresses.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { useUser } from '../../stores/sessionStore.js';

const ADDRESS_FIELDS = [
  { name: 'contactName', label: 'Contact name', autoComplete: 'name' },
  {
    name: 'phone',
    label: 'Phone',
    hint: 'For the driver to call ahead.',
    autoComplete: 'tel',
    inputMode: 'tel',
  },
  { name: 'line1', label: 'Address line 1', autoComplete: 'address-line1' },
  { name: 'line2', label: 'Address line 2 (optional)', autoComplete: 'address-line2' },
  { name: 'town', label: 'Town or city', textContentType: 'addressCity' },
  { name: 'postcode', label: 'Postcode', autoComplete: 'postal-code', autoCapitalize: 'characters' },
];

export function AddressFormScreen({ navigation }) {
  const defaultValues = {
    contactName: useUser().name,
    phone: '',
    line1: '',
    line2: '',
    town: '',
    postcode: '',
  };
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const mutation = useCreateAddressMutation();
  const submitForm = handleSubmit((address) =>
    mutation.mutate(address, { onSuccess: () => leaveScreen(navigation.goBack) }),
  );
  return (
    <Screen
      title="New address"
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button label="Save address" isBusy={mutation.isPending} requiresConnection onPress={submitForm} />
        </>
      }
    >
      <Card>
        {ADDRESS_FIELDS.map((field) => (
          <FormField
            key={field.name}
            control={control}
            rule={addressRules[field.name]}
            autoCapitalize="words"
            {...field}
          />
        ))}
      </Card>
    </Screen>
  );
}
