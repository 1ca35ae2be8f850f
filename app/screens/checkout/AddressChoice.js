import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { RadioRow } from '../../components/RadioRow.js';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';
import { updateCheckoutChoice } from '../../stores/checkoutStore.js';
import { ChoiceSummary } from './ChoiceSummary.js';

const FIELDS = {
  deliveryAddress: { idField: 'addressId', caption: 'Deliver to', title: 'Delivery address' },
  billingAddress: { idField: 'billingAddressId', caption: 'Invoice to', title: 'Billing address' },
};

/** Shows and changes `field` of `fulfilment`: its deliveryAddress or billingAddress. */
export function AddressChoice({ fulfilment, field, onAddAddress }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { idField, caption, title } = FIELDS[field];
  const addresses = fulfilment.addressesQuery.data;
  const address = fulfilment[field];

  const chooseAddress = ({ id }) => {
    updateCheckoutChoice({ [idField]: id });
    setIsSheetOpen(false);
  };
  const addAddress = () => {
    setIsSheetOpen(false);
    onAddAddress(idField);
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
              onPress={() => chooseAddress(option)}
            />
          ))}
        </Stack>
        {addButton}
      </Sheet>
    </>
  );
}
