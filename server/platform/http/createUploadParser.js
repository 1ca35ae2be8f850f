import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { callbackify, promisify } from 'node:util';
import { ApiError } from './ApiError.js';
import { getClientAddress } from './clientAddress.js';
import { throttleTransfer } from './throttleTransfer.js';

const MAX_TEXT_FIELDS = 20;

/** Creates a directory that only this user can read, and removes it when `response` has ended. */
async function createRequestDirectory(response) {
  const directory = await mkdtemp(join(tmpdir(), 'hob-and-hatch-upload-'));
  finished(response, () => Promise.allSettled([rm(directory, { recursive: true, maxRetries: 3 })]));
  return directory;
}

/** A multer storage engine that writes one file to `path`, at the transfer rate of `clientKey`. */
function createThrottledStorage(path, clientKey) {
  async function storeFile(request, { stream }) {
    const output = createWriteStream(path);
    await pipeline(stream, (chunks) => throttleTransfer(chunks, clientKey), output);
    return { path, size: output.bytesWritten };
  }
  // The file is removed with its directory.
  return { _handleFile: callbackify(storeFile), _removeFile: (request, file, callback) => callback() };
}

/**
 * Returns `parseUpload(request, response)`, which reads a multipart body with one file, named "file". The file is
 * never held in memory: it is at `request.file.path` until the response ends.
 */
export function createUploadParser({ limitBytes }) {
  return async (request, response) => {
    const { default: multer } = await import('multer');
    const path = join(await createRequestDirectory(response), 'file');
    const parseBody = multer({
      storage: createThrottledStorage(path, getClientAddress({ request })),
      defParamCharset: 'utf8',
      limits: { fileSize: limitBytes, files: 1, fields: MAX_TEXT_FIELDS },
    }).single('file');
    // multer would wait without end for the events of a request that has already closed.
    if (request.destroyed) throw new ApiError('malformed_request', { reason: 'the connection closed' });
    await promisify(parseBody)(request, response).catch((error) => {
      if (error.code === 'LIMIT_FILE_SIZE') throw new ApiError('request_too_large', { limitBytes });
      throw error.syscall ? error : new ApiError('malformed_request', { reason: error.message });
    });
  };
}
