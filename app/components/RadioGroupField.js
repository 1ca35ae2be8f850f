import { useController } from 'react-hook-form';
import { FieldError } from './LiveText.js';
import { RadioRow } from './RadioRow.js';
import { Stack } from './Stack.js';

/** A required radio group bound to a react-hook-form `control`. A choice is a `value` with RadioRow props. */
export function RadioGroupField({ control, name, label, choices, requiredMessage, onSelect, style }) {
  const validate = (selectedValue) =>
    choices.some(({ value, isDisabled }) => value === selectedValue && !isDisabled) || requiredMessage;
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const selectValue = (value) => {
    if (value !== field.value) onSelect?.(value);
    field.onChange(value);
  };
  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={label} style={style}>
        {choices.map(({ value, ...props }) => (
          <RadioRow
            key={value}
            {...props}
            isSelected={value === field.value && !props.isDisabled}
            onPress={() => selectValue(value)}
          />
        ))}
      </Stack>
      <FieldError message={fieldState.error?.message} />
    </>
  );
}
