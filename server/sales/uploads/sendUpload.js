import { requireFound } from '../../platform/http/ApiError.js';
import { sendStoredFile } from '../../platform/http/sendStoredFile.js';
import { findPhotoSlice } from './queries.js';

/** Sends the photo `key`, or throws a 404 unless it belongs to `userId`. */
export function sendUpload({ pool }, response, { userId, key }) {
  return sendStoredFile(response, {
    entityTag: `"${key}"`,
    readSlice: async (slice) => requireFound(await findPhotoSlice(pool, { userId, key, ...slice }), { key }),
  });
}
