import { PHOTO_LONG_EDGE_PIXELS } from '@hobandhatch/domain/sales/serviceForms.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { showPrompt } from '../../stores/feedbackStore.js';

const JPEG_QUALITY = 0.8;

const CAMERA_DENIED_PROMPT = {
  icon: 'camera-outline',
  title: 'The camera is turned off for this app',
  message: 'Allow it in Settings, or choose a photo you have already taken.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

function getAssetUris(pickerResult) {
  return pickerResult?.assets?.map((asset) => asset.uri) ?? [];
}

/** Resolves to the URIs of the chosen photos. The system's picker needs no permission. */
export async function choosePhotos(selectionLimit) {
  return getAssetUris(
    await launchImageLibraryAsync({ allowsMultipleSelection: selectionLimit > 1, selectionLimit }),
  );
}

/** Resolves to a list with the URI of the new photo, which is empty when none was taken. */
export async function takePhoto() {
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return getAssetUris(await launchCameraAsync());
  if (await showPrompt(CAMERA_DENIED_PROMPT)) await Linking.openSettings();
  return [];
}

/** Android may close the app to free memory while its camera or picker is open, and then keeps their result. */
export async function getInterruptedPhotos() {
  return getAssetUris(await getPendingResultAsync());
}

/**
 * Re-encodes the image at `uri` as a JPEG of bounded size, and resolves to its URI.
 * Every photo is converted, because a picker can report HEIC bytes with a JPEG name and type.
 */
export async function convertToJpeg(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    image = await context.renderAsync();
    const longEdge = image.width >= image.height ? 'width' : 'height';
    if (image[longEdge] > PHOTO_LONG_EDGE_PIXELS) {
      const fullImage = image;
      image = await context.resize({ [longEdge]: PHOTO_LONG_EDGE_PIXELS }).renderAsync();
      fullImage.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image?.release();
    context.release();
  }
}
