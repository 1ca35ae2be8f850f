import { basename, dirname } from 'node:path';
import { getUkClock } from '@hobandhatch/domain/shop/calendar.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { applyPlan, applyStockPlan, transferConcurrentOrders } from './applyPlan.js';
import { resolveMediaFiles, storeMediaFiles } from './mediaFiles.js';
import { planImport } from './planning/planImport.js';
import { createJsonSource, openFileSource } from './sources/catalogueSources.js';
import { lockImports, runWithLongIdleTimeout } from './storage/queries.js';
import { recordReplacedValues } from './storage/replacedValues.js';
import { summarizePlan } from './summary/summarizePlan.js';
import { parseCatalogue } from './validation/parseCatalogue.js';

async function parseSource(database, source, today) {
  const { input, problems, notes = [], hasTitles } = await source.readInput(database, today);
  return { catalogue: parseCatalogue(input, problems), problems, notes, hasTitles };
}

async function prepareImport(database, source, settings) {
  const { catalogue, problems, notes, hasTitles } = await parseSource(database, source, settings.today);
  const run = { ...settings, problems, readMedia: source.readMedia };
  const media = await resolveMediaFiles(database, catalogue, run);
  const plan = await planImport(database, catalogue, run);
  const report = await summarizePlan(database, plan, { notes, hasTitles, media });
  return { ...report, plan, run, mediaFiles: media.newFiles };
}

/**
 * Validates a catalogue source and upserts it by SKU, all or nothing. Returns the summary from `summarizePlan`, or
 * throws an InvalidFileError. The source is read under the import lock, since it may build on stored values.
 * The options are:
 * - `isPreview`, which validates and compares but writes nothing.
 * - `lastMovementId`, the last stock movement that the source's counts include. Later ones correct them.
 * - `onProgress({ stage, completedCount?, totalCount? })`.
 * - `confirmPlan(transaction, summary)`, which runs before the first write and returns false to import nothing.
 * - `onApplied(transaction, summary)`, which runs before the commit.
 */
export async function importSource(context, source, options = {}) {
  const { pool, clock } = context;
  const { isPreview, lastMovementId, onProgress = () => {}, confirmPlan = () => true, onApplied } = options;
  const settings = { lastMovementId, onProgress, today: getUkClock(clock.now()).date };
  if (isPreview) return (await prepareImport(pool, source, settings)).summary;

  const result = await runInTransaction(pool, async (transaction) => {
    await lockImports(transaction);
    // The lock keeps the catalogue unchanged, so several connections can read it at once.
    const { plan, run, mediaFiles, summary, replacedHashes } = await runWithLongIdleTimeout(transaction, () =>
      prepareImport(pool, source, settings),
    );
    if (!(await confirmPlan(transaction, summary))) return { summary, extendedSkus: [] };
    await storeMediaFiles(transaction, mediaFiles, run);
    await recordReplacedValues(transaction, replacedHashes, clock.now());
    const extendedSkus = await applyPlan(context, transaction, plan, onProgress);
    await applyStockPlan(context, transaction, plan, lastMovementId);
    await onApplied?.(transaction, summary);
    return { summary, extendedSkus };
  });
  await transferConcurrentOrders(context, result.extendedSkus);
  return result.summary;
}

/** Imports `catalogue`, a `{ categories, optionSets, products }` object. */
export function importCatalogue(context, catalogue, options) {
  return importSource(context, createJsonSource(catalogue), options);
}

/**
 * Imports a JSON, CSV, XLSX or ZIP file. Beside those of `importSource`, the options are `fileName`, and
 * `mediaDirectory`, which is by default the file's directory and is null when only a ZIP file can bring media.
 */
export async function importCatalogueFile(context, filePath, options = {}) {
  const { fileName = basename(filePath), mediaDirectory = dirname(filePath) } = options;
  const source = await openFileSource(filePath, { fileName, mediaDirectory });
  try {
    return await importSource(context, source, options);
  } finally {
    source.close?.();
  }
}
