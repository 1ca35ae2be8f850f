import { createWorkQueue } from '../runtime/createWorkQueue.js';

const TRADE_DOCUMENT_URL = new URL('./tradeDocument.js', import.meta.url);

const THREAD_OPTIONS = {
  filename: new URL('./worker.js', import.meta.url).href,
  minThreads: 0,
  maxThreads: 1,
  // An idle thread ends, which returns the memory of PDFKit and the fonts.
  idleTimeout: 60_000,
  resourceLimits: { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 8 },
};

const runPdfTask = createWorkQueue({
  work: 'documents',
  concurrency: THREAD_OPTIONS.maxThreads,
  maxTaskCount: 100,
  maxClientTaskCount: 25,
});

let threadPool;

async function createThreadPool() {
  const { Piscina } = await import('piscina');
  return new Piscina(THREAD_OPTIONS);
}

/**
 * Resolves to the bytes of a document, which a worker thread renders. `content` is plain data with `title`,
 * `number`, `issuedAt` and optionally `seller`, the section of the shop settings. The module at `templateUrl`
 * exports `drawDocument(pdf, content)`, and only that thread imports it. `clientKey` names who is waiting.
 */
export async function renderPdf(content, templateUrl = TRADE_DOCUMENT_URL, clientKey) {
  const threads = await (threadPool ??= createThreadPool());
  const bytes = await runPdfTask(() => threads.run({ content, templateUrl: templateUrl.href }), clientKey);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
