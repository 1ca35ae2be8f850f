import { listLinkingProducts, listOptionSetUsers } from '../storage/readQueries.js';

/** A problem with a product as a whole is reported at the first of these fields that its entry has. */
const CAUSE_FIELDS = ['options', 'optionSetIds', 'choiceIds', 'priceExVatPence', 'sale', 'vatRate', 'sku'];

export function getCausePath({ entry, path }) {
  return entry ? [...entry.path, CAUSE_FIELDS.find((field) => entry.fields[field] !== undefined)] : path;
}

/**
 * Loads into `draft` each listed product that the edits affect: through its own fields, a variant, an option set or
 * a linked product. Returns a Map from each to its cause: an edited product, or the `{ path }` of a set.
 */
export async function mapAffectedProducts(database, draft, { editedProducts, changedOptionSets }) {
  const causesByProduct = new Map();
  async function addProducts(matches) {
    await draft.loadProducts(matches.map(([sku]) => sku));
    for (const [sku, cause] of matches) {
      const product = draft.getListedProduct(sku);
      if (!causesByProduct.has(product)) causesByProduct.set(product, cause);
    }
  }
  async function addDependents(listDependents, causesByValue) {
    if (causesByValue.size === 0) return;
    const dependents = await listDependents(database, [...causesByValue.keys()]);
    await addProducts(dependents.map(({ sku, value }) => [sku, causesByValue.get(value)]));
  }

  const edits = editedProducts.map((product) => [product.sku, product]);
  await addProducts(edits);
  const formerFamilies = edits.map(([sku, cause]) => [draft.getProduct(sku).stored?.familySku, cause]);
  await addProducts(formerFamilies.filter(([sku]) => sku));
  await addDependents(listOptionSetUsers, new Map(changedOptionSets.map(({ id, path }) => [id, { path }])));
  // A link takes the linked product's own price and not that of its options, so an edit reaches no further.
  const linkTargets = [...causesByProduct].flatMap(([product, cause]) =>
    [product, ...draft.listVariants(product)].filter(({ stored }) => stored).map(({ sku }) => [sku, cause]),
  );
  await addDependents(listLinkingProducts, new Map(linkTargets));
  return causesByProduct;
}
