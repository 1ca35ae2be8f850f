import { RULE_FIELDS } from '../../import/spreadsheets/columns/optionColumns.js';
import {
  formatChoiceReference,
  formatIdPath,
  LIST_SEPARATOR,
} from '../../import/spreadsheets/columns/references.js';

const getOwnerFields = ({ sku, id, name }) => ({ setName: sku ?? name, setId: id });

/** Yields the rows of the Options sheet. Only the first row of a question has its details. */
export function* listOptionRecords(owners) {
  for (const owner of owners) {
    for (const option of owner.options ?? []) {
      const { id, name, kind, choices } = option;
      if (choices.length === 0) yield { ...getOwnerFields(owner), ...option, id: formatIdPath(id) };
      for (const [index, choice] of choices.entries()) {
        const question = index === 0 ? option : { name, kind };
        yield Object.assign(getOwnerFields(owner), question, choice, { id: formatIdPath(id, choice.id) });
      }
    }
  }
}

/** Returns a Map from the id of each set to its product with the first SKU, whose choices its rules may name. */
function mapSetUsers(products) {
  const users = products
    .filter(({ optionSetIds }) => optionSetIds)
    .sort((left, right) => (left.sku < right.sku ? 1 : -1));
  return new Map(users.flatMap((product) => product.optionSetIds.map((id) => [id, product])));
}

function listChoiceRules(choice, knownOptions) {
  const rules = RULE_FIELDS.filter((field) => choice[field]?.length > 0).map((ruleField) => ({
    ruleField,
    choiceNames: choice[ruleField].map((id) => formatChoiceReference(knownOptions, id)).join(LIST_SEPARATOR),
  }));
  const { constraintMessage } = choice;
  return constraintMessage ? [{ ...rules[0], constraintMessage }, ...rules.slice(1)] : rules;
}

/** Yields the rows of the Rules sheet. */
export function* listRuleRecords({ optionSets, products }, { listOptions }) {
  const usersBySetId = mapSetUsers(products);
  for (const owner of [...optionSets, ...products].filter(({ options }) => options)) {
    const knownOptions = listOptions(usersBySetId.get(owner.id) ?? owner);
    for (const choice of owner.options.flatMap(({ choices }) => choices)) {
      for (const rule of listChoiceRules(choice, knownOptions))
        yield { ...getOwnerFields(owner), when: formatChoiceReference(owner.options, choice.id), ...rule };
    }
  }
}
