import { isDeepStrictEqual } from 'node:util';
import { refreshSearchIndex } from '../../catalogue/search/searchIndex.js';
import { disableJit, lockImports } from '../../catalogue/import/storage/queries.js';
import { runInTransaction } from '../../platform/database/transaction.js';
import { createProblemList, formatPath } from '../../platform/dataFiles/problems.js';
import { parseJson, readDataFile } from '../../platform/dataFiles/readDataFile.js';
import { parseValue } from '../../platform/dataFiles/schemas.js';
import { deleteUnlistedDepots, upsertDepots } from '../../shop/depots/queries.js';
import { checkSettings, REQUIRED_SECTIONS } from '../../shop/settings/checkSettings.js';
import { getSettings, updateSettings } from '../../shop/settings/queries.js';
import { settingsSchema } from '../../shop/settings/settingsSchema.js';
import { listDepotUsage } from './queries.js';

const MAX_FILE_BYTES = 2 ** 20;

/**
 * Validates `input` and replaces the sections that it has, all or nothing.
 * Returns `{ sections, removedDepotIds }`, or throws an InvalidFileError.
 */
export async function importSettings({ pool }, input) {
  const problems = createProblemList(formatPath);
  const settings = parseValue(settingsSchema, input, problems);
  problems.throwProblems();

  return runInTransaction(pool, async (transaction) => {
    await lockImports(transaction);
    const { depots, searchSynonyms } = settings;
    const storedSettings = await getSettings(transaction, [...REQUIRED_SECTIONS, 'searchSynonyms']);
    const removedDepotIds = depots ? await deleteUnlistedDepots(transaction, depots) : [];
    const removedDepots = await listDepotUsage(transaction, removedDepotIds);
    checkSettings(settings, { storedSettings, removedDepots }, problems);

    await upsertDepots(transaction, depots ?? []);
    await updateSettings(transaction, settings);
    if (searchSynonyms && !isDeepStrictEqual(searchSynonyms, storedSettings.searchSynonyms)) {
      await disableJit(transaction);
      await refreshSearchIndex(transaction);
    }
    return { sections: Object.keys(settings), removedDepotIds };
  });
}

export async function importSettingsFile(context, filePath) {
  return importSettings(context, parseJson(await readDataFile(filePath, MAX_FILE_BYTES)));
}
