import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { updateCheckoutChoice } from '../../stores/checkoutStore.js';

/** Returns `addAddress(idField)`, which opens the address form and stores the new address's id in the choice. */
export function useAddAddress(addresses) {
  const navigation = useNavigation();
  const additionRef = useRef(null);

  useEffect(() => {
    const { idField, knownIds } = additionRef.current ?? {};
    const newAddress = knownIds && addresses?.find(({ id }) => !knownIds.includes(id));
    if (!newAddress) return;
    additionRef.current = null;
    updateCheckoutChoice({ [idField]: newAddress.id });
  }, [addresses]);

  return (idField) => {
    additionRef.current = { idField, knownIds: addresses.map(({ id }) => id) };
    navigation.navigate('AddressForm');
  };
}
