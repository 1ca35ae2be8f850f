import { siteRules } from '@hobandhatch/domain/accounts/addresses.js';
import { addressRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import {
  useAddAddressMutation,
  useAddressesQuery,
  useUpdateAddressMutation,
} from '../../../api/addresses.js';
import { Card } from '../../../components/Card.js';
import { FieldList } from '../../../components/FieldList.js';
import { QueryScreen } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { chooseCheckoutAddress } from '../../../stores/checkoutStore.js';
import { useUser } from '../../../stores/sessionStore.js';
import { SendFooter } from '../../customerRequests/SendFooter.js';
import { convertToAddress, convertToFormValues } from './addressFormValues.js';
import { KitchenFields } from './KitchenFields.js';
import { SitePaymentFields } from './SitePaymentFields.js';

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

const SITE_FIELDS = [
  { name: 'name', label: 'Site name (optional)', hint: 'Such as Leeds café or Head office.' },
  {
    name: 'instructions',
    label: 'Delivery instructions (optional)',
    hint: 'Access, parking or times to avoid.',
    multiline: true,
    enterKeyHint: 'enter',
  },
].map((field) => ({ rule: siteRules[field.name], autoCapitalize: 'sentences', ...field }));

function AddressForm({ title, addresses, params: { addressId, postcode, sourceId, idField } }) {
  const navigation = useNavigation();
  const contactName = useUser()?.name;
  const address = addresses.find(({ id }) => id === addressId);
  const addMutation = useAddAddressMutation();
  const updateMutation = useUpdateAddressMutation();
  const mutation = address ? updateMutation : addMutation;
  // A change from another device reaches the fields that have not been edited here.
  const form = useForm({
    defaultValues: convertToFormValues(address ?? { contactName, postcode }),
    values: address && convertToFormValues(address),
    resetOptions: { keepDirtyValues: true },
  });
  const leaveScreen = useDiscardGuard(Object.keys(form.formState.dirtyFields).length > 0);
  const finishForm = ({ id }) => {
    if (sourceId) chooseCheckoutAddress(sourceId, idField, id);
    leaveScreen(navigation.goBack);
  };
  const submitForm = form.handleSubmit((values) =>
    mutation.mutate(
      { ...convertToAddress(values), id: address?.id, version: address?.version },
      { onSuccess: finishForm },
    ),
  );
  return (
    <Screen
      title={title}
      footer={
        <SendFooter label="Save address" mutation={mutation} listName="Addresses" onSend={submitForm} />
      }
    >
      <Card>
        <FieldList form={form} fields={ADDRESS_FIELDS} />
      </Card>
      <Card title="The site">
        <FieldList form={form} fields={SITE_FIELDS} />
      </Card>
      <KitchenFields control={form.control} />
      <SitePaymentFields
        control={form.control}
        otherAddresses={addresses.filter((other) => other !== address)}
        isCardRemoved={address?.isCardRemoved}
      />
    </Screen>
  );
}

/**
 * Edits `addressId`, or adds an address at the optional `postcode`.
 * With `sourceId`, the saved address becomes `idField` of that checkout's choice.
 */
export function AddressFormScreen({ route: { params = {} } }) {
  const title = params.addressId ? 'Edit address' : 'New address';
  return (
    <QueryScreen title={title} query={useAddressesQuery()}>
      {(addresses) => <AddressForm title={title} addresses={addresses} params={params} />}
    </QueryScreen>
  );
}
