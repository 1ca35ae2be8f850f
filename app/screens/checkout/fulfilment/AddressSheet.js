import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { useState } from 'react';
import { RadioRow } from '../../../components/RadioRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { SheetTextInput } from '../../../components/SheetTextInput.js';
import { Stack } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { TextField } from '../../../components/TextField.js';

const MAX_UNFILTERED_ADDRESSES = 8;

/** Returns the `{ title, description }` that identify `address`. */
export function describeAddress(address) {
  return { title: address.name ?? address.contactName, description: formatAddress(address) };
}

function AddressList({ label, addresses, selectedId, emptyLabel, onSelect }) {
  const [filterText, setFilterText] = useState('');
  const matchesFilter = (address) =>
    Object.values(describeAddress(address)).join(' ').toLowerCase().includes(filterText.trim().toLowerCase());
  const matchingAddresses = addresses.filter(matchesFilter);
  return (
    <>
      {addresses.length > MAX_UNFILTERED_ADDRESSES && (
        <TextField
          label="Find a site"
          autoCorrect={false}
          Input={SheetTextInput}
          value={filterText}
          onChangeText={setFilterText}
        />
      )}
      <Stack role="radiogroup" aria-label={label} gap="sm">
        {emptyLabel && (
          <RadioRow label={emptyLabel} isSelected={!selectedId} onPress={() => onSelect(null)} />
        )}
        {matchingAddresses.map((address) => {
          const { title, description } = describeAddress(address);
          return (
            <RadioRow
              key={address.id}
              label={title}
              description={description}
              isSelected={address.id === selectedId}
              onPress={() => onSelect(address.id)}
            />
          );
        })}
      </Stack>
      {Boolean(filterText) && matchingAddresses.length === 0 && (
        <Text color="secondary">No site matches that. Try its street or postcode.</Text>
      )}
    </>
  );
}

/** Passes the id of one of `addresses` to `onSelect`, or null for the optional row `emptyLabel`. `children` follow. */
export function AddressSheet({ isOpen, title, onSelect, onClose, children, ...listProps }) {
  const selectAddress = (addressId) => {
    onSelect(addressId);
    onClose();
  };
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <AddressList {...listProps} label={title} onSelect={selectAddress} />
      {children}
    </Sheet>
  );
}
