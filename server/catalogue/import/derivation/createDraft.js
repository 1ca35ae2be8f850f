import { DERIVED_FIELDS } from '../storage/productColumns.js';
import { readInBatches } from '../storage/readInBatches.js';
import { listProductValues, listStoredOptionSets } from '../storage/readQueries.js';
import { PRODUCT_DEFAULTS } from '../validation/productSchema.js';

/** What the checks, the derived fields and the search index read. */
const DRAFT_FIELDS = [
  ...DERIVED_FIELDS,
  ...`familySku variantSkus choiceIds type brand vatRate priceExVatPence sale options optionSetIds
    barcodes images dimensionsMm gasType electricalSupply backorderDays isDiscontinued isMadeToOrder
    reviewRatings customerRatings title categoryId additionalCategoryIds compatibleWith configurable
    powerType warrantyMonths summarySpecifications partNumber textHash`.split(/\s+/),
];

const MERGED_FIELDS = ['id', 'sku', ...DRAFT_FIELDS];
// Copies of one object share its layout. Objects that gain this many computed keys take ten times the memory.
const EMPTY_PRODUCT = Object.fromEntries(
  ['stored', 'patch', ...MERGED_FIELDS].map((field) => [field, undefined]),
);

function mergeProduct(stored, patch) {
  const product = { ...EMPTY_PRODUCT, stored, patch };
  for (const values of [stored ?? PRODUCT_DEFAULTS, patch]) {
    for (const field in values)
      if (values[field] !== undefined && field in product) product[field] = values[field];
  }
  return product;
}

const compareSkus = (left, right) => (left.sku < right.sku ? -1 : 1);

export function listLinkedSkus(options) {
  const skus = [];
  for (const { choices } of options)
    for (const { productSku } of choices) if (productSku && !skus.includes(productSku)) skus.push(productSku);
  return skus;
}

/**
 * Returns a view of the catalogue as it would be after `changes`, which reads products on demand.
 * A product in it adds `patch`, the fields that change, and `stored`, its present values unless it is new.
 */
export function createDraft(database, { newProducts = [], changedProducts = [], optionSets = [] } = {}) {
  const newRowsBySku = new Map(newProducts.map(({ sku, row }) => [sku, row]));
  const patchesBySku = new Map(changedProducts.map(({ sku, patch }) => [sku, patch]));
  const optionSetsById = new Map(optionSets.map((set) => [set.id, set]));
  const productsBySku = new Map();
  const variantsByFamilySku = new Map();

  const listOptionSets = ({ optionSetIds }) => optionSetIds.flatMap((id) => optionSetsById.get(id) ?? []);
  const listOptions = (product) =>
    product.options.concat(...listOptionSets(product).map(({ options }) => options));

  function addProduct(stored, patch = {}) {
    const product = mergeProduct(stored, patch);
    productsBySku.set(product.sku, product);
    if (product.familySku) {
      variantsByFamilySku.set(product.familySku, [
        ...(variantsByFamilySku.get(product.familySku) ?? []),
        product,
      ]);
    }
    return product;
  }

  async function addProducts(skus) {
    for (const sku of skus) productsBySku.set(sku, undefined);
    const products = skus
      .filter((sku) => newRowsBySku.has(sku))
      .map((sku) => addProduct(undefined, newRowsBySku.get(sku)));
    await readInBatches(
      skus.filter((sku) => !newRowsBySku.has(sku)),
      (storedSkus) => listProductValues(database, storedSkus, DRAFT_FIELDS),
      (storedProducts) => {
        for (const stored of storedProducts) products.push(addProduct(stored, patchesBySku.get(stored.sku)));
      },
    );
    const setIds = new Set(
      products.flatMap(({ optionSetIds }) => optionSetIds.filter((id) => !optionSetsById.has(id))),
    );
    for (const set of await listStoredOptionSets(database, [...setIds])) optionSetsById.set(set.id, set);
    return products;
  }

  function listRelatedSkus(product) {
    const { familySku, variantSkus = [], stored } = product;
    return [familySku, stored?.familySku, ...variantSkus, ...listLinkedSkus(listOptions(product))];
  }

  /** Reads `skus`, and every product that they reach through families and links. */
  async function loadProducts(skus) {
    let pendingSkus = skus;
    while (pendingSkus.length > 0) {
      const missingSkus = new Set(pendingSkus.filter((sku) => sku && !productsBySku.has(sku)));
      pendingSkus = (await addProducts([...missingSkus])).flatMap(listRelatedSkus);
    }
  }

  return {
    loadProducts,
    listOptionSets,
    listOptions,
    listLinkedProducts: (product) =>
      listLinkedSkus(listOptions(product)).flatMap((sku) => productsBySku.get(sku) ?? []),
    getProduct: (sku) => productsBySku.get(sku),
    /** Returns the family of a variant, and any other product itself. */
    getListedProduct: (sku) => productsBySku.get(productsBySku.get(sku)?.familySku ?? sku),
    listVariants: ({ sku }) => variantsByFamilySku.get(sku)?.sort(compareSkus) ?? [],
  };
}
