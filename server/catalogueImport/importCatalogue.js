import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { runInTransaction } from '../database/transaction.js';
import { createProblemList, formatPath, quoteValue } from '../dataFiles/problems.js';
import { parseJson, readDataFile } from '../dataFiles/readDataFile.js';
import { applyPlan } from './applyPlan.js';
import { MAX_FILE_BYTES } from './limits.js';
import { resolveMediaFiles, storeMediaFiles } from './mediaFiles.js';
import { planImport } from './planning/planImport.js';
import { lockImports } from './queries.js';
import { parseCatalogue } from './validation/parseCatalogue.js';

function formatJsonLocation(input, path) {
  const sku = path[0] === 'products' && input.products?.[path[1]]?.sku;
  return typeof sku === 'string' ? `${formatPath(path)} (SKU ${quoteValue(sku)})` : formatPath(path);
}

/** Validates `input`, a `{ categories, products }` object, and upserts it by SKU, all or nothing. */
export async function importCatalogue({ pool }, input, options = {}) {
  const { baseDirectory, onProgress = () => {} } = options;
  const problems = createProblemList((path) => formatJsonLocation(input, path));
  const run = { baseDirectory, problems, onProgress };
  const catalogue = parseCatalogue(input, problems);
  const missingMediaFiles = await resolveMediaFiles(pool, catalogue, run);
  return runInTransaction(pool, async (transaction) => {
    await lockImports(transaction);
    const plan = await planImport(transaction, catalogue, run);
    await storeMediaFiles(transaction, missingMediaFiles, run);
    await applyPlan(transaction, plan, onProgress);
    return { productCount: plan.productCount };
  });
}

export async function importCatalogueFile(context, path) {
  const filePath = path instanceof URL ? fileURLToPath(path) : path;
  const input = parseJson(await readDataFile(filePath, MAX_FILE_BYTES));
  return importCatalogue(context, input, { baseDirectory: dirname(filePath) });
}
