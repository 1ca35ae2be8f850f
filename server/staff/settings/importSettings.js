import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { createProblemList, formatPath } from '../../platform/dataFiles/problems.js';
import { parseJson, readDataFile } from '../../platform/dataFiles/readDataFile.js';
import { parseValue } from '../../platform/dataFiles/schemas.js';
import { checkRequiredSections } from '../../shop/settings/checkSettings.js';
import { settingsSchema } from '../../shop/settings/settingsSchema.js';
import { deleteSettingsEdits, listSettingsEdits } from './queries.js';
import { isSectionEqual, runSettingsTransaction, writeSettings } from './settingsStorage.js';

const MAX_FILE_BYTES = 2 ** 20;

/** Returns the sections that staff have changed and the file has not. Adds a problem for one changed in both. */
function listKeptSections(edits, { fileSettings, storedSettings, problems }) {
  const keptSections = [];
  for (const { section, baseValue, staffName, editedAt } of edits) {
    const fileValue = fileSettings[section];
    const isStored = (value) => isSectionEqual(section, value, storedSettings[section]);
    if (!fileValue || isStored(fileValue) || isStored(baseValue)) continue;
    keptSections.push(section);
    if (isSectionEqual(section, fileValue, baseValue)) continue;
    problems.addProblem(
      [section],
      `would replace the changes that ${staffName} made in the back office on ${formatDateTime(editedAt)}. ` +
        'Start from the file that /staff/settings offers, leave the section out, or pass --overwrite',
    );
  }
  return keptSections;
}

/**
 * Validates `input` and replaces the sections that it has, all or nothing. Changes made in the back office are
 * replaced only with `shouldOverwrite`. Returns `{ sections, keptSections, removedDepotIds }`, or throws an
 * InvalidFileError.
 */
export async function importSettings({ pool }, input, { shouldOverwrite = false } = {}) {
  const problems = createProblemList(formatPath);
  const fileSettings = parseValue(settingsSchema, input, problems);
  problems.throwProblems();

  return runSettingsTransaction(pool, async (transaction, storedSettings) => {
    checkRequiredSections({ ...storedSettings, ...fileSettings }, problems);
    const edits = shouldOverwrite ? [] : await listSettingsEdits(transaction);
    const keptSections = listKeptSections(edits, { fileSettings, storedSettings, problems });
    const sections = Object.keys(fileSettings).filter((section) => !keptSections.includes(section));
    const settings = Object.fromEntries(sections.map((section) => [section, fileSettings[section]]));

    const removedDepotIds = await writeSettings(transaction, settings, { storedSettings, problems });
    await deleteSettingsEdits(transaction, sections);
    return { sections, keptSections, removedDepotIds };
  });
}

export async function importSettingsFile(context, filePath, options) {
  return importSettings(context, parseJson(await readDataFile(filePath, MAX_FILE_BYTES)), options);
}
