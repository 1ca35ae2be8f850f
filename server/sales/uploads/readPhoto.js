import { promisify } from 'node:util';
import { MAX_IMAGE_BYTES } from '@hobandhatch/domain/platform/limits.js';
import { MAX_PHOTO_PIXELS, PHOTO_LONG_EDGE_PIXELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { createUploadParser } from '../../platform/http/createUploadParser.js';
import { ApiError } from '../../platform/http/ApiError.js';

const FILE_SIGNATURES = { jpeg: 'ffd8ff', png: '89504e470d0a1a0a' };
// Huffman optimisation buffers the whole image, which doubles the peak memory of an upload.
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };

const parseUpload = promisify(createUploadParser({ limitBytes: MAX_IMAGE_BYTES }));

async function readFileContent(request, response) {
  await parseUpload(request, response);
  if (request.file) return request.file.buffer;
  throw new ApiError('malformed_request', { reason: 'the body must be multipart with a file named "file"' });
}

/** Checked before libvips sees the bytes, so that its SVG, HEIF and other parsers never run on an upload. */
function hasPhotoSignature(content) {
  const header = content.toString('hex', 0, 8);
  return Object.values(FILE_SIGNATURES).some((signature) => header.startsWith(signature));
}

function refusePhoto() {
  throw new ApiError('photo_unsupported', { formats: Object.keys(FILE_SIGNATURES) });
}

/**
 * Returns the uploaded photo as an upright JPEG. Only its bytes count, never its name or declared type.
 * Re-encoding proves that the whole image decodes, and drops its metadata, which can hold a location.
 */
export async function readPhoto(request, response) {
  const content = await readFileContent(request, response);
  if (!hasPhotoSignature(content)) refusePhoto();
  // Loaded on first use, because libvips adds to start-up time and memory.
  const { default: sharp } = await import('sharp');
  const image = sharp(content, { limitInputPixels: false, failOn: 'error', autoOrient: true });
  const { width, height } = await image.metadata().catch(refusePhoto);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError('photo_too_many_pixels', { limitPixels: MAX_PHOTO_PIXELS, width, height });
  }
  return image
    .resize(PHOTO_LONG_EDGE_PIXELS, PHOTO_LONG_EDGE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(refusePhoto);
}
