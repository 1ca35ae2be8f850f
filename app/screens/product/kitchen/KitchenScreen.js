import { getSiteName } from '@hobandhatch/domain/accounts/addresses.js';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useAddressesQuery, useUpdateAddressMutation } from '../../../api/addresses.js';
import { Button } from '../../../components/Button.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { QueryScreen } from '../../../components/QueryState.js';
import { Screen } from '../../../components/Screen.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';
import { convertToAddress, convertToFormValues } from '../../account/sites/addressFormValues.js';
import { KitchenFields } from '../../account/sites/KitchenFields.js';

const TITLE = 'Your kitchen';

function KitchenForm({ site }) {
  const navigation = useNavigation();
  const mutation = useUpdateAddressMutation();
  const { control, handleSubmit, formState } = useForm({
    values: convertToFormValues(site),
    resetOptions: { keepDirtyValues: true },
  });
  const leaveScreen = useDiscardGuard(Object.keys(formState.dirtyFields).length > 0);
  const submitForm = handleSubmit((values) =>
    mutation.mutate(
      { ...convertToAddress(values), id: site.id, version: site.version },
      { onSuccess: () => leaveScreen(navigation.goBack) },
    ),
  );
  const footer = (
    <>
      <ErrorNotice error={mutation.error} />
      <Button label="Save kitchen" isBusy={mutation.isPending} requiresConnection onPress={submitForm} />
    </>
  );
  return (
    <Screen title={getSiteName(site)} footer={footer}>
      <KitchenFields control={control} />
    </Screen>
  );
}

/** Edits only the gas, electrical supply and doorway of the site `addressId`. */
export function KitchenScreen({ navigation, route }) {
  const renderSite = (site) =>
    site ? (
      <KitchenForm site={site} />
    ) : (
      <Screen title={TITLE}>
        <EmptyState
          icon="home-outline"
          title="We can’t find that site"
          message="It may have been removed on another device."
          action={{ label: 'See your addresses', onPress: () => navigation.replace('Addresses') }}
        />
      </Screen>
    );
  return (
    <QueryScreen title={TITLE} query={useAddressesQuery()}>
      {(sites) => renderSite(sites.find(({ id }) => id === route.params?.addressId))}
    </QueryScreen>
  );
}
