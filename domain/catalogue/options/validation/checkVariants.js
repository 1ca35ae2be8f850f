import { isOptionRequired, listChoices } from '../model/selections.js';
import { isVariantOption } from '../model/variantMatching.js';
import { MAX_PRODUCT_VARIANTS } from '../model/variants.js';
import { quoteIds } from './quoteIds.js';

function* checkCombination({ sku, choiceIds }, { knownIds, variantOptions }) {
  if (choiceIds.length === 0) return yield `variant "${sku}" must name at least one choice`;
  const unknownIds = choiceIds.filter((id) => !knownIds.has(id));
  if (unknownIds.length > 0) return yield `variant "${sku}" names unknown choice ${quoteIds(unknownIds)}`;
  for (const option of variantOptions) {
    const namedIds = choiceIds.filter((id) => option.choices.some((choice) => choice.id === id));
    if (namedIds.length === 0)
      yield `variant "${sku}" is incomplete: it names no choice of option "${option.id}"`;
    if (namedIds.length > 1)
      yield `variant "${sku}" names more than one choice of option "${option.id}": ${quoteIds(namedIds)}`;
  }
}

function* checkRepeats(variants) {
  const skusByCombination = new Map();
  for (const { sku, choiceIds } of variants) {
    const combination = quoteIds([...choiceIds].sort());
    const firstSku = skusByCombination.get(combination);
    if (firstSku === undefined) skusByCombination.set(combination, sku);
    else yield `variants "${firstSku}" and "${sku}" repeat the combination ${combination}`;
  }
}

/** Yields a message unless each variant is a distinct combination of one choice from the same required selects. */
export function* checkVariants(product) {
  const { variants } = product;
  if (variants.length > MAX_PRODUCT_VARIANTS) {
    return yield `a product may have at most ${MAX_PRODUCT_VARIANTS} variants, received ${variants.length}`;
  }
  const variantOptions = product.options.filter((option) => isVariantOption(product, option));
  for (const option of variantOptions) {
    if (option.kind !== 'select' || !isOptionRequired(option))
      yield `option "${option.id}" must be a required select, because variants name its choices`;
  }
  const knownIds = new Set(listChoices(product).map(({ choice }) => choice.id));
  for (const variant of variants) yield* checkCombination(variant, { knownIds, variantOptions });
  yield* checkRepeats(variants);
}
