import { Platform } from 'react-native';
import { getSessionToken } from '../stores/sessionStore.js';
import { api, resolveApiUrl } from './client.js';

// A photo on a weak mobile signal needs longer than the client's default.
const UPLOAD_TIMEOUT_MS = 120_000;

/** React Native's FormData reads a file from its `uri`; a browser's needs the bytes. */
async function buildFilePart(uri) {
  if (Platform.OS === 'web') return (await fetch(uri)).blob();
  return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}

/** Uploads the JPEG at `uri` and resolves to its key. `onProgress` receives a fraction from 0 to 1. */
export async function uploadPhoto(uri, { signal, onProgress }) {
  const body = new FormData();
  body.append('file', await buildFilePart(uri));
  const { key } = await api.post('/uploads', body, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return key;
}

/** Returns the image source of the customer's upload `key`. */
export function getUploadSource(key) {
  return { uri: resolveApiUrl(`/uploads/${key}`), headers: { Authorization: `Bearer ${getSessionToken()}` } };
}
