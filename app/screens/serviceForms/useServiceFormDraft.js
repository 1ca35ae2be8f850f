import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useCreateServiceFormMutation } from '../../api/serviceForms.js';
import {
  deleteFormDraft,
  getFormDraft,
  saveFormDraft,
  useFormDraftStore,
} from '../../stores/formDraftStore.js';
import { clearPhotoKeys, pickDraftPhotos } from './draftPhotos.js';

function getBlankValues({ lines }) {
  return { kind: '', lineId: lines.length === 1 ? lines[0].lineId : '', qty: 1, reason: '', description: '' };
}

function recoverDraft(orderId, error) {
  if (error.code === 'photos_missing') clearPhotoKeys(orderId, error.details.photoKeys);
}

/**
 * Returns `{ form, photos, hasDraft, mutation, pickPhotos, sendForm, discardDraft }` for a form about `order`.
 * Every edit is saved on the device, and the draft is deleted only once the server has the form.
 */
export function useServiceFormDraft(order, initialKind) {
  const orderId = order.id;
  const kindValue = initialKind && { kind: initialKind };
  const form = useForm({
    defaultValues: { ...getBlankValues(order), ...getFormDraft(orderId)?.values, ...kindValue },
  });
  const draftPhotos = useFormDraftStore((state) => state.drafts[orderId]?.photos);
  const mutation = useCreateServiceFormMutation(orderId, {
    onSuccess: () => deleteFormDraft(orderId),
    onError: (error) => recoverDraft(orderId, error),
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && saveFormDraft(orderId, { values: { ...values } }),
      }),
    [subscribe, orderId],
  );

  const pickPhotos = (openPicker) => {
    saveFormDraft(orderId, { values: form.getValues() });
    return pickDraftPhotos(orderId, openPicker);
  };
  const sendForm = (values, options) => {
    const { photos } = saveFormDraft(orderId, { values });
    mutation.mutate({ ...values, orderId, photoKeys: photos.map((photo) => photo.key) }, options);
  };
  const discardDraft = () => {
    form.reset({ ...getBlankValues(order), ...kindValue });
    mutation.reset();
    deleteFormDraft(orderId);
  };
  return {
    form,
    photos: draftPhotos ?? [],
    hasDraft: Boolean(draftPhotos),
    mutation,
    pickPhotos,
    sendForm,
    discardDraft,
  };
}
