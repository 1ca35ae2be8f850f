/** Generates inputs of `assembleProduct`. Choice ids sort in catalogue order. */
import fc from 'fast-check';
import { listCombinations } from './optionOracle.js';

export const SALE_DATES = ['2027-02-27', '2027-02-28', '2027-03-01', '2027-03-02'];
const LINKED_SKUS = ['LINK-0', 'LINK-1'];

const generateChoiceIndexes = (maxLength) => fc.array(fc.nat(), { maxLength });
const generateRarely = (weight, ...values) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight }, fc.constantFrom(...values));
const generateSale = (priceExVatPence) =>
  generateRarely(
    2,
    { priceExVatPence },
    { priceExVatPence, startsOn: SALE_DATES[1] },
    { priceExVatPence, endsOn: SALE_DATES[1] },
    { priceExVatPence, startsOn: SALE_DATES[2], endsOn: SALE_DATES[2] },
  );

const supplyArbitrary = generateRarely(4, 'plug', 'singlePhase', 'threePhase');
const lengthArbitrary = fc.constantFrom(500, 700, 900);
const dimensionsArbitrary = fc.record({ w: lengthArbitrary, d: lengthArbitrary, h: lengthArbitrary });

const choiceArbitrary = fc.record({
  priceDeltaPence: fc.constantFrom(-700, -300, 0, 0, 500, 500, 1200),
  widthDeltaMm: generateRarely(3, -30, 100, 400),
  electricalSupply: supplyArbitrary,
  productSku: generateRarely(6, ...LINKED_SKUS),
  productQty: generateRarely(2, 2),
  hasSuffix: fc.boolean(),
  excludes: fc.oneof(fc.constant([]), generateChoiceIndexes(2)),
  requiresAnyOf: fc.oneof({ arbitrary: fc.constant([]), weight: 2 }, generateChoiceIndexes(3)),
});

const optionArbitrary = fc.record({
  kind: fc.constantFrom('select', 'select', 'addon'),
  isRequired: fc.constantFrom(undefined, undefined, true, false),
  hasDefault: fc.boolean(),
  choices: fc.array(choiceArbitrary, { minLength: 2, maxLength: 3 }),
});

const variantArbitrary = fc.record({
  isMissing: generateRarely(4, true),
  isDiscontinued: generateRarely(8, true),
  priceExVatPence: fc.oneof(
    { arbitrary: fc.constantFrom(undefined, 900, 1500, 2600), weight: 12 },
    fc.constant(null),
  ),
  sale: generateSale(850),
  dimensionsMm: fc.option(dimensionsArbitrary, { nil: undefined, freq: 2 }),
  electricalSupply: supplyArbitrary,
});

const linkedProductArbitrary = fc.record({
  priceExVatPence: fc.oneof({ arbitrary: fc.constantFrom(200, 450), weight: 12 }, fc.constant(null)),
  sale: generateSale(150),
  isDiscontinued: generateRarely(5, true),
});

function buildOptions(drafts) {
  const ids = drafts.flatMap(({ choices }, optionIndex) =>
    choices.map((_, index) => `c${optionIndex}-${index}`),
  );
  const toIds = (references) => references.map((reference) => ids[reference % ids.length]);
  return drafts.map(({ hasDefault, choices, ...option }, optionIndex) => ({
    ...option,
    id: `o${optionIndex}`,
    name: `Option ${optionIndex}`,
    choices: choices.map(({ hasSuffix, ...choice }, index) => {
      const id = `c${optionIndex}-${index}`;
      return {
        ...choice,
        id,
        label: `Choice ${id}`,
        skuSuffix: hasSuffix ? `-${optionIndex}${'X'.repeat(index)}` : undefined,
        isDefault: hasDefault && index === 0,
        electricalSupply: hasDefault ? undefined : choice.electricalSupply,
        excludes: toIds(choice.excludes).filter((excludedId) => excludedId !== id),
        requiresAnyOf: toIds(choice.requiresAnyOf),
      };
    }),
  }));
}

function buildVariants(options, variantOptionCount, drafts) {
  const variantOptions = options
    .filter(({ kind, isRequired }) => kind === 'select' && isRequired !== false)
    .slice(0, variantOptionCount);
  if (variantOptions.length === 0) return [];
  return listCombinations(variantOptions.map(({ choices }) => choices.map(({ id }) => [id])))
    .map((choiceIds, index) => ({ ...drafts[index], id: `v${index}`, sku: `V${index}`, choiceIds }))
    .filter((variant) => !variant.isMissing)
    .map((variant, index) => (index === 0 ? { ...variant, isDiscontinued: false } : variant));
}

function buildSource({
  optionDrafts,
  ownOptionCount,
  variantOptionCount,
  variantDrafts,
  linkedDrafts,
  ...fields
}) {
  const options = buildOptions(optionDrafts);
  return {
    ...fields,
    sku: 'GENERATED',
    priceExVatPence: 1000,
    images: [],
    options: options.slice(0, ownOptionCount),
    optionSets: options
      .slice(ownOptionCount)
      .map((option) => ({ id: `set-${option.id}`, options: [option] })),
    variants: buildVariants(options, variantOptionCount, variantDrafts),
    linkedProducts: LINKED_SKUS.map((sku, index) => ({ ...linkedDrafts[index], id: sku, sku })),
  };
}

export const sourceArbitrary = fc
  .record({
    optionDrafts: fc.array(optionArbitrary, { minLength: 2, maxLength: 5 }),
    ownOptionCount: fc.nat(5),
    variantOptionCount: fc.constantFrom(0, 1, 2, 2, 3, 3),
    variantDrafts: fc.array(variantArbitrary, { minLength: 27, maxLength: 27 }),
    linkedDrafts: fc.tuple(linkedProductArbitrary, linkedProductArbitrary),
    sale: generateSale(800),
    dimensionsMm: dimensionsArbitrary,
    electricalSupply: supplyArbitrary,
  })
  .map(buildSource);

/** Asserts `check(source, ...values)` for generated products and a value of each of `arbitraries`. */
export function checkGeneratedProducts(check, ...arbitraries) {
  const property = fc.property(sourceArbitrary, ...arbitraries, check);
  fc.assert(property, { seed: Number(process.env.SEED ?? 20_270_107), numRuns: 1000 });
}
