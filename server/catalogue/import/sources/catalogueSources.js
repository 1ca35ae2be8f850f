/**
 * A source is `{ readInput(database, today), readMedia?({ kind, reference }), close?() }`. `readInput` returns
 * `{ input, problems, notes?, hasTitles? }`: an unvalidated JSON catalogue, its problem list, remarks for staff, and
 * whether it describes products, unlike a price or stock file.
 */
import { extname } from 'node:path';
import {
  createFileError,
  createProblemList,
  formatPath,
  quoteValue,
} from '../../../platform/dataFiles/problems.js';
import { parseJson, readDataFile } from '../../../platform/dataFiles/readDataFile.js';
import { FILE_EXTENSIONS, MAX_BYTES_BY_EXTENSION } from '../validation/limits.js';
import { createDirectoryReader } from './createDirectoryReader.js';

/** Names the variant, product or option set that `path` is in. */
function describeInputItem(input, [listName, index, field, variantIndex]) {
  const item = input?.[listName]?.[index];
  if (listName === 'optionSets') return typeof item?.id === 'string' && `id ${quoteValue(item.id)}`;
  const sku = (field === 'variants' && item.variants?.[variantIndex]?.sku) || item?.sku;
  return typeof sku === 'string' && `SKU ${quoteValue(sku)}`;
}

/** Returns what `describeInputItem` reads of a list of products or option sets. */
function outlineItems(items) {
  if (!Array.isArray(items)) return undefined;
  return items.map((item) => ({
    id: item?.id,
    sku: item?.sku,
    variants: Array.isArray(item?.variants) && item.variants.map((variant) => ({ sku: variant?.sku })),
  }));
}

function createJsonProblems(outline) {
  return createProblemList((path) => {
    const itemName = describeInputItem(outline, path);
    return itemName ? `${formatPath(path)} (${itemName})` : formatPath(path);
  });
}

/** Gives `content` up when it is read, so that it can be collected once it is parsed. */
function createSingleUseSource(content, readContent) {
  return {
    readInput(database, today) {
      const result = readContent(content, database, today);
      content = undefined;
      return result;
    },
  };
}

function readJsonInput(input) {
  const outline = { products: outlineItems(input?.products), optionSets: outlineItems(input?.optionSets) };
  const hasTitles = Array.isArray(input?.products) && input.products.some((product) => product?.title);
  return { input, problems: createJsonProblems(outline), hasTitles };
}

export const createJsonSource = (input) => createSingleUseSource(input, readJsonInput);

async function parseSource(extension, bytes) {
  if (bytes.length === 0) throw createFileError('it is empty');
  if (extension === '.json') return createJsonSource(parseJson(bytes));

  const { convertSheets } = await import('../spreadsheets/convertSheets.js');
  const { readSheets } = await (extension === '.xlsx'
    ? import('../spreadsheets/workbook/readWorkbook.js')
    : import('../spreadsheets/tables/readCsv.js'));
  return createSingleUseSource(await readSheets(bytes), convertSheets);
}

/** Opens the catalogue or ZIP file at `filePath`. `fileName` gives its format. Other media are in `mediaDirectory`. */
export async function openFileSource(filePath, { fileName, mediaDirectory }) {
  const extension = extname(fileName).toLowerCase();
  if (!FILE_EXTENSIONS.includes(extension)) {
    throw createFileError(
      `its name must end in one of ${FILE_EXTENSIONS.join(', ')}, received ${quoteValue(fileName)}`,
    );
  }
  if (extension === '.zip') {
    const { openArchiveSource } = await import('./openArchiveSource.js');
    return openArchiveSource(filePath, parseSource);
  }
  const source = await parseSource(
    extension,
    await readDataFile(filePath, MAX_BYTES_BY_EXTENSION[extension]),
  );
  return { ...source, readMedia: mediaDirectory && createDirectoryReader(mediaDirectory) };
}
