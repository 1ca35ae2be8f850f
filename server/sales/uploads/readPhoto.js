import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_IMAGE_BYTES } from '@hobandhatch/domain/platform/limits.js';
import { PHOTO_LONG_EDGE_PIXELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { createUploadParser } from '../../platform/http/createUploadParser.js';
import { getPixelLimit, openImage, runImageTask } from '../../platform/media/images.js';
import { createWorkQueue } from '../../platform/runtime/createWorkQueue.js';

const FILE_SIGNATURES = { jpeg: 'ffd8ff', png: '89504e470d0a1a0a' };
const SIGNATURE_BYTES = 8;
// Huffman optimisation buffers the whole image, which doubles the peak memory of an upload.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };

const parseUpload = createUploadParser({ limitBytes: MAX_IMAGE_BYTES });

// Bounds the temporary files. The body of an upload that waits here is not read.
const runUpload = createWorkQueue({
  work: 'photos',
  concurrency: 100,
  clientConcurrency: 3,
  maxTaskCount: 500,
  maxClientTaskCount: 60,
});

function refusePhoto() {
  throw new ApiError('photo_unsupported', { formats: Object.keys(FILE_SIGNATURES) });
}

/** Checked before libvips sees the bytes, so that its SVG, HEIF and other parsers never run on an upload. */
async function checkPhotoSignature(filePath) {
  const header = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 })).catch(refusePhoto);
  const hasSignature = (signature) => header.toString('hex').startsWith(signature);
  if (!Object.values(FILE_SIGNATURES).some(hasSignature)) refusePhoto();
}

async function convertPhoto(filePath) {
  await checkPhotoSignature(filePath);
  const image = await openImage(filePath, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const metadata = await image.metadata().catch(refusePhoto);
  const { width, height } = metadata;
  const limitPixels = getPixelLimit(metadata);
  if (width * height > limitPixels)
    throw new ApiError('photo_too_many_pixels', { limitPixels, width, height });
  return image
    .resize(PHOTO_LONG_EDGE_PIXELS, PHOTO_LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(refusePhoto);
}

/**
 * Returns the uploaded photo as an upright JPEG. Only its bytes count, never its name or declared type.
 * Re-encoding proves that the whole image decodes, and drops its metadata, which can hold a location.
 */
export function readPhoto({ request, response, user }) {
  return runUpload(async () => {
    await parseUpload(request, response);
    if (!request.file) {
      throw new ApiError('malformed_request', {
        reason: 'the body must be multipart with a file named "file"',
      });
    }
    return runImageTask(() => convertPhoto(request.file.path), user.id);
  }, user.id);
}
