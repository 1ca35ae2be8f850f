import { posix } from 'node:path';
import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { createFileError, formatExamples, quoteValue } from '../../../platform/dataFiles/problems.js';
import { createMediaError } from '../../../platform/media/images.js';
import {
  FILE_EXTENSIONS,
  formatMegabytes,
  MAX_ARCHIVE_ENTRIES,
  MAX_ARCHIVE_PATH_LENGTH,
  MAX_EXPANDED_ARCHIVE_BYTES,
} from '../validation/limits.js';

/** Resource forks, hidden files, and the lock file of a workbook that is open in Excel. */
const SYSTEM_FILE_PATTERN = /(^|\/)(__MACOSX\/|\.[^/]|~\$)/;

export const getExtension = ({ fileName }) => posix.extname(fileName).toLowerCase();

/** Returns the user's files in `archive`. yauzl refuses an absolute or ".." path, and a size that proves false. */
export async function listFileEntries(archive) {
  if (archive.entryCount > MAX_ARCHIVE_ENTRIES)
    throw createFileError(`it holds more than the limit of ${formatCount(MAX_ARCHIVE_ENTRIES)} files`);
  const entries = [];
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    const { fileName, uncompressedSize } = entry;
    byteCount += uncompressedSize;
    if (byteCount > MAX_EXPANDED_ARCHIVE_BYTES)
      throw createFileError(
        `it expands to more than the limit of ${formatMegabytes(MAX_EXPANDED_ARCHIVE_BYTES)}`,
      );
    if (fileName.length > MAX_ARCHIVE_PATH_LENGTH)
      throw createFileError(
        `the path ${quoteValue(fileName)} is over the limit of ${MAX_ARCHIVE_PATH_LENGTH} characters`,
      );
    if (entry.isEncrypted()) throw createFileError('it is password-protected. Create it without a password');
    if (!fileName.endsWith('/') && !SYSTEM_FILE_PATTERN.test(fileName)) entries.push(entry);
  }
  return entries;
}

/** A .txt file beside another candidate is a note, not the catalogue. */
export function findCatalogueEntry(entries) {
  const extensions = FILE_EXTENSIONS.filter((extension) => extension !== '.zip');
  const readableEntries = entries.filter((entry) => extensions.includes(getExtension(entry)));
  const preferredEntries = readableEntries.filter((entry) => getExtension(entry) !== '.txt');
  const candidates = preferredEntries.length > 0 ? preferredEntries : readableEntries;
  if (candidates.length === 1) return candidates[0];
  const names = formatExamples(candidates.map(({ fileName }) => quoteValue(fileName))) || 'none';
  throw createFileError(`it must hold one catalogue file (${extensions.join(', ')}), and holds ${names}`);
}

const toPathKey = (path) => posix.normalize(path.replaceAll('\\', '/')).normalize().toLowerCase();

/** macOS writes UTF-8 names without the flag that says so, which gives an entry two readings. */
const listPaths = ({ fileName, fileNameRaw }) => [fileName, fileNameRaw.toString().replaceAll('\\', '/')];

function indexEntries(entries, getKey) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    for (const name of listPaths(entry)) {
      const key = getKey(toPathKey(name));
      entriesByKey.set(key, (entriesByKey.get(key) ?? new Set()).add(entry));
    }
  }
  return entriesByKey;
}

/**
 * Returns `findEntry(reference)`, which takes a path relative to `catalogueEntry`, or the name alone of a file in any directory.
 * Letter case matters only between files that differ in nothing else, as on Windows and macOS they cannot.
 */
export function createEntryFinder(entries, catalogueEntry) {
  const entriesByPath = indexEntries(entries, (path) => path);
  const entriesByName = indexEntries(entries, (path) => posix.basename(path));
  return (reference) => {
    const paths = listPaths(catalogueEntry).map((path) =>
      posix.join(posix.dirname(path), reference.replaceAll('\\', '/')),
    );
    const pathMatches = paths.map((path) => entriesByPath.get(toPathKey(path))).find(Boolean);
    const matches = [...(pathMatches ?? entriesByName.get(toPathKey(reference)) ?? [])];
    const entry =
      matches.length === 1 ? matches[0] : matches.find(({ fileName }) => paths.includes(fileName));
    if (entry) return entry;
    if (matches.length === 0) throw createMediaError('The file does not exist in the ZIP file.');
    throw createMediaError(
      `Several files match: ${formatExamples(matches.map(({ fileName }) => quoteValue(fileName)))}.`,
    );
  };
}
