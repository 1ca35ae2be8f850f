import { validatePoNumber } from '@hobandhatch/domain/platform/fieldRules.js';
import { useRef, useState } from 'react';
import { updateCheckoutChoice, useCheckoutStore } from '../../../stores/checkoutStore.js';

/** Returns the PO number, the props of its TextField, and `validateField()`, which shows and focuses an error. */
export function usePurchaseOrderField() {
  const poNumber = useCheckoutStore((state) => state.choice.poNumber);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRef = useRef(null);
  const error = validatePoNumber(poNumber);
  return {
    poNumber: poNumber.trim(),
    fieldProps: {
      ref: inputRef,
      label: 'Purchase order number',
      hint: 'We print it on your invoice.',
      autoCapitalize: 'characters',
      autoCorrect: false,
      returnKeyType: 'done',
      value: poNumber,
      error: isSubmitted ? error : undefined,
      onChangeText: (text) => updateCheckoutChoice({ poNumber: text }),
    },
    validateField() {
      setIsSubmitted(true);
      if (error) inputRef.current.focus();
      return !error;
    },
  };
}
