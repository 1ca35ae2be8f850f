import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { FieldList } from '../../components/FieldList.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { useDiscardGuard } from '../../hooks/useDiscardGuard.js';
import { showToast } from '../../stores/feedbackStore.js';

/**
 * A screen that sends `fields`, as FieldList takes them, to `mutation`.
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
  const form = useForm({
    defaultValues: { ...Object.fromEntries(fields.map(({ name }) => [name, ''])), ...defaultValues },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);
  const finishForm = () => {
    if (successMessage) showToast(successMessage);
    leaveScreen(onSaved ?? navigation.goBack);
  };
  const submitForm = form.handleSubmit((values) => mutation.mutate(values, { onSuccess: finishForm }));

  return (
    <Screen title={title}>
      <Card>
        {children}
        <FieldList form={form} fields={fields} />
        <ErrorNotice error={mutation.error} />
        <Button {...submitButton} isBusy={mutation.isPending} requiresConnection onPress={submitForm} />
      </Card>
    </Screen>
  );
}
