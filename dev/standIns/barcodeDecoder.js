import { prepareZXingModule } from 'barcode-detector/ponyfill';

/** In a browser, expo-camera would download its decoder from a CDN. dev/commands/runExpo.js serves a local copy. */
export function configureBarcodeDecoder() {
  prepareZXingModule({ overrides: { locateFile: (fileName) => `/${fileName}` } });
}
