import { normalizeBarcode, validateBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { useRef } from 'react';
import { useBarcodeLookupMutation } from '../../api/catalogue.js';
import { useOpenProduct } from '../../hooks/useOpenProduct.js';

/** Looks up scanned and typed codes, and opens a single match. `lookup` is the state of the latest request. */
export function useBarcodeLookup() {
  const openProduct = useOpenProduct();
  const lookup = useBarcodeLookupMutation();
  // The camera reports a code many times between two renders, so React state cannot filter the repeats.
  const latestRef = useRef({ barcode: null, isPending: false });

  const lookUpCode = (code) => {
    latestRef.current = { barcode: normalizeBarcode(code), isPending: true };
    lookup.mutate(code.trim(), {
      onSuccess(products) {
        if (products.length === 1) openProduct(products[0]);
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
