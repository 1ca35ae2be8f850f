/** Reports the problems that validation finds in a converted catalogue by sheet, row and column, in a sheet's terms. */
import { createProblemList, quoteValue } from '../../../../platform/dataFiles/problems.js';
import { findProductColumn } from '../columns/productColumns.js';
import { CATEGORY_SHEET, getFieldLabel, PRODUCT_SHEET } from '../columns/sheetKinds.js';
import { formatCellLocation, getHeading } from '../tables/rows.js';
import { listOptions } from './createConversion.js';

const PRODUCT_PREFIX_PATTERN = /^in SKU "(.+?)", /;
/** The options engine names the subject of a message as `choice "lpg"`, `option id "gas"` or `variant "HB-1"`. */
const SUBJECT_PATTERN = /\b(choice|option|variant)s?(?: id)? "(.+?)"/;
/** The invalid field, by the wording of the message. */
const PROBLEM_FIELDS = [
  [/links product/, 'productSku'],
  [/negative unit price/, 'priceDeltaPence'],
  [/default/, 'isDefault'],
  [/has min/, 'min'],
  [/required select/, 'kind'],
  [/ id "/, 'id'],
];
const RULE_FAULT_PATTERN = /never be selected|names unknown choice/;
const NAME_FIELDS = { choice: 'label', option: 'name', variant: 'choiceIds' };

function findHeading(origin, field, key) {
  const { kind, columnsByDefinition, prefixedColumns } = origin.table;
  if (field === 'choiceIds') return prefixedColumns[0]?.heading;
  const columns = [...kind.columns, ...columnsByDefinition.keys()].filter((column) => column.field === field);
  const definition =
    columns.find((column) => column.key === key) ??
    columns[0] ??
    (kind === PRODUCT_SHEET && findProductColumn(field));
  if (definition) return getHeading(origin, definition);
  return kind === CATEGORY_SHEET || field === 'options'
    ? getHeading(origin, kind.columns[0])
    : getFieldLabel(field);
}

function formatFieldLocation(origin, [field, key]) {
  return formatCellLocation(origin, origin.heading ?? (field && findHeading(origin, field, key)));
}

/** Locates `path` at the innermost object on it that came from a row. */
function formatPathLocation({ input, origins }, path) {
  let item = input;
  let location = 'file';
  for (const [index, key] of path.entries()) {
    item = item?.[key];
    if (origins.has(item)) location = formatFieldLocation(origins.get(item), path.slice(index + 1));
  }
  return location;
}

/** Returns the `{ choice, option, variant }` lists of the product or set that a message is about. */
function listSubjects(conversion, [listName, index], message) {
  const [, sku] = PRODUCT_PREFIX_PATTERN.exec(message) ?? [];
  const owner = sku ? (conversion.productsBySku.get(sku) ?? { sku }) : conversion.input[listName][index];
  const option = [owner, conversion.input[listName][index]].flatMap((item) => listOptions(conversion, item));
  return { option, choice: option.flatMap(({ choices }) => choices), variant: owner.variants ?? [] };
}

function locateSubject({ origins, ruleOrigins }, subjects, message) {
  const [, noun, id] = SUBJECT_PATTERN.exec(message);
  const subject = subjects[noun].find((item) => (item.sku ?? item.id) === id);
  if (RULE_FAULT_PATTERN.test(message) && ruleOrigins.has(subject))
    return formatFieldLocation(ruleOrigins.get(subject), ['choiceNames']);
  const [, field = NAME_FIELDS[noun]] = PROBLEM_FIELDS.find(([pattern]) => pattern.test(message)) ?? [];
  return origins.has(subject) ? formatFieldLocation(origins.get(subject), [field]) : undefined;
}

/** Replaces the ids of choices and options with their wording, and JSON field names with headings. */
function translateMessage(message, { choice = [], option = [] } = {}) {
  const namesById = new Map([...option, ...choice].map(({ id, name, label }) => [`"${id}"`, name ?? label]));
  return message.replace(/(?:id )?"(?:\\.|[^"])*"?|\b[a-z]+[A-Z]\w+|excludes(?= of)/g, (term) => {
    const name = namesById.get(term) ?? getFieldLabel(term);
    return name ? quoteValue(name) : term;
  });
}

/** Returns a problem list that keeps the first problem of each cell, because a later one follows from it. */
export function createSheetProblems(conversion) {
  const problems = createProblemList((path) => formatPathLocation(conversion, path));
  const locations = new Set();
  function addLocatedProblem(location, message) {
    if (!locations.has(location)) problems.addLocatedProblem(location, message);
    locations.add(location);
  }
  function addProblem(path, message) {
    const subjects = SUBJECT_PATTERN.test(message) ? listSubjects(conversion, path, message) : undefined;
    const location = subjects && locateSubject(conversion, subjects, message);
    addLocatedProblem(location ?? problems.formatLocation(path), translateMessage(message, subjects));
  }
  return { ...problems, addLocatedProblem, addProblem };
}
