import { formatAddress, getAddressLines } from '@hobandhatch/domain/accounts/addresses.js';
import { useAddressesQuery, useRemoveAddressMutation, useSaveAddressMutation } from '../../api/addresses.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconDisc } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Pill } from '../../components/Pill.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { showError, showPrompt } from '../../stores/feedbackStore.js';

function AddressCard({ address, onEdit }) {
  const [firstLine, ...otherLines] = getAddressLines(address);
  const isOnline = useIsOnline();
  const saveMutation = useSaveAddressMutation();
  const removeMutation = useRemoveAddressMutation();
  const onError = (error) => showError("Couldn't change this address", error);
  const confirmRemoval = async () => {
    const isConfirmed = await showPrompt({
      icon: 'trash-outline',
      tone: 'danger',
      title: 'Remove this address?',
      message: `${formatAddress(address)}. Orders that you have already placed keep it.`,
      confirmLabel: 'Remove address',
      cancelLabel: 'Keep it',
    });
    if (isConfirmed) removeMutation.mutate(address.id, { onError });
  };

  return (
    <Card role="group" aria-label={address.line1}>
      <Row>
        <IconDisc name="location-outline" />
        <Stack gap="xxs" isFlexible>
          <Text variant="subheading">{firstLine}</Text>
          <Text>{otherLines.join(', ')}</Text>
          <Text variant="caption" color="secondary">{`${address.contactName} · ${address.phone}`}</Text>
        </Stack>
      </Row>
      <Row gap="xs">
        <Row isFlexible>
          {address.isDefault ? (
            <Pill label="Default" tone="success" icon="checkmark" />
          ) : (
            <Button
              label="Make default"
              variant="tinted"
              isCompact
              requiresConnection
              isBusy={saveMutation.isPending}
              onPress={() => saveMutation.mutate({ ...address, isDefault: true }, { onError })}
            />
          )}
        </Row>
        <IconButton isPlain icon="create-outline" label="Edit" color="primary" onPress={onEdit} />
        <IconButton
          isPlain
          icon="trash-outline"
          label="Remove"
          color="danger"
          isDisabled={!isOnline}
          onPress={confirmRemoval}
        />
      </Row>
    </Card>
  );
}

export function AddressesScreen({ navigation }) {
  const query = useAddressesQuery();
  return (
    <Screen
      title="Addresses"
      footer={
        <Button
          label="Add an address"
          icon="add"
          requiresConnection
          onPress={() => navigation.navigate('AddressForm')}
        />
      }
    >
      <QueryState query={query}>
        {(addresses) =>
          addresses.length === 0 ? (
            <EmptyState
              icon="location-outline"
              title="No addresses yet"
              message="Add your kitchen's address and it will be ready at checkout."
            />
          ) : (
            addresses.map((address) => (
              <AddressCard
                key={address.id}
                address={address}
                onEdit={() => navigation.navigate('AddressForm', { addressId: address.id })}
              />
            ))
          )
        }
      </QueryState>
    </Screen>
  );
}
