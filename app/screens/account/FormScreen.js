import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FormField } from '../../components/FormField.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { showToast } from '../../stores/feedbackStore.js';

/**
 * A screen that sends `fields`, each the props of a FormField or of its own `Field` component, to `mutation`.
 * `children` introduce the form. On success it shows `successMessage` and calls `onSaved`, which goes back by default.
 */
export function FormScreen({
  title,
  fields,
  defaultValues,
  mutation,
  submitButton,
  successMessage,
  onSaved,
  children,
}) {
  const navigation = useNavigation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { ...Object.fromEntries(fields.map(({ name }) => [name, ''])), ...defaultValues },
  });
  const leaveScreen = useDiscardGuard(formState.isDirty);
  const finishForm = () => {
    if (successMessage) showToast(successMessage);
    leaveScreen(onSaved ?? navigation.goBack);
  };
  const submitForm = handleSubmit((values) => mutation.mutate(values, { onSuccess: finishForm }));

  return (
    <Screen title={title}>
      <Card>
        {children}
        {fields.map(({ Field = FormField, ...field }) => (
          <Field key={field.name} control={control} {...field} />
        ))}
        <ErrorNotice error={mutation.error} />
        <Button {...submitButton} isBusy={mutation.isPending} requiresConnection onPress={submitForm} />
      </Card>
    </Screen>
  );
}
