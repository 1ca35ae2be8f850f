import { ApiError } from '../http/ApiError.js';

/** The longest side, in pixels, of each stored variant. */
export const IMAGE_SIZES = { thumbnail: 200, card: 520, full: 1200 };

const IMAGE_FORMATS = ['jpeg', 'png', 'webp', 'svg'];
const MAX_MEGAPIXELS = 60;
// A higher effort or alphaQuality takes several times as long to encode, for a similar file.
const WEBP_OPTIONS = { quality: 82, alphaQuality: 80, effort: 1 };

export function createMediaError(message) {
  return new ApiError('invalid_input', { issues: [{ parameter: 'file', message }] });
}

/** sharp is imported on first use, because it adds to start-up time and resident memory. */
async function openImage(bytes, options) {
  const { default: sharp } = await import('sharp');
  return sharp(bytes, options);
}

/** Returns the format that the header of `bytes` declares. Throws a 400 unless it is a supported image. */
export async function readImageFormat(bytes) {
  const { format, width, height } = await openImage(bytes, { limitInputPixels: false })
    .then((image) => image.metadata())
    .catch(() => ({}));
  if (!IMAGE_FORMATS.includes(format))
    throw createMediaError('The image must be a JPEG, PNG, WebP or SVG file.');
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw createMediaError(
      `The image is ${width} × ${height} pixels. The limit is ${MAX_MEGAPIXELS} megapixels.`,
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
