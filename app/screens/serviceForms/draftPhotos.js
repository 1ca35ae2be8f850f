/** Uploads the photos of a draft. The work is tied to the draft, so it continues after the screen closes. */
import { MAX_FORM_PHOTOS } from '@hobandhatch/domain/sales/serviceForms.js';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { RequestError } from '../../api/client.js';
import { uploadPhoto } from '../../api/uploads.js';
import { showToast } from '../../stores/feedbackStore.js';
import { getFormDraft, saveFormDraft, useFormDraftStore } from '../../stores/formDraftStore.js';
import { convertToJpeg, getInterruptedPhotos } from './photoFiles.js';

const UNREADABLE_MESSAGE = 'We couldn’t read this photo. Remove it and choose another.';

/** Maps a photo id to `{ progress }` while it is queued or uploading, and to `{ errorMessage }` after a failure. */
export const usePhotoUploadStore = create(() => ({}));

let uploadQueue = Promise.resolve();

function setUploadState(photoId, uploadState) {
  usePhotoUploadStore.setState({ [photoId]: uploadState });
}

function isInDraft(draftId, photoId) {
  return Boolean(getFormDraft(draftId)?.photos.some(({ id }) => id === photoId));
}

function updatePhotos(draftId, getNextPhotos) {
  const draft = getFormDraft(draftId);
  if (draft) saveFormDraft(draftId, { photos: getNextPhotos(draft.photos) });
}

/** Stops when the photo leaves the draft, whether it is removed, the draft is discarded or its owner signs out. */
async function runUpload(draftId, { id, uri }) {
  if (!isInDraft(draftId, id)) return;
  const abortController = new AbortController();
  const { signal } = abortController;
  const unsubscribe = useFormDraftStore.subscribe(() => {
    if (!isInDraft(draftId, id)) abortController.abort();
  });
  // axios throttles progress events, so one can arrive after the upload has ended.
  const onProgress = (progress) => !signal.aborted && setUploadState(id, { progress });
  try {
    const key = await uploadPhoto(await convertToJpeg(uri), { signal, onProgress });
    updatePhotos(draftId, (photos) => photos.map((photo) => (photo.id === id ? { ...photo, key } : photo)));
    setUploadState(id, undefined);
  } catch (error) {
    setUploadState(id, { errorMessage: error instanceof RequestError ? error.message : UNREADABLE_MESSAGE });
  } finally {
    unsubscribe();
    abortController.abort();
  }
}

/**
 * Photos go one at a time. A decoded photo can take hundreds of megabytes, parallel uploads on a weak signal all
 * time out together, and five would take every connection that Android's HTTP client allows to one host.
 */
export function enqueuePhotoUpload(draftId, photo) {
  setUploadState(photo.id, { progress: 0 });
  uploadQueue = uploadQueue.then(() => runUpload(draftId, photo));
}

function addDraftPhotos(draftId, uris) {
  const remainingCount = MAX_FORM_PHOTOS - getFormDraft(draftId).photos.length;
  const newPhotos = uris.slice(0, remainingCount).map((uri) => ({ id: randomUUID(), uri }));
  if (newPhotos.length < uris.length) showToast(`We kept the first ${MAX_FORM_PHOTOS} photos`);
  updatePhotos(draftId, (photos) => [...photos, ...newPhotos]);
  for (const photo of newPhotos) enqueuePhotoUpload(draftId, photo);
}

/** Adds the photos that `openPicker(selectionLimit)` resolves to, a list of URIs, and uploads them. */
export async function pickDraftPhotos(draftId, openPicker) {
  const { photos } = saveFormDraft(draftId, { isAwaitingPicker: true });
  const uris = await openPicker(MAX_FORM_PHOTOS - photos.length);
  if (!getFormDraft(draftId)) return;
  saveFormDraft(draftId, { isAwaitingPicker: false });
  addDraftPhotos(draftId, uris);
}

/** Adds the photos of a picker that was open for this draft when Android closed the app. */
export async function recoverDraftPhotos(draftId) {
  if (getFormDraft(draftId)?.isAwaitingPicker) await pickDraftPhotos(draftId, getInterruptedPhotos);
}

export function removeDraftPhoto(draftId, photoId) {
  updatePhotos(draftId, (photos) => photos.filter(({ id }) => id !== photoId));
}

/** Marks the photos with `keys`, which the server no longer has, as not uploaded. */
export function clearPhotoKeys(draftId, keys) {
  updatePhotos(draftId, (photos) =>
    photos.map((photo) => (keys.includes(photo.key) ? { ...photo, key: undefined } : photo)),
  );
}
