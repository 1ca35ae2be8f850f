import { isNoValueCell, normalizeLabel } from '../cells/textCells.js';
import {
  CHOICE_COLUMNS,
  COLUMNS_BY_KIND,
  ID_COLUMN,
  KIND_COLUMN,
  LABEL_COLUMN,
  LINK_COLUMN,
  OPTION_VALUE_COLUMNS,
  PRICE_DELTA_COLUMN,
} from '../columns/optionColumns.js';
import { addCellProblem, getCell, hasCell, readItem, readSharedCell } from '../tables/rows.js';
import { getStoredOwner, listStoredVariants, recordOrigin } from './createConversion.js';
import { groupQuestions } from './groupQuestions.js';
import { deriveId, listOptionIds } from './ids.js';
import { inferSupply } from './inferSupply.js';
import { groupRowsByOwner } from './owners.js';

const DEFAULT_MAX_TEXT_LENGTH = 50;
const NEGATIVE_CELL_PATTERN = /^\s*(no?|false|0)\s*$/i;

const hasChoices = (kind) => kind === 'select' || kind === 'addon';

/** Returns the stored item of `entry`: the one with its ID, or else one with its wording that no ID claims. */
function findStoredItem({ id, key }, storedItems, { claimedIds }) {
  if (id) return storedItems.find((item) => item.id === id);
  return storedItems.find(
    (item) => !claimedIds.has(item.id) && normalizeLabel(item.name ?? item.label) === key,
  );
}

function assignId(item, entry, names, { usedIds }) {
  item.id = entry.id ?? item.id ?? deriveId(names, usedIds);
  usedIds.add(item.id);
}

function checkRepeats(entries) {
  for (const entry of entries) {
    const isRepeat = ({ id, key }) => (id && entry.id ? id === entry.id : key === entry.key);
    const first = entries.find(isRepeat);
    if (first === entry || !entry.key) continue;
    const isIdRepeat = Boolean(first.id && entry.id);
    const advice = isIdRepeat ? 'Empty the ID of a new choice' : 'Keep one of them';
    addCellProblem(
      entry.row,
      isIdRepeat ? ID_COLUMN : LABEL_COLUMN,
      `repeats row ${first.row.rowNumber}. ${advice}`,
    );
  }
}

function checkUnusedCells(rows, kind) {
  const usedColumns = [...COLUMNS_BY_KIND[kind], ...(hasChoices(kind) ? CHOICE_COLUMNS : [])];
  for (const definition of OPTION_VALUE_COLUMNS.filter((column) => !usedColumns.includes(column))) {
    for (const row of rows) {
      const cell = getCell(row, definition);
      if (cell === undefined || isNoValueCell(cell) || NEGATIVE_CELL_PATTERN.test(cell)) continue;
      const advice = definition === PRICE_DELTA_COLUMN ? '. Add a "Price per step" column' : '';
      addCellProblem(
        row,
        definition,
        `does not apply to a "${KIND_COLUMN.formatValue(kind)}" question${advice}`,
      );
    }
  }
}

function buildChoice(scope, entry, option) {
  const { row } = entry;
  const stored = findStoredItem(entry, entry.id ? scope.storedChoices : option.choices, scope);
  const choice = readItem([row], CHOICE_COLUMNS, stored);
  // A link replaces a stored extra price, even in a sheet without that column.
  if (hasCell(row, LINK_COLUMN) && choice.productSku && !hasCell(row, PRICE_DELTA_COLUMN))
    choice.priceDeltaPence = 0;
  assignId(choice, entry, [option.id, choice.label], scope);
  // An exported row has an ID, and states its supply in its own cells.
  const impliedSupply = !entry.id && inferSupply(option.name, choice.label);
  return recordOrigin(scope.conversion, { ...impliedSupply, ...choice }, row);
}

function buildOption(scope, question) {
  const rows = question.choices.map(({ row }) => row);
  const stored = findStoredItem(question, scope.storedOptions, scope);
  const kind = readSharedCell(rows, KIND_COLUMN) ?? stored?.kind;
  if (!kind)
    return void addCellProblem(rows[0], KIND_COLUMN, 'is required: Pick one, Tick any, Text or Number');
  checkUnusedCells(rows, kind);

  const hasSameFields = COLUMNS_BY_KIND[stored?.kind] === COLUMNS_BY_KIND[kind];
  const option = {
    choices: [],
    ...readItem(rows, COLUMNS_BY_KIND[kind], hasSameFields ? stored : { id: stored?.id }),
    kind,
  };
  // The ids in a set must differ from those in the products and other sets that it is used with.
  assignId(option, question, [scope.owner.id ?? '', option.name], scope);
  if (kind === 'text') option.maxLength ??= DEFAULT_MAX_TEXT_LENGTH;
  if (hasChoices(kind)) {
    checkRepeats(question.choices);
    option.choices = question.choices.map((entry) => buildChoice(scope, entry, option));
  }
  return recordOrigin(scope.conversion, option, rows[0]);
}

/** The "Choice:" columns of a Products sheet define these, so an Options sheet need not repeat them. */
function restoreVariantOptions({ conversion, owner, storedOptions }) {
  const choiceIds = new Set(listStoredVariants(conversion, owner).flatMap((variant) => variant.choiceIds));
  for (const [index, option] of storedOptions.entries()) {
    const isOmitted = !owner.options.some(({ id }) => id === option.id);
    if (isOmitted && option.choices.some(({ id }) => choiceIds.has(id)))
      owner.options.splice(index, 0, structuredClone(option));
  }
}

function replaceOptions(conversion, owner, rows) {
  const questions = groupQuestions(rows);
  const storedOptions = getStoredOwner(conversion, owner)?.options ?? [];
  const claimedIds = new Set(listOptionIds(questions));
  const scope = {
    conversion,
    owner,
    storedOptions,
    storedChoices: storedOptions.flatMap(({ choices }) => choices),
    claimedIds,
    usedIds: new Set([...claimedIds, ...listOptionIds(storedOptions)]),
  };
  owner.options = questions.flatMap((question) => buildOption(scope, question) ?? []);
  restoreVariantOptions(scope);
}

/** Replaces the options of each set or product in the `rows` of Options sheets, and returns those owners. */
export async function convertOptions(conversion, rows) {
  const rowsByOwner = await groupRowsByOwner(conversion, rows);
  for (const [owner, ownerRows] of rowsByOwner) replaceOptions(conversion, owner, ownerRows);
  return [...rowsByOwner.keys()];
}
