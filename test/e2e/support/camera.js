import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import bwipjs from 'bwip-js';
import sharp from 'sharp';
import { launchOptions } from '../../support/browser.js';

// One JPEG is a valid Motion JPEG video, which Chromium reads again each time the camera starts.
const VIDEO_PATH = fileURLToPath(
  new URL(`../../../build/camera/${process.env.TEST_PARALLEL_INDEX}.mjpeg`, import.meta.url),
);

/** The options for `test.use` that give Chromium a camera. */
export const FAKE_CAMERA_OPTIONS = {
  permissions: ['camera'],
  launchOptions: {
    ...launchOptions,
    args: [
      ...launchOptions.args,
      '--deny-permission-prompts',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
    ],
  },
};

/** Draws `text` in the bwip-js `symbology` as the camera's image. Call it before the camera starts. */
export async function writeBarcodeVideo(symbology, text) {
  const barcode = await bwipjs.toBuffer({ bcid: symbology, text, scale: 3, height: 16, includetext: true });
  await mkdir(dirname(VIDEO_PATH), { recursive: true });
  await sharp({ create: { width: 640, height: 480, channels: 3, background: 'white' } })
    .composite([{ input: barcode }])
    .jpeg()
    .toFile(VIDEO_PATH);
}
