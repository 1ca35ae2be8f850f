import { addressRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { useAddressesQuery, useSaveAddressMutation } from '../../api/addresses.js';
import { QueryScreen } from '../../components/QueryState.js';
import { useUser } from '../../stores/sessionStore.js';
import { FormScreen } from './FormScreen.js';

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
].map((field) => ({ rule: addressRules[field.name], autoCapitalize: 'words', ...field }));

export function AddressFormScreen({ route }) {
  const addressId = route.params?.addressId;
  const title = addressId ? 'Edit address' : 'New address';
  const user = useUser();
  const mutation = useSaveAddressMutation();
  return (
    <QueryScreen title={title} query={useAddressesQuery()}>
      {(addresses) => (
        <FormScreen
          title={title}
          fields={ADDRESS_FIELDS}
          defaultValues={addresses.find(({ id }) => id === addressId) ?? { contactName: user.name }}
          mutation={mutation}
          submitButton={{ label: 'Save address' }}
        />
      )}
    </QueryScreen>
  );
}
