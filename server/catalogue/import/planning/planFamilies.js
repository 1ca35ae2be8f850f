import { isDeepStrictEqual } from 'node:util';
import { INHERITED_FIELDS } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { quoteValue } from '../../../platform/dataFiles/problems.js';
import { getInheritedValues } from '../../products/getInheritedValues.js';
import { FILE_FIELDS } from '../storage/productColumns.js';
import { listProductValues } from '../storage/readQueries.js';

const SHAREABLE_FIELDS = [...INHERITED_FIELDS, 'type', 'brand', 'vatRate'];

async function mapStoredValues(database, skus, fields) {
  const products = await listProductValues(database, skus, fields);
  return new Map(products.map((product) => [product.sku, product]));
}

/** Gives a new family of existing products each field that they all agree on and that it omits, in place. */
async function addSharedValues(database, entries, storedProducts) {
  const groupingEntries = entries.filter(
    ({ fields, variantSkus }) =>
      variantSkus?.length > 0 &&
      !storedProducts.has(fields.sku) &&
      variantSkus.every((sku) => storedProducts.has(sku)),
  );
  const memberSkus = groupingEntries.flatMap(({ variantSkus }) => variantSkus);
  const membersBySku = await mapStoredValues(database, memberSkus, SHAREABLE_FIELDS);
  for (const { fields, variantSkus } of groupingEntries) {
    for (const field of SHAREABLE_FIELDS.filter((name) => fields[name] === undefined)) {
      const [value, ...otherValues] = variantSkus.map((sku) => membersBySku.get(sku)[field]);
      if (value !== null && otherValues.every((other) => isDeepStrictEqual(other, value)))
        fields[field] = value;
    }
  }
}

/** Returns a Map from the SKU of each stored variant that its family's `variants` omits, to the family's entry. */
function mapUnlistedVariants(entries, storedProducts) {
  const familyEntriesBySku = new Map();
  for (const entry of entries.filter(({ variantSkus }) => variantSkus)) {
    for (const sku of storedProducts.get(entry.fields.sku)?.variantSkus ?? []) {
      if (!entry.variantSkus.includes(sku)) familyEntriesBySku.set(sku, entry);
    }
  }
  return familyEntriesBySku;
}

function findMembershipProblem({ fields: { sku, familySku }, variantSkus }, stored, unlistedVariants) {
  const keptFamilySku = unlistedVariants.has(sku) ? null : stored?.familySku;
  if (familySku && keptFamilySku && familySku !== keptFamilySku) {
    return `${quoteValue(sku)} is a variant of ${quoteValue(keptFamilySku)}. To move it, also list that family's variants without it`;
  }
  if ((familySku || keptFamilySku) && (variantSkus ?? stored?.variantSkus)?.length > 0) {
    return `${quoteValue(sku)} cannot both have variants and be a variant of ${quoteValue(familySku ?? keptFamilySku)}`;
  }
}

/**
 * Returns the entry of each variant that leaves its family, with the values that it inherited as its own.
 * One that was only ever a variant, having neither a title nor an item in the file, is discontinued.
 */
async function buildDetachedEntries(database, familyEntriesBySku, entriesBySku) {
  const skus = [...familyEntriesBySku].flatMap(([sku, { fields }]) => [sku, fields.sku]);
  const productsBySku = await mapStoredValues(database, skus, [...FILE_FIELDS, 'variantLabel']);
  return [...familyEntriesBySku].map(([sku, familyEntry]) => {
    const variant = productsBySku.get(sku);
    const entry = entriesBySku.get(sku);
    const fields = { sku, ...getInheritedValues(variant, productsBySku.get(familyEntry.fields.sku)) };
    if (!entry && variant.title === null) fields.isDiscontinued = true;
    return {
      path: [...familyEntry.path, 'variants'],
      ...entry,
      fields: { ...fields, ...entry?.fields, familySku: null, choiceIds: null },
    };
  });
}

/** Checks the changes of family in `entries`. Returns them with an entry for each variant that leaves its family. */
export async function planFamilies(database, entries, { storedProducts, problems }) {
  const unlistedVariants = mapUnlistedVariants(entries, storedProducts);
  for (const entry of entries) {
    const message = findMembershipProblem(entry, storedProducts.get(entry.fields.sku), unlistedVariants);
    if (message) problems.addProblem([...entry.path, 'sku'], message);
  }
  await addSharedValues(database, entries, storedProducts);
  if (unlistedVariants.size === 0) return entries;

  const entriesBySku = new Map(entries.map((entry) => [entry.fields.sku, entry]));
  const detachedVariants = new Map(
    [...unlistedVariants].filter(([sku]) => !entriesBySku.get(sku)?.fields.familySku),
  );
  return [
    ...entries.filter(({ fields }) => !detachedVariants.has(fields.sku)),
    ...(await buildDetachedEntries(database, detachedVariants, entriesBySku)),
  ];
}
