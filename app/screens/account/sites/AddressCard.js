import { formatAddress, getAddressLines } from '@hobandhatch/domain/accounts/addresses.js';
import { useRemoveAddressMutation, useUpdateAddressMutation } from '../../../api/addresses.js';
import { Button } from '../../../components/Button.js';
import { Card } from '../../../components/Card.js';
import { IconDisc } from '../../../components/Icon.js';
import { IconButton } from '../../../components/IconButton.js';
import { Pill } from '../../../components/Pill.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { showError, showPrompt } from '../../../stores/feedbackStore.js';
import { SiteFacts } from './SiteFacts.js';

/** `card` and `billingAddress` are those that the site names, if any. */
export function AddressCard({ address, card, billingAddress, onEdit }) {
  const [firstLine, ...otherLines] = [address.name, ...getAddressLines(address)].filter(Boolean);
  const isOnline = useIsOnline();
  const saveMutation = useUpdateAddressMutation();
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
    <Card role="group" aria-label={firstLine}>
      <Row>
        <IconDisc name="location-outline" />
        <Stack gap="xxs" isFlexible>
          <Text variant="subheading">{firstLine}</Text>
          <Text>{otherLines.join(', ')}</Text>
          <Text variant="caption" color="secondary">{`${address.contactName} · ${address.phone}`}</Text>
        </Stack>
      </Row>
      <SiteFacts address={address} card={card} billingAddress={billingAddress} />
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
              onPress={() =>
                saveMutation.mutate({ ...address, cardId: undefined, isDefault: true }, { onError })
              }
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
