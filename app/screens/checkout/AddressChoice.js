import { formatAddress } from '@hobandhatch/domain/addresses.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { RadioRow } from '../../components/RadioRow.js';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { updateCheckoutChoice } from '../../stores/checkoutStore.js';
import { ChoiceSummary } from './ChoiceSummary.js';

const FIELD_TEXT = {
  deliveryAddress: { caption: 'Deliver to', title: 'Delivery address' },
  billingAddress: { caption: 'Invoice to', title: 'Billing address' },
};

/** Shows and changes `field` of `fulfilment`: its deliveryAddress or billingAddress. */
export function AddressChoice({ fulfilment, field }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { caption, title } = FIELD_TEXT[field];
  const addresses = fulfilment.addressesQuery.data;
  const address = fulfilment[field];

  const chooseAddress = (addressChoice) => {
    updateCheckoutChoice({ [field]: addressChoice });
    setIsSheetOpen(false);
  };
  const addAddress = () => {
    chooseAddress({ id: address?.id, knownIds: addresses.map(({ id }) => id) });
    navigation.navigate('AddressForm');
  };
  const addButton = (
    <Button label={`Add a ${title.toLowerCase()}`} icon="add" variant="tinted" onPress={addAddress} />
  );
  if (!address) return addButton;

  const isSameAsDelivery = field === 'billingAddress' && address === fulfilment.deliveryAddress;
  return (
    <>
      <ChoiceSummary
        caption={caption}
        title={!isSameAsDelivery && address.contactName}
        description={isSameAsDelivery ? 'Same as delivery' : formatAddress(address)}
        changeLabel={`Change ${title.toLowerCase()}`}
        onChange={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={title} onClose={() => setIsSheetOpen(false)}>
        <Stack role="radiogroup" aria-label={title} gap="sm">
          {addresses.map((option) => (
            <RadioRow
              key={option.id}
              label={formatAddress(option)}
              description={`${option.contactName}, ${option.phone}`}
              isSelected={option === address}
              onPress={() => chooseAddress({ id: option.id })}
            />
          ))}
        </Stack>
        {addButton}
      </Sheet>
    </>
  );
}
