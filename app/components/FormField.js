import { Controller } from 'react-hook-form';
import { TextField } from './TextField.js';

/** A TextField bound to a react-hook-form `control`. `rule` returns the message for invalid text. */
export function FormField({ control, name, rule, ...props }) {
  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: (text) => rule?.(text ?? '') }}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...props}
          ref={ref}
          value={value ?? ''}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
