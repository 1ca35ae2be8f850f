/** The text by which a cell refers to a category, an option set or a choice. */
import { normalizeLabel } from '../cells/textCells.js';

export const LIST_SEPARATOR = ' | ';
const SEPARATOR_PATTERN = /[|\r\n]/;

/** Returns "Cooking > Fryers" for the category `id`. */
export function formatCategoryPath(id, categoriesById) {
  const { name, parentId } = categoriesById.get(id);
  return parentId ? `${formatCategoryPath(parentId, categoriesById)} > ${name}` : name;
}

/** Returns a Map from the id of each set to its name, or to its id where the name would not identify it. */
export function mapSetReferences(optionSets) {
  const countsByName = new Map();
  for (const { name } of optionSets)
    countsByName.set(normalizeLabel(name), (countsByName.get(normalizeLabel(name)) ?? 0) + 1);
  const isIdentifying = (name) =>
    countsByName.get(normalizeLabel(name)) === 1 && !SEPARATOR_PATTERN.test(name);
  return new Map(optionSets.map(({ id, name }) => [id, isIdentifying(name) ? name : id]));
}

const formatChoiceName = (option, choice) => `${option.name}: ${choice.label}`;

/** Returns the choices of `options` that `reference` names: as "Question: Choice", or else by id or by label. */
export function findChoices(options, reference) {
  const key = normalizeLabel(reference);
  const predicates = [
    (choice, option) => normalizeLabel(formatChoiceName(option, choice)) === key,
    (choice) => choice.id === reference,
    (choice) => normalizeLabel(choice.label) === key,
  ];
  for (const isMatch of predicates) {
    const choices = options.flatMap((option) => option.choices.filter((choice) => isMatch(choice, option)));
    if (choices.length > 0) return choices;
  }
  return [];
}

/** Returns "Question: Choice", or `choiceId` where that would not identify it among `options`. */
export function formatChoiceReference(options, choiceId) {
  const isChoice = ({ id }) => id === choiceId;
  const option = options.find(({ choices }) => choices.some(isChoice));
  const name = option && formatChoiceName(option, option.choices.find(isChoice));
  return name && !SEPARATOR_PATTERN.test(name) && findChoices(options, name).length === 1 ? name : choiceId;
}

/** Joins the ids of an option and its choice with a slash. A slash or percent sign within an id is escaped. */
export function formatIdPath(...ids) {
  return ids.map((id) => id.replace(/[%/]/g, encodeURIComponent)).join('/');
}

export function parseIdPath(text) {
  return text.split('/').map((id) => id.trim().replace(/%2[5F]/g, decodeURIComponent));
}
