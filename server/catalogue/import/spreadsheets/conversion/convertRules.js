import { isDeepStrictEqual } from 'node:util';
import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import { listOptionSetUsers } from '../../storage/readQueries.js';
import { splitNames } from '../cells/listCells.js';
import { createCellError } from '../cells/textCells.js';
import {
  MESSAGE_COLUMN,
  RULE_CHOICES_COLUMN,
  RULE_COLUMN,
  RULE_FIELDS,
  WHEN_COLUMN,
} from '../columns/optionColumns.js';
import { findChoices } from '../columns/references.js';
import { addCellProblem, catchCellError, hasCell, readCell, readRequiredCell } from '../tables/rows.js';
import {
  ensureOptions,
  getStoredOwner,
  listOptions,
  listStoredOptions,
  loadStoredProducts,
} from './createConversion.js';
import { groupItems } from './groupItems.js';
import { groupRowsByOwner } from './owners.js';

const listChoices = (options) => options.flatMap(({ choices }) => choices);

/**
 * Returns a Map from the id of each of `sets` to one product that uses it. The rules of a set may name the choices
 * of its products, all of which must have them.
 */
async function mapSetUsers(conversion, sets) {
  const storedUsers = await listOptionSetUsers(
    conversion.database,
    sets.map(({ id }) => id),
  );
  const users = [
    ...storedUsers.filter(({ sku }) => !conversion.productsBySku.get(sku)?.optionSetIds),
    ...conversion.input.products.flatMap(({ sku, optionSetIds = [] }) =>
      optionSetIds.map((value) => ({ sku, value })),
    ),
  ];
  // The first SKU wins, as it does in the export.
  const skusBySetId = new Map(
    users.sort((left, right) => (left.sku < right.sku ? 1 : -1)).map(({ sku, value }) => [value, sku]),
  );
  await loadStoredProducts(conversion, [...skusBySetId.values()]);
  return new Map([...skusBySetId].map(([id, sku]) => [id, conversion.productsBySku.get(sku) ?? { sku }]));
}

/** A choice that the file rewords is also found by its stored wording. */
function listMatches({ options, storedOptions }, reference) {
  const choices = findChoices(options, reference);
  if (choices.length > 0) return choices;
  const storedIds = findChoices(storedOptions, reference).map(({ id }) => id);
  return listChoices(options).filter(({ id }) => storedIds.includes(id));
}

function requireChoice(scope, reference) {
  const [choice, ...otherChoices] = listMatches(scope, reference);
  if (otherChoices.length > 0)
    throw createCellError(reference, 'is in several questions. Write "Question: Choice"');
  if (!choice)
    throw createCellError(reference, `is not a choice of ${scope.description}. Write "Question: Choice"`);
  return choice;
}

/** A rule is stored with its When choice, which must be one of `scope` and not only one of `userScope`. */
function readWhen(scope, userScope, row) {
  const reference = readRequiredCell(row, WHEN_COLUMN);
  return (
    reference &&
    catchCellError(row, WHEN_COLUMN, () => {
      if (listMatches(scope, reference).length > 0 || listMatches(userScope, reference).length === 0)
        return requireChoice(scope, reference);
      throw createCellError(
        reference,
        `is not one of the choices that ${scope.description} defines. Swap When and Choices, or change Set`,
      );
    })
  );
}

/** The export writes the id of a choice that it cannot name, as in a set that no product uses. */
function readChoiceIds(scope, row, storedIds) {
  const text = readRequiredCell(row, RULE_CHOICES_COLUMN) ?? '';
  const isKnownName = (reference) =>
    storedIds.includes(reference) || listMatches(scope, reference).length > 0;
  const resolveId = (reference) =>
    storedIds.includes(reference) ? reference : requireChoice(scope, reference).id;
  return catchCellError(row, RULE_CHOICES_COLUMN, () => splitNames(text, isKnownName).map(resolveId)) ?? [];
}

function replaceMessage(choice, rows) {
  if (rows.length > 0 && !rows[0].table.columnsByDefinition.has(MESSAGE_COLUMN)) return;
  const messages = new Set(rows.flatMap((row) => readCell(row, MESSAGE_COLUMN, choice) ?? []));
  if (messages.size > 0) choice.constraintMessage = [...messages].join(' ');
  else if (choice.constraintMessage) delete choice.constraintMessage;
}

/** A row with only a Message explains the rules that other choices have about this one. */
function replaceRules(scope, choice, rows) {
  const isRule = (row) =>
    hasCell(row, RULE_COLUMN) || hasCell(row, RULE_CHOICES_COLUMN) || !hasCell(row, MESSAGE_COLUMN);
  const rowsByField = groupItems(rows.filter(isRule), (row) => readRequiredCell(row, RULE_COLUMN));
  const [firstRow, repeatedRow] = rowsByField.get('requiresAnyOf') ?? [];
  if (repeatedRow) {
    const cause = `a choice can have one "Needs one of" rule, and this one has it in row ${firstRow.rowNumber}`;
    addCellProblem(repeatedRow, RULE_COLUMN, cause);
  }
  for (const field of RULE_FIELDS) {
    const storedIds = choice[field] ?? [];
    const ids = (rowsByField.get(field) ?? []).flatMap((row) => readChoiceIds(scope, row, storedIds));
    if (!isDeepStrictEqual(ids, storedIds)) choice[field] = ids;
  }
  replaceMessage(choice, rows);
}

function convertOwnerRules(conversion, { owner, user = owner, rows = [] }) {
  const description = quoteValue(owner.sku ?? owner.name);
  const options = ensureOptions(conversion, owner);
  const storedOptions = getStoredOwner(conversion, owner)?.options ?? [];
  const userScope = {
    options: listOptions(conversion, user),
    storedOptions: listStoredOptions(conversion, user),
    description: user === owner ? description : `${description} or of its product ${quoteValue(user.sku)}`,
  };
  const rowsByChoice = groupItems(rows, (row) =>
    readWhen({ options, storedOptions, description }, userScope, row),
  );
  for (const choice of listChoices(options)) replaceRules(userScope, choice, rowsByChoice.get(choice) ?? []);
  for (const [choice, [{ table, rowNumber }]] of rowsByChoice)
    conversion.ruleOrigins.set(choice, { table, rowNumber });
}

/** Replaces the rules of each owner in the `rows` of Rules sheets. Those of `optionOwners` without a row have none. */
export async function convertRules(conversion, rows, optionOwners) {
  const rowsByOwner = await groupRowsByOwner(conversion, rows);
  const usersBySetId = await mapSetUsers(
    conversion,
    [...rowsByOwner.keys()].filter(({ id }) => id),
  );
  for (const owner of new Set([...optionOwners, ...rowsByOwner.keys()]))
    convertOwnerRules(conversion, { owner, user: usersBySetId.get(owner.id), rows: rowsByOwner.get(owner) });
}
