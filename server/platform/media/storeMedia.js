import { hash } from 'node:crypto';
import { MAX_IMAGE_BYTES } from '@hobandhatch/domain/platform/limits.js';
import { ApiError } from '../http/ApiError.js';
import { createMediaError, getPixelLimit, readImageFormat, resizeImage, runImageTask } from './images.js';
import { hasMedia, insertMediaVariants, ORIGINAL_VARIANT } from './queries.js';

const PDF_HEADER_SEARCH_BYTES = 1024;

function checkPdfHeader(bytes) {
  if (!bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-')) {
    throw createMediaError('The document must be a PDF file.');
  }
}

const MEDIA_KINDS = {
  image: {
    limitBytes: MAX_IMAGE_BYTES,
    contentType: 'image/webp',
    checkHeader: readImageFormat,
    createVariants: resizeImage,
  },
  document: {
    limitBytes: 50 * 2 ** 20,
    contentType: 'application/pdf',
    checkHeader: checkPdfHeader,
    createVariants: (content) => [{ variant: ORIGINAL_VARIANT, content }],
  },
};

/** Throws a 413 when `byteCount` exceeds the limit of `kind`, which is 'image' or 'document'. */
export function checkMediaSize(kind, byteCount) {
  const { limitBytes } = MEDIA_KINDS[kind];
  if (byteCount > limitBytes) throw new ApiError('request_too_large', { limitBytes });
}

/** Validates the size and header of `bytes` without storing them. Returns `{ contentHash, url, isStored }`. */
export async function inspectMedia(database, kind, bytes) {
  checkMediaSize(kind, bytes.length);
  const { contentType, checkHeader } = MEDIA_KINDS[kind];
  const contentHash = hash('sha256', bytes).slice(0, 32);
  const isStored = await hasMedia(database, { contentHash, contentType });
  if (!isStored) await checkHeader(bytes);
  return { contentHash, url: `/media/${contentHash}`, isStored };
}

/** Stores `bytes` once per content hash and returns their URL path. Throws a 4xx ApiError for a bad file. */
export async function storeMedia(database, kind, bytes) {
  const { contentHash, url, isStored } = await inspectMedia(database, kind, bytes);
  if (isStored) return url;
  const { contentType, createVariants } = MEDIA_KINDS[kind];
  await insertMediaVariants(database, { contentHash, contentType, variants: await createVariants(bytes) });
  return url;
}

/** Stores an image that was uploaded to a server process. */
export function storeImage(database, bytes) {
  return runImageTask(async () => {
    await readImageFormat(bytes, getPixelLimit);
    return storeMedia(database, 'image', bytes);
  });
}
