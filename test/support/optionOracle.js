/** A brute-force model of the option rules, written from docs/options.md and sharing no code with the engine. */
import fc from 'fast-check';

const generateChoiceIndexes = (maxLength) => fc.array(fc.nat(), { maxLength });

const choiceArbitrary = fc.record({
  priceDeltaPence: fc.constantFrom(-700, -300, 0, 0, 500, 500, 1200),
  excludes: fc.oneof(fc.constant([]), generateChoiceIndexes(2)),
  requiresAnyOf: fc.oneof({ arbitrary: fc.constant([]), weight: 2 }, generateChoiceIndexes(3)),
});

const optionArbitrary = fc.record({
  kind: fc.constantFrom('select', 'select', 'addon'),
  isRequired: fc.constantFrom(undefined, undefined, true, false),
  hasDefault: fc.boolean(),
  choices: fc.array(choiceArbitrary, { minLength: 2, maxLength: 3 }),
});

function buildProduct(drafts) {
  const ids = drafts.flatMap(({ choices }, optionIndex) =>
    choices.map((_, index) => `c${optionIndex}-${index}`),
  );
  const toIds = (references) => references.map((reference) => ids[reference % ids.length]);
  const options = drafts.map(({ hasDefault, choices, ...option }, optionIndex) => ({
    ...option,
    id: `o${optionIndex}`,
    name: `Option ${optionIndex}`,
    choices: choices.map((choice, index) => {
      const id = `c${optionIndex}-${index}`;
      return {
        id,
        label: `Choice ${id}`,
        priceDeltaPence: choice.priceDeltaPence,
        isDefault: hasDefault && index === 0,
        excludes: toIds(choice.excludes).filter((excludedId) => excludedId !== id),
        requiresAnyOf: toIds(choice.requiresAnyOf),
      };
    }),
  }));
  return { sku: 'GENERATED', priceExVatPence: 1000, images: [], options };
}

/** Choice ids sort in catalogue order. */
export const productArbitrary = fc.array(optionArbitrary, { minLength: 2, maxLength: 5 }).map(buildProduct);

export function listSubsets(items) {
  return items.reduce((subsets, item) => subsets.flatMap((subset) => [subset, [...subset, item]]), [[]]);
}

/** Returns every concatenation of one array from each of `lists`. */
export function listCombinations(lists) {
  return lists.reduce(
    (results, list) => results.flatMap((result) => list.map((ids) => [...result, ...ids])),
    [[]],
  );
}

export function createOracle(product) {
  const entries = new Map(
    product.options.flatMap((option) => option.choices.map((choice) => [choice.id, { option, choice }])),
  );
  const isRequired = (option) => option.isRequired ?? option.kind === 'select';
  const listOptionValues = (option) =>
    listSubsets(option.choices.map((choice) => choice.id)).filter(
      ({ length }) => (length > 0 || !isRequired(option)) && (length < 2 || option.kind === 'addon'),
    );
  const satisfiesConstraints = (ids) =>
    ids.every((id) => {
      const { excludes, requiresAnyOf } = entries.get(id).choice;
      const isChosen = (otherId) => ids.includes(otherId);
      return !excludes.some(isChosen) && (requiresAnyOf.length === 0 || requiresAnyOf.some(isChosen));
    });
  const configurations = listCombinations(product.options.map(listOptionValues)).filter(satisfiesConstraints);
  const getOption = (id) => entries.get(id).option;

  return {
    choiceIds: [...entries.keys()],
    configurations,
    getOption,
    isRequired,
    isSatisfiable: (ids) => configurations.some((valid) => ids.every((id) => valid.includes(id))),
    listOthers: (ids, choiceId) =>
      ids.filter(
        (id) => id !== choiceId && (getOption(id) !== getOption(choiceId) || getOption(id).kind === 'addon'),
      ),
    sumPrices: (ids) => ids.reduce((sum, id) => sum + entries.get(id).choice.priceDeltaPence, 0),
    toSelections: (ids) => ids.map((choiceId) => ({ optionId: getOption(choiceId).id, choiceId })),
  };
}
