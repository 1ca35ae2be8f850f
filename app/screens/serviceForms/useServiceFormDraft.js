import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCreateServiceFormMutation } from '../../api/serviceForms.js';
import {
  deleteFormDraft,
  getFormDraft,
  getFormDraftId,
  saveFormDraft,
  useFormDraftStore,
} from '../../stores/formDraftStore.js';
import { clearPhotoKeys, pickDraftPhotos } from './draftPhotos.js';

function readValues(order, kind) {
  const lines = listRemainingLines(order.lines);
  const blankValues = {
    lineId: lines.length === 1 ? lines[0].lineId : '',
    qty: 1,
    reason: '',
    description: '',
  };
  return { ...blankValues, ...getFormDraft(getFormDraftId(order.id, kind))?.values, kind };
}

// The customer can switch to another kind while a form is being sent, so these take the draft from that form.
const SEND_CALLBACKS = {
  onSuccess: ({ orderId, kind }) => deleteFormDraft(getFormDraftId(orderId, kind)),
  onError({ code, details }, { orderId, kind }) {
    if (code === 'photos_missing') clearPhotoKeys(getFormDraftId(orderId, kind), details.photoKeys);
  },
};

function saveValues(orderId, values) {
  return saveFormDraft(getFormDraftId(orderId, values.kind), { values: { ...values } });
}

/**
 * Returns the state and actions of a form about `order`, which has one draft for each kind.
 * Every edit is saved on the device, and a draft is deleted only once the server has its form.
 */
export function useServiceFormDraft(order, initialKind = '') {
  const orderId = order.id;
  const form = useForm({ defaultValues: readValues(order, initialKind) });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const draftId = getFormDraftId(orderId, kind);
  const draftPhotos = useFormDraftStore((state) => state.drafts[draftId]?.photos);
  const mutation = useCreateServiceFormMutation(draftId, SEND_CALLBACKS);

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name, values }) => name && name !== 'kind' && saveValues(orderId, values),
      }),
    [subscribe, orderId],
  );

  const openDraft = (nextKind) => {
    form.reset(readValues(order, nextKind));
    if (mutation.isError) mutation.reset();
  };
  const pickPhotos = (openPicker) => {
    saveValues(orderId, form.getValues());
    return pickDraftPhotos(draftId, openPicker);
  };
  const sendForm = (values, options) => {
    const { photos } = saveValues(orderId, values);
    mutation.mutate({ ...values, orderId, photoKeys: photos.map((photo) => photo.key) }, options);
  };
  const discardDraft = () => {
    deleteFormDraft(draftId);
    openDraft(kind);
  };
  return {
    form,
    kind,
    draftId,
    photos: draftPhotos ?? [],
    hasDraft: Boolean(draftPhotos),
    mutation,
    openDraft,
    pickPhotos,
    sendForm,
    discardDraft,
  };
}
