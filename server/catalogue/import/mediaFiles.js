import pMap from 'p-map';
import { quoteValue } from '../../platform/dataFiles/problems.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { describeError } from '../../platform/http/errorHandler.js';
import { requestErrors } from '../../platform/http/errors.js';
import { createMediaError } from '../../platform/media/images.js';
import { inspectMedia, storeMedia } from '../../platform/media/storeMedia.js';
import { listMediaFields } from './listMediaFields.js';
import { listStoredMedia } from './storage/readQueries.js';

const MEDIA_CONCURRENCY = 4;
const STORED_REFERENCE_PATTERN = /^\/media\/([\da-f]{32})$/;

function readBytes(file, readMedia) {
  if (file.reference.includes('://'))
    throw createMediaError('A link must be a valid URL that starts with https://.');
  if (!readMedia)
    throw createMediaError('Upload a ZIP file of the catalogue with this file, or link to an https:// URL.');
  return readMedia(file);
}

/** Files are processed in parallel, but a pg client must be given one query at a time. */
function createSequentialClient(database) {
  let lastQuery = Promise.resolve();
  return { query: (statement) => (lastQuery = lastQuery.then(() => database.query(statement))) };
}

/** Calls `processFile(file, bytes)` for each of `files`, and adds a problem for each that is refused. */
async function processFiles(files, { readMedia, problems, onProgress, stage }, processFile) {
  // Every call settles before an error propagates, so that none uses the transaction after its rollback.
  const errors = await pMap(
    files,
    async (file, index) => {
      try {
        await onProgress({ stage, completedCount: index, totalCount: files.length });
        await processFile(file, await readBytes(file, readMedia));
      } catch (error) {
        return error;
      }
    },
    { concurrency: MEDIA_CONCURRENCY },
  );
  errors.forEach((error, index) => {
    if (!error) return;
    if (!(error instanceof ApiError)) throw error;
    const { reference, fields } = files[index];
    const { message } = describeError({ errors: requestErrors }, error);
    problems.addProblem([...fields[0].path, fields[0].key], `${quoteValue(reference)}: ${message}`);
  });
}

/** Returns `{ kind, reference, fields }` for each distinct reference that is not a link. */
function listMediaFiles(catalogue) {
  const filesByKey = new Map();
  for (const field of listMediaFields(catalogue)) {
    const reference = field.container[field.key];
    if (/^https:\/\//i.test(reference) && URL.canParse(reference)) continue;
    const fileKey = `${field.kind}:${reference}`;
    if (!filesByKey.has(fileKey)) filesByKey.set(fileKey, { kind: field.kind, reference, fields: [] });
    filesByKey.get(fileKey).fields.push(field);
  }
  return [...filesByKey.values()];
}

/** An export refers to the media of its own database. Removes the references that this one lacks, and returns them. */
async function removeUnknownReferences(database, files) {
  if (files.length === 0) return [];
  const contentHashes = files.map(({ reference }) => STORED_REFERENCE_PATTERN.exec(reference)[1]);
  const storedKeys = new Set(
    (await listStoredMedia(database, contentHashes)).map(({ kind, url }) => kind + url),
  );
  const unknownFiles = files.filter(({ kind, reference }) => !storedKeys.has(kind + reference));
  for (const field of unknownFiles.flatMap(({ fields }) => fields)) field.remove();
  return unknownFiles.map(({ reference }) => reference);
}

/**
 * Checks each file that the parsed `catalogue` names, and replaces its path with its media URL in place.
 * Returns the `newFiles` that `storeMediaFiles` still has to store, and the `unknownReferences` that it removed.
 */
export async function resolveMediaFiles(database, catalogue, options) {
  const files = listMediaFiles(catalogue);
  const isStoredReference = ({ reference }) => STORED_REFERENCE_PATTERN.test(reference);
  const serialDatabase = createSequentialClient(database);
  const newFilesByUrl = new Map();
  await processFiles(
    files.filter((file) => !isStoredReference(file)),
    { ...options, stage: 'checkingMedia' },
    async (file, bytes) => {
      const { url, isStored } = await inspectMedia(serialDatabase, file.kind, bytes);
      for (const { container, key } of file.fields) container[key] = url;
      if (!isStored) newFilesByUrl.set(url, { ...file, url });
    },
  );
  const unknownReferences = await removeUnknownReferences(database, files.filter(isStoredReference));
  return { newFiles: [...newFilesByUrl.values()], unknownReferences };
}

export async function storeMediaFiles(transaction, files, options) {
  const database = createSequentialClient(transaction);
  await processFiles(files, { ...options, stage: 'storingMedia' }, async (file, bytes) => {
    const url = await storeMedia(database, file.kind, bytes);
    if (url !== file.url) throw createMediaError('The file changed during the import.');
  });
  options.problems.throwProblems();
}
