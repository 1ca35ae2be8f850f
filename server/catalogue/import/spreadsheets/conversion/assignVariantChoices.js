/** A choice cell is one cell of a "Choice:" column: `{ member, heading, name, cell }`. */
import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import { createCellError, isNoValueCell, normalizeLabel, parseLine } from '../cells/textCells.js';
import { CHOICE_PREFIX, FAMILY_COLUMN } from '../columns/productColumns.js';
import { addCellProblem, catchCellError, listPrefixedCells } from '../tables/rows.js';
import {
  ensureOptions,
  listOptions,
  listStoredOptions,
  listStoredVariants,
  recordOrigin,
} from './createConversion.js';
import { groupItems } from './groupItems.js';
import { deriveId, listOptionIds } from './ids.js';
import { inferSupply } from './inferSupply.js';

const isSameLabel = (left, right) => left === right || normalizeLabel(left) === normalizeLabel(right);
const findById = (items, item) => items.find(({ id }) => id === item?.id);
const findByLabel = (option, label) => option?.choices.find((choice) => isSameLabel(choice.label, label));

function getStoredChoiceIds({ stored, familySku, formerFamilySku }) {
  return familySku === formerFamilySku ? stored.choiceIds : [];
}

function findStoredChoice(storedOption, member) {
  return storedOption?.choices.find(({ id }) => getStoredChoiceIds(member).includes(id));
}

function isStoredChoice(storedOption, { member, cell }) {
  const storedChoice = findStoredChoice(storedOption, member);
  return storedChoice !== undefined && isSameLabel(storedChoice.label, cell);
}

function deriveOwnId({ conversion, product, storedOptions }, names) {
  return deriveId(names, new Set(listOptionIds([...listOptions(conversion, product), ...storedOptions])));
}

/** Finds the stored option of a column by its name or, when only the heading was reworded, by its cells. */
function findStoredOption({ storedOptions, storedVariants, questionKeys }, choiceCells) {
  const isUsed = ({ choices }) => choices.some(({ id }) => storedVariants[0]?.choiceIds.includes(id));
  const variantOptions = storedOptions.filter(isUsed);
  const isReworded = (option) =>
    !questionKeys.has(normalizeLabel(option.name)) &&
    choiceCells.every((choiceCell) => isStoredChoice(option, choiceCell));
  return (
    variantOptions.find(({ name }) => isSameLabel(name, choiceCells[0].name)) ??
    variantOptions.find(isReworded)
  );
}

function resolveOption(scope, { member, heading, name }, storedOption) {
  const { conversion, product } = scope;
  const options = listOptions(conversion, product);
  const option =
    findById(options, storedOption) ?? options.find((candidate) => isSameLabel(candidate.name, name));
  if (!option) {
    const newOption = { id: deriveOwnId(scope, [name]), name, kind: 'select', choices: [] };
    product.options.splice(scope.newOptionCount++, 0, newOption);
    return recordOrigin(conversion, newOption, member.row, heading);
  }
  if (storedOption && !isSameLabel(storedOption.name, name) && product.options.includes(option))
    option.name = name;
  return option;
}

/** A choice is reworded when every variant that has it gives the same new label. */
function isRewording({ storedVariants }, { choiceCells }, { id }, label) {
  const hasLabel = ({ sku }) =>
    choiceCells.some(({ member, cell }) => member.product.sku === sku && isSameLabel(cell, label));
  return storedVariants.filter(({ choiceIds }) => choiceIds.includes(id)).every(hasLabel);
}

function resolveChoice(scope, column, choiceCell) {
  const { option, storedOption } = column;
  const { member, heading, cell } = choiceCell;
  const formerChoice = findById(option.choices, findStoredChoice(storedOption, member));
  if (formerChoice && isStoredChoice(storedOption, choiceCell)) return formerChoice;
  const label = parseLine(cell);
  const storedChoice = findByLabel(storedOption, label);
  const knownChoice = findByLabel(option, label) ?? findById(option.choices, storedChoice);
  if (knownChoice) return knownChoice;
  if (!scope.product.options.includes(option))
    throw createCellError(label, `is not a choice of ${quoteValue(option.name)}. Add it to that option set`);

  const wording = { label, ...inferSupply(option.name, label) };
  if (formerChoice && isRewording(scope, column, formerChoice, label))
    return Object.assign(formerChoice, wording);
  const choice = structuredClone(storedChoice) ?? { id: deriveOwnId(scope, [option.id, label]), ...wording };
  option.choices.push(choice);
  return recordOrigin(scope.conversion, choice, member.row, heading);
}

function setVariantChoice({ conversion, product }, { product: variant }, option, choice) {
  if (variant.choiceIds.includes(choice.id)) return;
  const listSelected = ({ choices }) => choices.filter(({ id }) => variant.choiceIds.includes(id));
  variant.choiceIds = listOptions(conversion, product)
    .flatMap((candidate) => (candidate === option ? choice : listSelected(candidate)))
    .map(({ id }) => id);
}

function assignColumn(scope, cells) {
  const storedOption = findStoredOption(scope, cells);
  const choiceCells = cells.filter(
    (choiceCell) => !isNoValueCell(choiceCell.cell) || isStoredChoice(storedOption, choiceCell),
  );
  if (choiceCells.length === 0) return;
  const option = resolveOption(scope, choiceCells[0], storedOption);
  for (const choiceCell of choiceCells) {
    const choice = catchCellError(choiceCell.member.row, choiceCell.heading, () =>
      resolveChoice(scope, { option, storedOption, choiceCells }, choiceCell),
    );
    if (choice) setVariantChoice(scope, choiceCell.member, option, choice);
  }
  for (const { row, product } of scope.members) {
    if (!option.choices.some(({ id }) => product.choiceIds.includes(id)))
      addCellProblem(
        row,
        choiceCells[0].heading,
        `is required, because row ${choiceCells[0].member.row.rowNumber} of this family has it`,
      );
  }
}

/** Removes each choice whose variants have all moved to others, unless an Options sheet lists it. */
function removeVacatedChoices({ conversion, product, members, storedVariants }) {
  const variantsBySku = new Map(
    [...storedVariants, ...members.map((member) => member.product)].map((variant) => [variant.sku, variant]),
  );
  const usedIds = new Set([...variantsBySku.values()].flatMap(({ choiceIds }) => choiceIds));
  const vacatedIds = storedVariants.flatMap(({ choiceIds }) => choiceIds).filter((id) => !usedIds.has(id));
  for (const option of product.options)
    option.choices = option.choices.filter(
      (choice) => !vacatedIds.includes(choice.id) || conversion.origins.has(choice),
    );
}

/** Sets the `choiceIds` of a family's members from their "Choice:" cells, adding the options and choices it lacks. */
export function assignVariantChoices(conversion, { product, members }) {
  const cells = members.flatMap((member) =>
    listPrefixedCells(member.row, CHOICE_PREFIX).map((cell) => ({ ...cell, member })),
  );
  const cellsByQuestion = groupItems(cells, ({ name }) => normalizeLabel(name));
  ensureOptions(conversion, product);
  const scope = {
    conversion,
    product,
    members,
    storedOptions: listStoredOptions(conversion, product),
    storedVariants: listStoredVariants(conversion, product),
    questionKeys: new Set(cellsByQuestion.keys()),
    newOptionCount: 0,
  };
  for (const member of members) member.product.choiceIds = getStoredChoiceIds(member);
  for (const columnCells of cellsByQuestion.values()) assignColumn(scope, columnCells);
  removeVacatedChoices(scope);
  if (
    members.length > 0 &&
    members.every((member) => member.product.choiceIds.length === 0) &&
    cells.every(({ cell }) => isNoValueCell(cell))
  )
    addCellProblem(
      members[0].row,
      FAMILY_COLUMN,
      'a variant needs a value in a column such as "Choice: Gas type"',
    );
}
