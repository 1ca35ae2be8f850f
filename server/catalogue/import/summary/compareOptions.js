import { formatPence } from '@hobandhatch/domain/platform/money.js';
import {
  CHOICE_COLUMNS,
  COLUMNS_BY_KIND,
  KIND_COLUMN,
  MESSAGE_COLUMN,
  PRICE_DELTA_COLUMN,
  RULE_FIELDS,
} from '../spreadsheets/columns/optionColumns.js';
import { getFieldLabel } from '../spreadsheets/columns/sheetKinds.js';
import { compareLists, compareValues } from './compareLists.js';
import { formatColumnValue, formatList } from './formatValues.js';

/** Returns the labels of `choiceIds`. One that is not among `options` shows as its id. */
export function formatChoiceIds(choiceIds, options) {
  const choices = options.flatMap((option) => option.choices);
  return formatList(
    choiceIds?.map((choiceId) => choices.find(({ id }) => id === choiceId)?.label ?? choiceId),
  );
}

function formatCharge({ productSku, productQty = 1, priceDeltaPence, pricePerStepPence }) {
  if (productSku) return `adds ${productQty} × ${productSku}`;
  if (pricePerStepPence) return `${formatPence(pricePerStepPence)} a step`;
  return priceDeltaPence ? formatPence(priceDeltaPence) : undefined;
}

const appendCharge = (text, item) => (formatCharge(item) ? `${text} (${formatCharge(item)})` : text);

/** Returns "Tick any: Castors (£48.00), Gas hose (adds 1 × HOSE-1)". */
export function formatOption(option) {
  const kind = KIND_COLUMN.formatValue(option.kind);
  if (option.choices.length === 0) return appendCharge(kind, option);
  return `${kind}: ${formatList(option.choices.map((choice) => appendCharge(choice.label, choice)))}`;
}

function* compareColumns(definitions, before, after, name) {
  for (const definition of definitions) {
    const label = definition === PRICE_DELTA_COLUMN ? name : `${name}, ${definition.headings[0]}`;
    const values = [before, after].map((item) => formatColumnValue(definition, item));
    yield* compareValues(`${after.id}.${definition.field}`, label, ...values);
  }
}

function* compareChoices(before, after, knownOptions) {
  yield* compareColumns([...CHOICE_COLUMNS, MESSAGE_COLUMN], before, after, after.label);
  for (const field of RULE_FIELDS) {
    const values = [before, after].map((choice) => formatChoiceIds(choice[field], knownOptions));
    yield* compareValues(`${after.id}.${field}`, `${after.label}, ${getFieldLabel(field)}`, ...values);
  }
}

function* compareQuestions(before, after, knownOptions) {
  yield* compareColumns(COLUMNS_BY_KIND[after.kind], before, after, after.name);
  yield* compareLists(before.choices, after.choices, {
    getKey: ({ id }) => `${after.id}/${id}`,
    getLabel: ({ label }) => `${after.name}: ${label}`,
    formatItem: (choice) => formatCharge(choice) ?? 'offered',
    compareItems: (beforeChoice, afterChoice) => compareChoices(beforeChoice, afterChoice, knownOptions),
  });
}

/** Yields the differences between two lists of options. `otherOptions` are those that their rules may also name. */
export function compareOptions(beforeOptions, afterOptions, otherOptions) {
  const knownOptions = [...afterOptions, ...beforeOptions, ...otherOptions];
  return compareLists(beforeOptions, afterOptions, {
    getKey: ({ id }) => id,
    getLabel: ({ name }) => name,
    formatItem: formatOption,
    compareItems: (before, after) => compareQuestions(before, after, knownOptions),
  });
}
