/** A brute-force model of the option rules, written from docs/options.md and sharing no code with the engine. */

const SUPPLIES = ['plug', 'singlePhase', 'threePhase'];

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

const isRequired = (option) => option.isRequired ?? option.kind === 'select';
const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

/** A quote-only price is Infinity. */
function getPrice({ priceExVatPence, sale }, date) {
  if (priceExVatPence === null) return Infinity;
  const isActive = sale && !(date < sale.startsOn) && !(date > sale.endsOn);
  return isActive ? sale.priceExVatPence : priceExVatPence;
}

function listOptionValues(option) {
  return listSubsets(option.choices.map((choice) => choice.id)).filter(
    ({ length }) => (length > 0 || !isRequired(option)) && (length < 2 || option.kind === 'addon'),
  );
}

/** Describes a list of choice ids of `source`: its variants, price, size and supply. */
function createItemModel(source, entries, date) {
  const isVariantChoice = (id) =>
    entries.get(id).option.choices.some((choice) => source.variants[0]?.choiceIds.includes(choice.id));
  const listVariants = (ids) =>
    source.variants.filter(
      (variant) =>
        !variant.isDiscontinued && ids.filter(isVariantChoice).every((id) => variant.choiceIds.includes(id)),
    );
  const findLinked = (id) =>
    source.linkedProducts.find(({ sku }) => sku === entries.get(id).choice.productSku);
  const getChoicePrice = (id) => {
    const { priceDeltaPence, productQty = 1 } = entries.get(id).choice;
    return findLinked(id) ? getPrice(findLinked(id), date) * productQty : priceDeltaPence;
  };
  const getVariantPrice = (variant) =>
    getPrice(
      variant.priceExVatPence === undefined ? { ...source, sale: variant.sale ?? source.sale } : variant,
      date,
    );
  /** Returns the base value of `field`, and the entries that apply on top of it. */
  const splitField = (ids, field) => {
    const ownValue = listVariants(ids)[0]?.[field];
    const appliedIds = ownValue ? ids.filter((id) => !isVariantChoice(id)) : ids;
    return [ownValue ?? source[field], appliedIds.map((id) => entries.get(id))];
  };
  return {
    listVariants,
    findLinked,
    calculatePrice: (ids) =>
      (source.variants.length > 0
        ? Math.min(...listVariants(ids).map(getVariantPrice))
        : getPrice(source, date)) + sumValues(ids.filter((id) => !isVariantChoice(id)).map(getChoicePrice)),
    calculateSize(ids) {
      const [size, applied] = splitField(ids, 'dimensionsMm');
      return { ...size, w: size.w + sumValues(applied.map(({ choice }) => choice.widthDeltaMm ?? 0)) };
    },
    calculateSupply(ids) {
      const [base, applied] = splitField(ids, 'electricalSupply');
      const isReplaced = applied.some(
        ({ option, choice }) => option.kind === 'select' && choice.electricalSupply,
      );
      const supplies = [
        isReplaced ? undefined : base,
        ...applied.map(({ choice }) => choice.electricalSupply),
      ];
      return SUPPLIES.findLast((supply) => supplies.includes(supply));
    },
  };
}

/** Enumerates the valid configurations of `source`, the input of `assembleProduct`, priced on `date`. */
export function createOracle(source, date) {
  const options = [source, ...source.optionSets].flatMap((owner) => owner.options);
  const entries = new Map(
    options.flatMap((option) => option.choices.map((choice) => [choice.id, { option, choice }])),
  );
  const model = createItemModel(source, entries, date);
  const isWithdrawn = (id) => Boolean(model.findLinked(id)?.isDiscontinued);
  const satisfiesConstraints = (ids) =>
    ids.every((id) => {
      const { excludes, requiresAnyOf } = entries.get(id).choice;
      const isChosen = (otherId) => ids.includes(otherId);
      return (
        !isWithdrawn(id) &&
        !excludes.some(isChosen) &&
        (requiresAnyOf.length === 0 || requiresAnyOf.some(isChosen))
      );
    });
  const configurations = listCombinations(options.map(listOptionValues))
    .filter(satisfiesConstraints)
    .filter((ids) => source.variants.length === 0 || model.listVariants(ids).length > 0);
  const getOption = (id) => entries.get(id).option;

  return {
    ...model,
    choiceIds: [...entries.keys()],
    configurations,
    getOption,
    getChoice: (id) => entries.get(id).choice,
    isRequired,
    isWithdrawn,
    isSatisfiable: (ids) => configurations.some((valid) => ids.every((id) => valid.includes(id))),
    listOthers: (ids, choiceId) =>
      ids.filter(
        (id) => id !== choiceId && (getOption(id) !== getOption(choiceId) || getOption(id).kind === 'addon'),
      ),
  };
}
