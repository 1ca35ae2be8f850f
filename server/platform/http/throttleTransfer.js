import { setTimeout as sleep } from 'node:timers/promises';
import { createWorkQueue } from '../runtime/createWorkQueue.js';

/** 100 Mbit/s. At full speed, one client's files would occupy the event loop that serves everyone. */
const MAX_CLIENT_BYTES_PER_MS = 12_500;

const runDelay = createWorkQueue({ concurrency: Infinity });

/** Yields `chunks`. All the transfers of one `clientKey` share MAX_CLIENT_BYTES_PER_MS. */
export async function* throttleTransfer(chunks, clientKey) {
  for await (const chunk of chunks) {
    yield chunk;
    await runDelay(() => sleep(Math.round(chunk.length / MAX_CLIENT_BYTES_PER_MS)), clientKey);
  }
}
