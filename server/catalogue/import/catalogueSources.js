/** A source is `{ input, problems, notes }`: an unvalidated JSON catalogue, its problem list, and remarks for staff. */
import { extname } from 'node:path';
import {
  createFileError,
  createProblemList,
  formatPath,
  quoteValue,
} from '../../platform/dataFiles/problems.js';
import { parseJson } from '../../platform/dataFiles/readDataFile.js';
import { listDepots } from '../../shop/depots/queries.js';
import { FILE_EXTENSIONS } from './validation/limits.js';
import { listStoredCategories } from './storage/readQueries.js';
import { convertSheets } from './spreadsheets/convertSheets.js';

/** Names the variant, product or option set that `path` is in. */
function describeItem(input, [listName, index, field, variantIndex]) {
  const item = input?.[listName]?.[index];
  if (listName === 'optionSets') return typeof item?.id === 'string' && `id ${quoteValue(item.id)}`;
  const sku = (field === 'variants' && item.variants?.[variantIndex]?.sku) || item?.sku;
  return typeof sku === 'string' && `SKU ${quoteValue(sku)}`;
}

export function createJsonSource(input) {
  const problems = createProblemList((path) => {
    const itemName = describeItem(input, path);
    return itemName ? `${formatPath(path)} (${itemName})` : formatPath(path);
  });
  return { input, problems, notes: [] };
}

export async function readFileSource(database, { fileName, bytes }) {
  const extension = extname(fileName).toLowerCase();
  if (!FILE_EXTENSIONS.includes(extension)) {
    throw createFileError(
      `its name must end in one of ${FILE_EXTENSIONS.join(', ')}, received ${quoteValue(fileName)}`,
    );
  }
  if (bytes.length === 0) throw createFileError('it is empty');
  if (extension === '.json') return createJsonSource(parseJson(bytes));

  const { readSheets } = await (extension === '.xlsx'
    ? import('./spreadsheets/readWorkbook.js')
    : import('./spreadsheets/readCsv.js'));
  const shop = { depots: await listDepots(database), storedCategories: await listStoredCategories(database) };
  return convertSheets(await readSheets(bytes), shop);
}
