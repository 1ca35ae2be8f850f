import { validatePoNumber } from '@hobandhatch/domain/platform/fieldRules.js';
import { checkoutRules } from '@hobandhatch/domain/sales/checkout.js';
import { useRef, useState } from 'react';

const PO_NUMBER_FIELD = {
  name: 'poNumber',
  rule: validatePoNumber,
  label: 'Purchase order number',
  hint: 'We print it on your invoice.',
  autoCapitalize: 'characters',
};
const CUSTOMER_REFERENCE_FIELD = {
  name: 'customerReference',
  rule: checkoutRules.customerReference,
  label: 'Your reference (optional)',
  hint: 'A job or cost code, for your invoice and order search.',
};

function useChoiceField({ choice, updateChoice }, { name, rule, ...props }) {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const inputRef = useRef(null);
  const value = choice[name] ?? '';
  const error = rule(value);
  return {
    fieldProps: {
      ...props,
      ref: inputRef,
      autoCorrect: false,
      returnKeyType: 'done',
      value,
      error: isSubmitted ? error : undefined,
      onChangeText: (text) => updateChoice({ [name]: text }),
    },
    validateField() {
      setIsSubmitted(true);
      if (error) inputRef.current.focus();
      return !error;
    },
  };
}

/**
 * Returns the TextField props of the `fields` that the customer types. The choice of `source` stores their text.
 * `validateFields()` shows the first error, and returns whether there is none.
 */
export function useReferenceFields(source, { isOnAccount }) {
  const poNumberField = useChoiceField(source, PO_NUMBER_FIELD);
  const referenceField = useChoiceField(source, CUSTOMER_REFERENCE_FIELD);
  const shownFields = isOnAccount ? [poNumberField, referenceField] : [referenceField];
  return {
    poNumber: isOnAccount ? source.choice.poNumber?.trim() : undefined,
    fields: shownFields.map(({ fieldProps }) => fieldProps),
    validateFields: () => shownFields.every(({ validateField }) => validateField()),
  };
}
