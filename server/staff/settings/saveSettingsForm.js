import { parseValue } from '../../platform/dataFiles/schemas.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { assertVersion } from '../../platform/http/versions.js';
import { settingsSchema } from '../../shop/settings/settingsSchema.js';
import { listStoredFields } from './forms/listStoredFields.js';
import { readForm } from './forms/readForm.js';
import { upsertSettingsEdit } from './queries.js';
import { isSectionEqual, runSettingsTransaction, writeSettings } from './settingsStorage.js';

const MAX_SUMMARIZED_ISSUES = 3;

function formatSentence(problem) {
  return `${problem[0].toUpperCase()}${problem.slice(1).replace(', received ', ', not ')}.`;
}

/** Has the interface of `createProblemList`, and throws a 400 with an issue for each invalid control. */
function createFormProblemList(findSource) {
  const issues = [];
  const summaries = [];
  return {
    formatLocation: (path) => findSource(path).label,
    addProblem(path, schemaProblem) {
      const { name, label, isBlank, problem = schemaProblem } = findSource(path);
      const message =
        isBlank && /^(is required|must)/.test(problem) ? 'Fill this in.' : formatSentence(problem);
      issues.push({ parameter: name, message });
      summaries.push(label ? `${label}: ${message}` : message);
    },
    throwProblems() {
      if (issues.length === 0) return;
      const message = ['Nothing was saved.', ...summaries.slice(0, MAX_SUMMARIZED_ISSUES)].join(' ');
      throw new ApiError('invalid_input', { issues: [{ parameter: 'request', message }, ...issues] });
    },
  };
}

/** Saves the posted `values` of `form`. Returns whether they differed from the stored settings. */
export function saveSettingsForm({ pool, clock }, { form, values, staffId, expectedVersion }) {
  const section = form.key;
  return runSettingsTransaction(pool, async (transaction, storedSettings) => {
    const storedValue = storedSettings[section];
    const { value, findSource } = readForm(form, values, storedValue);
    const problems = createFormProblemList(findSource);
    const settings = parseValue(settingsSchema, { [section]: value }, problems);
    problems.throwProblems();
    // This precedes the version check, so that a form submitted twice is not reported as stale.
    if (isSectionEqual(section, settings[section], storedValue)) return false;

    assertVersion(expectedVersion, listStoredFields(form, storedValue));
    await writeSettings(transaction, settings, { storedSettings, problems });
    await upsertSettingsEdit(transaction, {
      section,
      baseValue: storedValue,
      staffId,
      editedAt: clock.now(),
    });
    return true;
  });
}
