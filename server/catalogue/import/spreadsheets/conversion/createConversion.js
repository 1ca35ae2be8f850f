import { processInBatches } from '../../../../platform/database/batches.js';
import { listProductValues, listStoredCategories, listStoredOptionSets } from '../../storage/readQueries.js';
import { normalizeLabel } from '../cells/textCells.js';
import { FAMILY_FIELDS } from '../columns/buildProductRecord.js';
import { mapSetReferences } from '../columns/references.js';

/** What the conversion of families, options and rules reads of a stored product. */
const STORED_FIELDS = [
  ...FAMILY_FIELDS,
  ...'familySku variantSkus choiceIds options title description categoryId images priceExVatPence'.split(' '),
];

const mapById = (items) => new Map(items.map((item) => [item.id, item]));

export function indexSetName({ setIdsByName }, { id, name }) {
  const key = normalizeLabel(name);
  setIdsByName.set(key, new Set(setIdsByName.get(key)).add(id));
}

/**
 * Returns the state of converting sheets to `input`, a catalogue in the JSON format. An owner is a product or an
 * option set of `input`. `origins` maps each object in it to its `{ table, rowNumber, heading? }`, and
 * `ruleOrigins` maps a choice to that of its first rule.
 */
export async function createConversion(database, today) {
  const storedSets = await listStoredOptionSets(database);
  const conversion = {
    database,
    today,
    input: { categories: [], optionSets: [], products: [] },
    origins: new Map(),
    ruleOrigins: new Map(),
    productsBySku: new Map(),
    setsById: new Map(),
    setIdsByName: new Map(),
    storedProductsBySku: new Map(),
    storedSetsById: mapById(storedSets),
    setReferencesById: mapSetReferences(storedSets),
    categoriesById: mapById(await listStoredCategories(database)),
  };
  for (const set of storedSets) indexSetName(conversion, set);
  return conversion;
}

/** Records the row of `item`, and returns `item`. With `heading`, all of its problems are reported in that column. */
export function recordOrigin({ origins }, item, { table, rowNumber }, heading) {
  origins.set(item, { table, rowNumber, heading });
  return item;
}

/** Adds `product` even if its SKU is repeated, which validation reports. */
export function addProduct(conversion, product, row, heading) {
  conversion.input.products.push(product);
  if (!conversion.productsBySku.has(product.sku)) conversion.productsBySku.set(product.sku, product);
  return recordOrigin(conversion, product, row, heading);
}

export function ensureProduct(conversion, sku, row, heading) {
  return conversion.productsBySku.get(sku) ?? addProduct(conversion, { sku }, row, heading);
}

/** Loads those of `skus` that are stored, and their variants, into `storedProductsBySku`. */
export async function loadStoredProducts(conversion, skus) {
  const { database, storedProductsBySku } = conversion;
  const missingSkus = [...new Set(skus)].filter((sku) => !storedProductsBySku.has(sku));
  await processInBatches(missingSkus, async (batch) => {
    const products = await listProductValues(database, batch, STORED_FIELDS);
    for (const product of products) storedProductsBySku.set(product.sku, product);
    await loadStoredProducts(
      conversion,
      products.flatMap(({ variantSkus }) => variantSkus),
    );
  });
}

export function getStoredOwner({ storedProductsBySku, storedSetsById }, { sku, id }) {
  return sku ? storedProductsBySku.get(sku) : storedSetsById.get(id);
}

export function listStoredVariants({ storedProductsBySku }, { sku }) {
  return (
    storedProductsBySku.get(sku)?.variantSkus.map((variantSku) => storedProductsBySku.get(variantSku)) ?? []
  );
}

/** Gives `owner` a copy of its stored options to edit, unless it has options already. Returns them. */
export function ensureOptions(conversion, owner) {
  return (owner.options ??= structuredClone(getStoredOwner(conversion, owner)?.options ?? []));
}

/** Returns the options of `owner` and of its option sets, as the file leaves them. */
export function listOptions(conversion, owner) {
  const stored = getStoredOwner(conversion, owner);
  const setIds = owner.optionSetIds ?? stored?.optionSetIds ?? [];
  return [
    ...(owner.options ?? stored?.options ?? []),
    ...setIds.flatMap((id) => listOptions(conversion, conversion.setsById.get(id) ?? { id })),
  ];
}

/** Returns the options of `owner` and of its option sets, as they are before the import. */
export function listStoredOptions(conversion, owner) {
  const { options = [], optionSetIds = [] } = getStoredOwner(conversion, owner) ?? {};
  return [...options, ...optionSetIds.flatMap((id) => listStoredOptions(conversion, { id }))];
}
