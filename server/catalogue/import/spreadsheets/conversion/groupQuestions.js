import { isNoValueCell, normalizeLabel } from '../cells/textCells.js';
import { ID_COLUMN, LABEL_COLUMN, OPTION_VALUE_COLUMNS, QUESTION_COLUMN } from '../columns/optionColumns.js';
import { parseIdPath } from '../columns/references.js';
import { addCellProblem, getCell, hasCell, readCell } from '../tables/rows.js';

/** Returns `[optionId, choiceId]`. A single id is that of the row's choice, if it has one. */
function readIds(row) {
  const text = readCell(row, ID_COLUMN);
  const ids = text ? parseIdPath(text) : [];
  return ids.length === 1 && hasCell(row, LABEL_COLUMN) ? [undefined, ...ids] : ids;
}

/** A row with nothing but its Set, and perhaps a dash, stands for an owner without questions. */
function isPlaceholderRow(row) {
  return OPTION_VALUE_COLUMNS.every(
    (definition) => !hasCell(row, definition) || isNoValueCell(getCell(row, definition)),
  );
}

function findQuestion(questions, { id, key }) {
  const identifiedQuestion = id && questions.find((question) => question.id === id);
  return identifiedQuestion || questions.find((question) => question.key === key && !(id && question.id));
}

/**
 * Groups the `rows` of one owner by ID, or else by Question. An empty Question cell repeats the one above.
 * Returns `[{ id?, key, choices: [{ id?, key, row }] }]`, where a key is the normalized wording.
 */
export function groupQuestions(rows) {
  const questions = [];
  let question;
  for (const row of rows.filter((candidate) => !isPlaceholderRow(candidate))) {
    const [id, choiceId] = readIds(row);
    if (hasCell(row, QUESTION_COLUMN)) {
      const key = normalizeLabel(getCell(row, QUESTION_COLUMN));
      question = findQuestion(questions, { id, key });
      if (!question) questions.push((question = { key, choices: [] }));
      question.id ??= id;
    }
    if (question)
      question.choices.push({ id: choiceId, key: normalizeLabel(getCell(row, LABEL_COLUMN) ?? ''), row });
    else addCellProblem(row, QUESTION_COLUMN, 'is required');
  }
  return questions;
}
