import { waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { api } from '../../app/api/client.js';
import { pickDraftPhotos, recoverDraftPhotos } from '../../app/screens/serviceForms/draftPhotos.js';
import { choosePhotos, takePhoto } from '../../app/screens/serviceForms/photoFiles.js';
import { useFeedbackStore } from '../../app/stores/feedbackStore.js';
import { getFormDraft, saveFormDraft } from '../../app/stores/formDraftStore.js';
import { restoreSession, useSessionStore } from '../../app/stores/sessionStore.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const ORDER_ID = 'first-order';

let uploads;

/** Imitates a 3000 × 4000 photo. The URI that it saves records the source, the height and the format. */
function createManipulatorContext(uri) {
  let size = { width: 3000, height: 4000 };
  const saveAsync = async ({ format }) => ({ uri: `${uri}.${size.height}.${format}` });
  return {
    resize({ height }) {
      size = { width: height * 0.75, height };
      return this;
    },
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
}

const buildPickerResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });
const waitForUploadCount = (count) => waitFor(() => expect(uploads).toHaveLength(count));

beforeAll(() => restoreSession());

beforeEach(() => {
  uploads = [];
  useSessionStore.setState({ user: null, endReason: 'signedOut' });
  useSessionStore.setState({ user: { id: 'first-user' } });
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  const appendPart = jest.spyOn(FormData.prototype, 'append').mockImplementation();
  jest.spyOn(api, 'post').mockImplementation((path, body, { signal }) => {
    const [, file] = appendPart.mock.lastCall;
    return new Promise((resolve, reject) => {
      uploads.push({ file, signal, resolve });
      signal.addEventListener('abort', reject);
    });
  });
});

test('photos are scaled, converted to JPEG and uploaded from their files, one at a time', async () => {
  launchImageLibraryAsync.mockResolvedValue(buildPickerResult('file:///a.heic', 'file:///b.heic'));
  await pickDraftPhotos(ORDER_ID, choosePhotos);
  await waitForUploadCount(1);
  expect(uploads[0].file).toEqual({ uri: 'file:///a.heic.2400.jpeg', name: 'photo.jpg', type: 'image/jpeg' });
  expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith('file:///b.heic');

  uploads[0].resolve({ key: 'first-key' });
  await waitForUploadCount(2);
  expect(getFormDraft(ORDER_ID).photos.map(({ key }) => key)).toEqual(['first-key', undefined]);
});

test('signing out stops the running upload and the queued ones', async () => {
  await pickDraftPhotos(ORDER_ID, () => ['file:///a.jpg', 'file:///b.jpg']);
  await waitForUploadCount(1);
  useSessionStore.setState({ user: null, endReason: 'signedOut' });
  expect(uploads[0].signal.aborted).toBe(true);

  useSessionStore.setState({ user: { id: 'second-user' } });
  await pickDraftPhotos('second-order', () => ['file:///c.jpg']);
  await waitForUploadCount(2);
  expect(uploads[1].file.uri).toContain('c.jpg');
});

test('a photo taken while the app was closed joins only the draft that opened the camera', async () => {
  pickDraftPhotos(ORDER_ID, () => new Promise(() => {}));
  saveFormDraft('second-order', {});
  getPendingResultAsync.mockResolvedValue(buildPickerResult('file:///camera.jpg'));
  await recoverDraftPhotos('second-order');
  await recoverDraftPhotos(ORDER_ID);
  await recoverDraftPhotos(ORDER_ID);
  await waitForUploadCount(1);
  expect(getFormDraft('second-order').photos).toEqual([]);
  expect(getFormDraft(ORDER_ID).photos).toMatchObject([{ uri: 'file:///camera.jpg' }]);
});

test('a cancelled picker adds nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await pickDraftPhotos(ORDER_ID, choosePhotos);
  expect(getFormDraft(ORDER_ID).photos).toEqual([]);
});

test('a denied camera permission offers the settings and opens no camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const result = takePhoto();
  await waitFor(() => expect(useFeedbackStore.getState().prompt?.confirmLabel).toBe('Open Settings'));
  useFeedbackStore.getState().prompt.respond(false);
  expect(await result).toEqual([]);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
