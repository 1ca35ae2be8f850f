import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { basename, dirname } from 'node:path';
import { runInTransaction } from '../../platform/database/transaction.js';
import { readDataFile } from '../../platform/dataFiles/readDataFile.js';
import { applyPlan } from './storage/applyPlan.js';
import { createJsonSource, readFileSource } from './catalogueSources.js';
import { MAX_FILE_BYTES } from './validation/limits.js';
import { resolveMediaFiles, storeMediaFiles } from './mediaFiles.js';
import { planImport } from './planning/planImport.js';
import { summarizePlan } from './planning/summarizePlan.js';
import { disableJit, lockImports, runWithLongIdleTimeout } from './storage/queries.js';
import { parseCatalogue } from './validation/parseCatalogue.js';

/**
 * Validates a catalogue source and upserts it by SKU, all or nothing. Returns the result of `summarizePlan`, or
 * throws an InvalidFileError. The options are:
 * - `baseDirectory`, which holds the images and documents. Without it only HTTPS URLs are accepted.
 * - `isPreview`, which validates and compares but writes nothing.
 * - `onProgress({ stage, completedCount?, totalCount? })`.
 * - `shouldApply(summary)`, which returns false to write nothing.
 * - `onApplied(transaction, summary)`, which runs before the commit.
 */
export async function importSource({ pool, clock }, { input, problems, notes }, options = {}) {
  const { baseDirectory, isPreview, onProgress = () => {}, shouldApply = () => true, onApplied } = options;
  const run = { baseDirectory, problems, onProgress, today: getUkClock(clock.now()).date };
  const catalogue = parseCatalogue(input, problems);
  const mediaFiles = await resolveMediaFiles(pool, catalogue, run);
  const summarize = (plan) => summarizePlan(plan, { notes, newMediaCount: mediaFiles.length });
  if (isPreview) return summarize(await planImport(pool, catalogue, run));

  return runInTransaction(pool, async (transaction) => {
    await lockImports(transaction);
    await disableJit(transaction);
    const plan = await runWithLongIdleTimeout(transaction, () => planImport(transaction, catalogue, run));
    const summary = summarize(plan);
    if (!shouldApply(summary)) return summary;
    await storeMediaFiles(transaction, mediaFiles, run);
    await applyPlan(transaction, plan, onProgress);
    await onApplied?.(transaction, summary);
    return summary;
  });
}

/** Imports `catalogue`, a `{ categories, optionSets, products }` object. */
export function importCatalogue(context, catalogue, options) {
  return importSource(context, createJsonSource(catalogue), options);
}

/** Imports a JSON, CSV or XLSX file, with the images and documents below its directory. */
export async function importCatalogueFile(context, filePath, options) {
  const source = await readFileSource(context.pool, {
    fileName: basename(filePath),
    bytes: await readDataFile(filePath, MAX_FILE_BYTES),
  });
  return importSource(context, source, { ...options, baseDirectory: dirname(filePath) });
}
