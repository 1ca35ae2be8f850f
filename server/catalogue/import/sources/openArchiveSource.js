import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import {
  createFileError,
  InvalidFileError,
  quoteValue,
  truncateText,
} from '../../../platform/dataFiles/problems.js';
import { createMediaError } from '../../../platform/media/images.js';
import { checkMediaSize } from '../../../platform/media/storeMedia.js';
import { formatMegabytes, MAX_BYTES_BY_EXTENSION } from '../validation/limits.js';
import { createEntryFinder, findCatalogueEntry, getExtension, listFileEntries } from './archiveEntries.js';

function checkFileSize(name, byteCount, extension) {
  const limitBytes = MAX_BYTES_BY_EXTENSION[extension];
  if (byteCount > limitBytes)
    throw createFileError(
      `${name} is ${formatMegabytes(byteCount)}; the limit is ${formatMegabytes(limitBytes)}`,
    );
}

function throwArchiveError(error) {
  if (error instanceof InvalidFileError) throw error;
  throw createFileError(`it cannot be read as a ZIP file (${truncateText(error.message)})`);
}

const readEntry = async (archive, entry) => buffer(await archive.openReadStreamPromise(entry));

async function readSource(archive, parseSource) {
  checkFileSize('its size', archive.fileSize, '.zip');
  const entries = await listFileEntries(archive).catch(throwArchiveError);
  const catalogueEntry = findCatalogueEntry(entries);
  const extension = getExtension(catalogueEntry);
  checkFileSize(quoteValue(catalogueEntry.fileName), catalogueEntry.uncompressedSize, extension);
  const findEntry = createEntryFinder(entries, catalogueEntry);
  return {
    ...(await parseSource(extension, await readEntry(archive, catalogueEntry).catch(throwArchiveError))),
    async readMedia({ kind, reference }) {
      const entry = findEntry(reference);
      checkMediaSize(kind, entry.uncompressedSize);
      return readEntry(archive, entry).catch((error) => {
        throw createMediaError(`The file cannot be read from the ZIP file (${error.message}).`);
      });
    },
    close: () => archive.close(),
  };
}

/**
 * Returns the source for a ZIP file of one catalogue file and its media. Entries are read into memory one by one,
 * and none is written to disk. `parseSource(extension, bytes)` reads the catalogue file.
 */
export async function openArchiveSource(filePath, parseSource) {
  const archive = await yauzl.openPromise(filePath, { autoClose: false }).catch(throwArchiveError);
  return readSource(archive, parseSource).catch((error) => {
    archive.close();
    throw error;
  });
}
