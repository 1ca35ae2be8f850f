import { pipeline } from 'node:stream/promises';
import { createWorkQueue } from '../runtime/createWorkQueue.js';
import { ApiError } from './ApiError.js';
import { getClientAddress } from './clientAddress.js';
import { sendIfNotModified } from './conditionalResponses.js';
import { throttleTransfer } from './throttleTransfer.js';

const CHUNK_BYTES = 128 * 1024;
const STALLED_DOWNLOAD_TIMEOUT_MS = 60_000;

// A download holds one chunk in memory while it waits for its client.
const runDownload = createWorkQueue({
  work: 'downloads',
  concurrency: Infinity,
  clientConcurrency: Infinity,
  maxTaskCount: 500,
  maxClientTaskCount: 50,
});
const runChunkQuery = createWorkQueue({ concurrency: 2 });

/** Returns the select list of `readSlice` for a bytea `column`. `offset` and `length` are placeholders. */
export function buildSliceColumns(column, { offset, length }) {
  return `octet_length(${column}) AS "byteLength",
    substring(${column} FROM ${offset}::integer + 1 FOR ${length}::integer) AS content`;
}

/** Returns the one requested `{ start, end }`, both inclusive, or undefined for the whole file. */
function readRange(response, { byteLength, entityTag }) {
  const { req: request } = response;
  if ((request.headers['if-range'] ?? entityTag) !== entityTag) return undefined;
  const ranges = request.range(byteLength, { combine: true });
  if (ranges === -1) {
    response.setHeader('Content-Range', `bytes */${byteLength}`);
    throw new ApiError('range_not_satisfiable', { byteLength });
  }
  return ranges?.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

function setContentHeaders(response, { contentType, byteLength }, range) {
  response.type(contentType).setHeader('Accept-Ranges', 'bytes');
  response.setHeader('Content-Length', range ? range.end - range.start + 1 : byteLength);
  if (range)
    response.status(206).setHeader('Content-Range', `bytes ${range.start}-${range.end}/${byteLength}`);
}

async function* readChunks(readSlice, { start, end }, clientKey) {
  for (let offset = start; offset <= end; offset += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, end - offset + 1);
    const { content } = await runChunkQuery(() => readSlice({ offset, length }), clientKey);
    yield content;
  }
}

/**
 * Streams an immutable file from the database. Each chunk is a query of its own, so a slow client holds no
 * connection. `readSlice({ offset, length })` resolves to `{ content, byteLength, contentType }`, or throws a 404.
 */
export async function sendStoredFile(response, { entityTag, readSlice }) {
  const { req: request } = response;
  const file = await readSlice({ offset: 0, length: request.headers.range ? 0 : CHUNK_BYTES });
  if (sendIfNotModified(response, entityTag)) return;
  const range = readRange(response, { ...file, entityTag });
  if (request.method === 'HEAD' || file.content.length === file.byteLength) {
    setContentHeaders(response, file, range);
    response.end(file.content);
    return;
  }

  const clientKey = getClientAddress({ request });
  await runDownload(async () => {
    setContentHeaders(response, file, range);
    response.setTimeout(STALLED_DOWNLOAD_TIMEOUT_MS).write(file.content);
    const unsentRange = range ?? { start: file.content.length, end: file.byteLength - 1 };
    await pipeline(throttleTransfer(readChunks(readSlice, unsentRange, clientKey), clientKey), response);
  }, clientKey);
}
