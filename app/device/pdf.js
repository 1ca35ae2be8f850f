import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import { PdfOverlay, PdfViewer } from './pdfViewer.js';

const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/documents`;

export const pdf = {
  Viewer: PdfViewer,
  /** Rendered once, above the navigator. */
  Overlay: PdfOverlay,

  /** Streams `url` to the cache. Resolves to `{ status, fileUri }`, where `status` is the HTTP status. */
  async downloadFile({ url, headers, timeoutMs, fileName }) {
    const path = `${DOWNLOAD_DIRECTORY}/${fileName}`;
    const response = await BlobUtil.config({ path, timeout: timeoutMs }).fetch('GET', url, headers);
    return { status: response.info().status, fileUri: `file://${path}` };
  },

  shareFile: ({ fileUri, title }) =>
    shareAsync(fileUri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),

  async deleteFiles() {
    if (await BlobUtil.fs.exists(DOWNLOAD_DIRECTORY)) await BlobUtil.fs.unlink(DOWNLOAD_DIRECTORY);
  },
};
