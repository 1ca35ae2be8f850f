import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';
import { api, configureApiClient } from '../../../app/api/client.js';
import { pdf } from '../../../app/device/pdf.js';
import { restoreSession, startSession } from '../../../app/stores/sessionStore.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' } }, config: jest.fn() }));

const fetchFile = jest.fn();

function downloadDocument(url, status = 200) {
  fetchFile.mockResolvedValueOnce({ info: () => ({ status }) });
  return api.download(url, (request) => pdf.downloadFile({ ...request, fileName: 'Invoice.pdf' }));
}

beforeAll(async () => {
  BlobUtil.config.mockReturnValue({ fetch: fetchFile });
  configureApiClient('https://shop.example');
  await restoreSession({ setToken: jest.fn() });
  await startSession({ token: 'secret', user: { id: 'user-1' } });
});

test('an API document is downloaded to the cache with the session, and shared as a PDF', async () => {
  const { fileUri } = await downloadDocument('/invoices/1');
  expect(fetchFile).toHaveBeenLastCalledWith('GET', 'https://shop.example/invoices/1', {
    Authorization: 'Bearer secret',
  });

  expect(fileUri).toBe('file:///cache/documents/Invoice.pdf');
  await pdf.shareFile({ fileUri, title: 'Invoice' });
  expect(shareAsync).toHaveBeenCalledWith(fileUri, expect.objectContaining({ mimeType: 'application/pdf' }));
});

test.each(['https://maker.example/manual.pdf', 'https://shop.example.maker.example/manual.pdf'])(
  'the session is not sent to %s',
  async (url) => {
    await downloadDocument(url);
    expect(fetchFile).toHaveBeenLastCalledWith('GET', url, {});
  },
);

test('an error response is not treated as a document', async () => {
  await expect(downloadDocument('/invoices/2', 404)).rejects.toMatchObject({ status: 404 });
});
