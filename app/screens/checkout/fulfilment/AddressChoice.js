import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { chooseCheckoutAddress } from '../../../stores/checkoutStore.js';
import { AddressSheet, describeAddress } from './AddressSheet.js';
import { ChoiceSummary } from './ChoiceSummary.js';

const FIELDS = {
  deliveryAddress: { idField: 'addressId', caption: 'Deliver to', title: 'Delivery address' },
  billingAddress: { idField: 'billingAddressId', caption: 'Invoice to', title: 'Billing address' },
};

function summarizeAddress({ deliveryAddress, billingAddress }, field) {
  if (field === 'deliveryAddress')
    return { ...describeAddress(deliveryAddress), note: deliveryAddress.instructions };
  return billingAddress === deliveryAddress
    ? { description: 'Same as delivery' }
    : describeAddress(billingAddress);
}

/** Shows and changes `field` of `fulfilment`: its deliveryAddress or billingAddress. */
export function AddressChoice({ sourceId, fulfilment, field }) {
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { idField, caption, title } = FIELDS[field];
  const addresses = fulfilment.addressesQuery.data;
  const address = fulfilment[field];

  const openSheet = () => setIsSheetOpen(true);
  const addAddress = () => {
    setIsSheetOpen(false);
    const postcode = field === 'deliveryAddress' && fulfilment.quote?.postcode;
    navigation.navigate('AddressForm', { sourceId, idField, ...(postcode && { postcode }) });
  };
  const addButton = (
    <Button label={`Add a ${title.toLowerCase()}`} icon="add" variant="tinted" onPress={addAddress} />
  );
  return (
    <>
      {address ? (
        <ChoiceSummary
          caption={caption}
          {...summarizeAddress(fulfilment, field)}
          changeLabel={`Change ${title.toLowerCase()}`}
          onChange={openSheet}
        />
      ) : (
        addButton
      )}
      {!address && addresses.length > 0 && (
        <Button label="Use a saved address" variant="text" isCompact onPress={openSheet} />
      )}
      <AddressSheet
        isOpen={isSheetOpen}
        title={title}
        addresses={addresses}
        selectedId={address?.id}
        onSelect={(addressId) =>
          addressId !== address?.id && chooseCheckoutAddress(sourceId, idField, addressId)
        }
        onClose={() => setIsSheetOpen(false)}
      >
        {addButton}
      </AddressSheet>
    </>
  );
}
