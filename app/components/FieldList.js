import { FormField } from './FormField.js';

/**
 * Draws `fields` of the react-hook-form `form`, each the props of a FormField or of its own `Field` component.
 * The return key moves to the next field, and from the last closes the keyboard and calls the optional `onSubmit`.
 */
export function FieldList({ form, fields, onSubmit }) {
  return fields.map(({ Field = FormField, ...field }, index) => {
    const nextField = fields[index + 1];
    const returnKeyProps = nextField
      ? {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => form.setFocus(nextField.name),
        }
      : { enterKeyHint: 'done', onSubmitEditing: onSubmit };
    return <Field key={field.name} control={form.control} {...returnKeyProps} {...field} />;
  });
}
