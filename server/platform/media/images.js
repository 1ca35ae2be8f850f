import { ApiError } from '../http/ApiError.js';
import { createWorkQueue } from '../runtime/createWorkQueue.js';

/** The longest side, in pixels, of each stored variant. */
export const IMAGE_SIZES = { thumbnail: 200, card: 520, full: 1200 };

const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'svg'];
const MAX_MEGAPIXELS = 60;
const MAX_DECODED_MEGABYTES = 100;
// A higher effort or alphaQuality takes several times as long to encode, for a similar file.
const WEBP_OPTIONS = { quality: 82, alphaQuality: 80, effort: 1 };

export function createMediaError(message) {
  return new ApiError('invalid_input', { issues: [{ parameter: 'file', message }] });
}

/** A server process decodes one image at a time. An import has a process of its own, and does not use this. */
export const runImageTask = createWorkQueue({ concurrency: 1 });

/** sharp is imported on first use, because it adds to start-up time and resident memory. */
export async function openImage(input, options) {
  const { default: sharp } = await import('sharp');
  // The cache would keep decoded images and open files, and no image is read twice.
  sharp.cache(false);
  return sharp(input, options);
}

/**
 * Returns the most pixels that a server process decodes for an image with sharp's `metadata`. An interlaced or
 * progressive image is held in memory whole, where any other is read a few rows at a time.
 */
export function getPixelLimit({ isProgressive, format, channels, depth }) {
  if (!isProgressive) return MAX_MEGAPIXELS * 1e6;
  // A JPEG's coefficients have 16 bits.
  const bytesPerPixel = channels * (format === 'jpeg' || depth === 'ushort' ? 2 : 1);
  return Math.min(MAX_MEGAPIXELS, Math.floor(MAX_DECODED_MEGABYTES / bytesPerPixel)) * 1e6;
}

/** Returns the format that the header of `bytes` declares. Throws a 400 unless it is a supported image. */
export async function readImageFormat(bytes, getLimit = () => MAX_MEGAPIXELS * 1e6) {
  const metadata = await openImage(bytes, { limitInputPixels: false })
    .then((image) => image.metadata())
    .catch(() => ({}));
  const { format, width, height } = metadata;
  if (!IMAGE_FORMATS.includes(format))
    throw createMediaError('The image must be a JPEG, PNG, WebP or SVG file.');
  const limitPixels = getLimit(metadata);
  if (width * height > limitPixels) {
    throw createMediaError(
      `The image is ${width} × ${height} pixels. The limit is ${limitPixels / 1e6} megapixels.`,
    );
  }
  return format;
}

async function decodeImage(bytes) {
  const isVector = (await readImageFormat(bytes)) === 'svg';
  const image = await openImage(bytes, { autoOrient: true });
  return image
    .resize(IMAGE_SIZES.full, IMAGE_SIZES.full, { fit: 'inside', withoutEnlargement: !isVector })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw createMediaError('The image is damaged or incomplete.');
    });
}

/** Decodes `bytes` once and returns `[{ variant, content }]`: a WebP per size, with transparency kept. */
export async function resizeImage(bytes) {
  const { data, info } = await decodeImage(bytes);
  const raw = { width: info.width, height: info.height, channels: info.channels };
  return Promise.all(
    Object.entries(IMAGE_SIZES).map(async ([variant, size]) => {
      const image = await openImage(data, { raw });
      image.resize(size, size, { fit: 'inside', withoutEnlargement: true }).webp(WEBP_OPTIONS);
      return { variant, content: await image.toBuffer() };
    }),
  );
}
