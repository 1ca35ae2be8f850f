import { createWorkQueue } from '../runtime/createWorkQueue.js';

const TRADE_DOCUMENT_URL = new URL('./tradeDocument.js', import.meta.url);

const WORKER_OPTIONS = {
  filename: new URL('./worker.js', import.meta.url).href,
  // Unlike a thread, a process can have a lower priority than the requests.
  runtime: 'child_process',
  serialization: 'advanced',
  execArgv: ['--max-old-space-size=128', '--max-semi-space-size=2'],
  minThreads: 0,
  maxThreads: 1,
  // An idle worker ends, which returns the memory of PDFKit and the fonts.
  idleTimeout: 60_000,
};

const runPdfTask = createWorkQueue({
  work: 'documents',
  concurrency: WORKER_OPTIONS.maxThreads,
  maxTaskCount: 100,
  maxClientTaskCount: 25,
});

let workerPool;

async function createWorkerPool() {
  const { Tinypool } = await import('tinypool');
  // The event reports the exit of an idle worker, which loses no work. The next task starts another.
  return new Tinypool(WORKER_OPTIONS).on('error', () => {});
}

/**
 * Resolves to the bytes of a document, which a worker process renders. `content` is plain data with `title`,
 * `number`, `issuedAt` and optionally `seller`, the section of the shop settings. The module at `templateUrl`
 * exports `drawDocument(pdf, content)`, and only the worker imports it. `clientKey` names who is waiting.
 */
export async function renderPdf(content, templateUrl = TRADE_DOCUMENT_URL, clientKey) {
  const workers = await (workerPool ??= createWorkerPool());
  const bytes = await runPdfTask(() => workers.run({ content, templateUrl: templateUrl.href }), clientKey);
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
