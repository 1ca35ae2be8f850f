import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { showPrompt } from '../../stores/feedbackStore.js';
import { SendFooter } from '../customerRequests/SendFooter.js';
import { FORM_KINDS } from '../customerRequests/serviceFormKinds.js';
import { ItemSection, KindSection, ReasonSection } from './FormSections.js';
import { PhotoSection } from './PhotoSection.js';
import { useServiceFormDraft } from './useServiceFormDraft.js';

const DISCARD_PROMPT = {
  icon: 'trash-outline',
  tone: 'danger',
  title: 'Discard this draft?',
  message: 'Your answers and photos will be removed from the form.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

function DraftFooter({ draft: { form, photos, mutation, sendForm }, label }) {
  const navigation = useNavigation();
  const [fieldError] = Object.values(useFormState({ control: form.control }).errors);
  const isAwaitingPhotos = photos.some((photo) => !photo.key);
  const openForm = ({ id }) => navigation.replace('ServiceForm', { formId: id });
  return (
    <SendFooter
      label={label}
      mutation={mutation}
      listName="ServiceForms"
      // The invalid field may be scrolled out of view, so its message is repeated beside the button.
      problem={fieldError?.message}
      caption={isAwaitingPhotos && 'You can send once every photo has uploaded.'}
      isDisabled={isAwaitingPhotos}
      onSend={form.handleSubmit((values) => sendForm(values, { onSuccess: openForm }))}
    />
  );
}

/** The form for `order`. Its questions appear once a kind that is open in `formWindows` is chosen. */
export function ServiceFormEditor({ title, order, formWindows, sentForms, initialKind }) {
  const draft = useServiceFormDraft(order, initialKind);
  const { control } = draft.form;
  const { kind } = draft;
  const isKindOpen = formWindows.some((formWindow) => formWindow.kind === kind && formWindow.isOpen);
  const confirmDiscard = async () => (await showPrompt(DISCARD_PROMPT)) && draft.discardDraft();
  return (
    <Screen
      title={title}
      actions={
        draft.hasDraft && <IconButton icon="trash-outline" label="Discard draft" onPress={confirmDiscard} />
      }
      sidebar={
        isKindOpen && (
          <PhotoSection
            draftId={draft.draftId}
            photos={draft.photos}
            hint={FORM_KINDS[kind].photoHint}
            pickPhotos={draft.pickPhotos}
          />
        )
      }
      footer={isKindOpen && <DraftFooter draft={draft} label={FORM_KINDS[kind].sendLabel} />}
    >
      <KindSection control={control} order={order} formWindows={formWindows} onSelect={draft.openDraft} />
      {isKindOpen && (
        <>
          <ItemSection control={control} order={order} sentForms={sentForms} />
          <ReasonSection control={control} kind={kind} />
        </>
      )}
    </Screen>
  );
}
