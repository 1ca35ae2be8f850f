import { readFile, stat } from 'node:fs/promises';
import { createFileError } from './problems.js';

/** Returns the bytes of `filePath`. A file over `limitBytes` is refused without being read. */
export async function readDataFile(filePath, limitBytes) {
  try {
    const { size } = await stat(filePath);
    if (size > limitBytes) {
      throw createFileError(
        `its size is ${Math.ceil(size / 2 ** 20)} MB; the limit is ${limitBytes / 2 ** 20} MB`,
      );
    }
    return await readFile(filePath);
  } catch (error) {
    if (!error.syscall) throw error;
    throw createFileError(
      `${filePath} ${error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`}`,
    );
  }
}

export function parseJson(bytes) {
  const text = new TextDecoder().decode(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    const cause = error.message
      .replace(/position (\d+).*/, (match, offset) => `line ${text.slice(0, offset).split('\n').length}`)
      .replace(/[\s\0]+/g, ' ');
    throw createFileError(`it is not valid JSON (${cause})`);
  }
}
