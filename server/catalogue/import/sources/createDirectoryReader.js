import { readFile, realpath, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { createMediaError } from '../../../platform/media/images.js';
import { checkMediaSize } from '../../../platform/media/storeMedia.js';

function checkBelowDirectory(directory, filePath) {
  const relativePath = relative(directory, filePath);
  if (isAbsolute(relativePath) || relativePath.split(sep)[0] === '..') {
    throw createMediaError("The path is outside the catalogue file's directory.");
  }
}

async function readMediaFile(directory, { kind, reference }) {
  const realDirectory = await realpath(directory);
  const filePath = resolve(realDirectory, reference.replaceAll('\\', '/'));
  checkBelowDirectory(realDirectory, filePath);
  const realPath = await realpath(filePath);
  checkBelowDirectory(realDirectory, realPath);
  const stats = await stat(realPath);
  if (!stats.isFile()) throw createMediaError('The path is not a regular file.');
  checkMediaSize(kind, stats.size);
  return readFile(realPath);
}

/** Returns the `readMedia` of a source whose images and documents are below `directory`. */
export function createDirectoryReader(directory) {
  return (file) =>
    readMediaFile(directory, file).catch((error) => {
      if (!error.syscall) throw error;
      throw createMediaError(
        error.code === 'ENOENT' ? 'The file does not exist.' : `The file cannot be read (${error.code}).`,
      );
    });
}
