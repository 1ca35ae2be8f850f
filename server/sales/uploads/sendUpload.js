import { requireFound } from '../../platform/http/ApiError.js';
import { findPhotoUpload } from './queries.js';

/** Sends the photo `key`, or throws a 404 unless it belongs to `userId`. */
export async function sendUpload({ pool }, response, { userId, key }) {
  const { content } = requireFound(await findPhotoUpload(pool, userId, key), { key });
  response.type('jpeg').send(content);
}
