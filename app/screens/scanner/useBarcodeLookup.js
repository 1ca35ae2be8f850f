import { normalizeBarcode, validateBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useBarcodeLookupMutation } from '../../api/catalogue.js';

/** Looks up scanned and typed codes, and opens a single match. `lookup` is the state of the latest request. */
export function useBarcodeLookup() {
  const navigation = useNavigation();
  const lookup = useBarcodeLookupMutation();
  // The camera reports a code many times between two renders, so React state cannot filter the repeats.
  const latestRef = useRef({ barcode: null, isPending: false });

  const lookUpCode = (code) => {
    latestRef.current = { barcode: normalizeBarcode(code), isPending: true };
    lookup.mutate(code.trim(), {
      onSuccess(products) {
        if (products.length === 1 && navigation.isFocused())
          navigation.push('Product', { productId: products[0].id });
      },
      onSettled() {
        latestRef.current.isPending = false;
      },
    });
  };

  /** Ignores the previous code, which is often still in view when the customer comes back from its product. */
  const handleScan = ({ data }) => {
    const { barcode, isPending } = latestRef.current;
    if (!isPending && !validateBarcode(data) && normalizeBarcode(data) !== barcode) lookUpCode(data);
  };

  const resetLookup = () => {
    latestRef.current = { barcode: null, isPending: false };
    lookup.reset();
  };

  return { lookup, lookUpCode, handleScan, resetLookup };
}
