import { cardRules } from '@hobandhatch/domain/payments/cards.js';
import { useForm } from 'react-hook-form';
import { useUpdateCardMutation } from '../../api/cards.js';
import { Button } from '../../components/Button.js';
import { FormField } from '../../components/FormField.js';
import { ErrorNotice } from '../../components/Notice.js';
import { Sheet } from '../../components/Sheet.js';
import { SheetTextInput } from '../../components/SheetTextInput.js';

/** The form lives outside the sheet, so that typed text survives closing it. */
export function NicknameSheet({ card, isOpen, onClose }) {
  const { control, handleSubmit } = useForm({ values: { nickname: card.nickname ?? '' } });
  const mutation = useUpdateCardMutation();
  const submitForm = handleSubmit(({ nickname }) =>
    mutation.mutate({ id: card.id, nickname }, { onSuccess: onClose }),
  );
  return (
    <Sheet isOpen={isOpen} title="Name this card" onClose={onClose}>
      <FormField
        control={control}
        name="nickname"
        rule={cardRules.nickname}
        label="Nickname"
        hint="Such as Kitchen or Head office. Leave it empty for none."
        autoCapitalize="sentences"
        returnKeyType="done"
        Input={SheetTextInput}
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={mutation.error} />
      <Button label="Save nickname" isBusy={mutation.isPending} requiresConnection onPress={submitForm} />
    </Sheet>
  );
}
