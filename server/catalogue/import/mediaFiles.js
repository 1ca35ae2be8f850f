import { readFile, realpath, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import pMap from 'p-map';
import { quoteValue } from '../../platform/dataFiles/problems.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { describeError } from '../../platform/http/errorHandler.js';
import { requestErrors } from '../../platform/http/errors.js';
import { createMediaError } from '../../platform/media/images.js';
import { checkMediaSize, inspectMedia, storeMedia } from '../../platform/media/storeMedia.js';

const MEDIA_CONCURRENCY = 4;

/** Takes the fields of a product, or an option set. */
function* listOwnedMediaFields({ images = [], documents = [], options = [] }, path) {
  for (const key of images.keys()) yield { kind: 'image', container: images, key, path: [...path, 'images'] };
  for (const [index, container] of documents.entries()) {
    yield { kind: 'document', container, key: 'url', path: [...path, 'documents', index] };
  }
  for (const [optionIndex, { choices }] of options.entries()) {
    for (const [index, container] of choices.entries()) {
      if (!container.imageUrl) continue;
      yield {
        kind: 'image',
        container,
        key: 'imageUrl',
        path: [...path, 'options', optionIndex, 'choices', index],
      };
    }
  }
}

/** Yields `{ kind, container, key, path }` for each image and document; `container[key]` is its reference. */
function* listMediaFields({ categories, optionSets, entries }) {
  for (const [index, container] of categories.entries()) {
    yield { kind: 'image', container, key: 'imageUrl', path: ['categories', index] };
  }
  for (const [index, optionSet] of optionSets.entries())
    yield* listOwnedMediaFields(optionSet, ['optionSets', index]);
  for (const { fields, path } of entries) yield* listOwnedMediaFields(fields, path);
}

function checkBelowDirectory(directory, filePath) {
  const relativePath = relative(directory, filePath);
  if (isAbsolute(relativePath) || relativePath.split(sep)[0] === '..') {
    throw createMediaError("The path is outside the catalogue file's directory.");
  }
}

async function readMediaFile({ kind, reference }, baseDirectory) {
  if (reference.includes('://'))
    throw createMediaError('A link must be a valid URL that starts with https://.');
  if (!baseDirectory) {
    throw createMediaError(
      'An uploaded file can only link to https:// URLs. Import file paths with catalogue:import.',
    );
  }
  const realDirectory = await realpath(baseDirectory);
  const filePath = resolve(realDirectory, reference.replaceAll('\\', '/'));
  checkBelowDirectory(realDirectory, filePath);
  const realPath = await realpath(filePath);
  checkBelowDirectory(realDirectory, realPath);
  const stats = await stat(realPath);
  if (!stats.isFile()) throw createMediaError('The path is not a regular file.');
  checkMediaSize(kind, stats.size);
  return readFile(realPath);
}

/** Calls `processFile(file, bytes)` for each of `files`, and adds a problem for each that is refused. */
async function processFiles(files, { baseDirectory, problems, onProgress, stage }, processFile) {
  const readBytes = (file) =>
    readMediaFile(file, baseDirectory).catch((error) => {
      if (!error.syscall) throw error;
      throw createMediaError(
        error.code === 'ENOENT' ? 'The file does not exist.' : `The file cannot be read (${error.code}).`,
      );
    });
  // Every call settles before an error propagates, so that none uses the transaction after its rollback.
  const errors = await pMap(
    files,
    async (file, index) => {
      try {
        await onProgress({ stage, completedCount: index, totalCount: files.length });
        await processFile(file, await readBytes(file));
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

/**
 * Checks each file that the parsed `catalogue` names, and replaces its path with its media URL in place.
 * Returns the files that `storeMediaFiles` still has to store.
 */
export async function resolveMediaFiles(database, catalogue, options) {
  const filesByKey = new Map();
  for (const field of listMediaFields(catalogue)) {
    const reference = field.container[field.key];
    if (!reference || (/^https:\/\//i.test(reference) && URL.canParse(reference))) continue;
    const fileKey = `${field.kind}:${reference}`;
    if (!filesByKey.has(fileKey)) filesByKey.set(fileKey, { kind: field.kind, reference, fields: [] });
    filesByKey.get(fileKey).fields.push(field);
  }
  const missingFilesByUrl = new Map();
  await processFiles(
    [...filesByKey.values()],
    { ...options, stage: 'checkingMedia' },
    async (file, bytes) => {
      const { url, isStored } = await inspectMedia(database, file.kind, bytes);
      for (const { container, key } of file.fields) container[key] = url;
      if (!isStored) missingFilesByUrl.set(url, { ...file, url });
    },
  );
  return [...missingFilesByUrl.values()];
}

/** Images are resized in parallel, but a pg client must be given one query at a time. */
function serializeQueries(transaction) {
  let lastQuery = Promise.resolve();
  return { query: (statement) => (lastQuery = lastQuery.then(() => transaction.query(statement))) };
}

export async function storeMediaFiles(transaction, files, options) {
  const database = serializeQueries(transaction);
  await processFiles(files, { ...options, stage: 'storingMedia' }, async (file, bytes) => {
    const url = await storeMedia(database, file.kind, bytes);
    if (url !== file.url) throw createMediaError('The file changed during the import.');
  });
  options.problems.throwProblems();
}
