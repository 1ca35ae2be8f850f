/** Uploads the photos of a draft. The work is tied to the draft, so it continues after the screen closes. */
import { MAX_FORM_PHOTOS } from '@hobandhatch/domain/serviceForms.js';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { RequestError } from '../../api/client.js';
import { uploadPhoto } from '../../api/uploads.js';
import { showToast } from '../../stores/feedbackStore.js';
import { getFormDraft, saveFormDraft } from '../../stores/formDraftStore.js';
import { convertToJpeg } from './photoFiles.js';

const UNREADABLE_MESSAGE = 'We couldn’t read this photo. Remove it and choose another.';

/** Maps a photo id to `{ progress }` while it uploads, and to `{ errorMessage }` after a failure. */
export const usePhotoUploadStore = create(() => ({}));

const abortControllers = new Map();
let lastConversion = Promise.resolve();

/** Converts one photo at a time, because each decoded photo can take hundreds of megabytes. */
function enqueueConversion(uri) {
  const conversion = lastConversion.then(() => convertToJpeg(uri));
  lastConversion = conversion.catch(() => {});
  return conversion;
}

function updatePhotos(orderId, getNextPhotos) {
  const draft = getFormDraft(orderId);
  if (draft) saveFormDraft(orderId, { photos: getNextPhotos(draft.photos) });
}

export async function uploadDraftPhoto(orderId, { id, uri }) {
  const setUpload = (upload) => usePhotoUploadStore.setState({ [id]: upload });
  const abortController = new AbortController();
  abortControllers.set(id, abortController);
  setUpload({ progress: 0 });
  try {
    const key = await uploadPhoto(await enqueueConversion(uri), {
      signal: abortController.signal,
      // axios throttles progress events, so one can arrive after the upload has ended.
      onProgress: (progress) => abortControllers.has(id) && setUpload({ progress }),
    });
    updatePhotos(orderId, (photos) => photos.map((photo) => (photo.id === id ? { ...photo, key } : photo)));
    setUpload(undefined);
  } catch (error) {
    setUpload({ errorMessage: error instanceof RequestError ? error.message : UNREADABLE_MESSAGE });
  } finally {
    abortControllers.delete(id);
  }
}

export function addDraftPhotos(orderId, uris) {
  if (uris.length === 0) return;
  const photos = getFormDraft(orderId)?.photos ?? [];
  const newPhotos = uris.slice(0, MAX_FORM_PHOTOS - photos.length).map((uri) => ({ id: randomUUID(), uri }));
  if (newPhotos.length < uris.length) showToast(`We kept the first ${MAX_FORM_PHOTOS} photos`);
  saveFormDraft(orderId, { photos: [...photos, ...newPhotos] });
  for (const photo of newPhotos) uploadDraftPhoto(orderId, photo);
}

export function removeDraftPhoto(orderId, photoId) {
  abortControllers.get(photoId)?.abort();
  updatePhotos(orderId, (photos) => photos.filter(({ id }) => id !== photoId));
}

/** Marks the photos with `keys`, which the server no longer has, as not uploaded. */
export function clearPhotoKeys(orderId, keys) {
  updatePhotos(orderId, (photos) =>
    photos.map((photo) => (keys.includes(photo.key) ? { ...photo, key: undefined } : photo)),
  );
}
