import { z } from 'zod';
import { createFileError } from '../../../platform/dataFiles/problems.js';
import { createUniquenessCheck, parseValue } from '../../../platform/dataFiles/schemas.js';
import { describeRowLimit, MAX_ROWS } from './limits.js';
import { optionSetSchema } from './optionSchema.js';
import { categorySchema, productSchema } from './productSchema.js';

const listSchema = z.custom(Array.isArray, 'must be a list').default([]);
const catalogueSchema = z.strictObject({
  categories: listSchema,
  optionSets: listSchema,
  products: listSchema,
});

function countRows({ categories, optionSets, products }) {
  const variantCount = products.reduce((sum, product) => sum + (product?.variants?.length ?? 0), 0);
  return Math.max(categories.length, optionSets.length, products.length + variantCount);
}

function parseIdentifiedList(lists, { listName, schema, idName }, problems) {
  const checkId = createUniquenessCheck(problems, idName);
  return lists[listName].map((value, index) => {
    const item = parseValue(schema, value, problems, [listName, index]);
    if (item) checkId([listName, index, 'id'], item.id);
    return item;
  });
}

function listProductEntries(product, path) {
  if (!product.variants) return [{ path, fields: product }];
  const { variants, ...fields } = product;
  return [
    { path, fields, variantSkus: variants.map(({ sku }) => sku) },
    ...variants.map((variant, index) => ({
      path: [...path, 'variants', index],
      fields: Object.assign(variant, { familySku: product.sku }),
    })),
  ];
}

/** A variant that has only its choices may take its other fields from its own item in `products`. */
function mergeVariantReferences(entries) {
  const isReference = ({ sku, choiceIds, familySku, ...others }) => Object.keys(others).length === 0;
  const referencesBySku = new Map(
    entries
      .filter(({ fields }) => fields.familySku && isReference(fields))
      .map((entry) => [entry.fields.sku, entry]),
  );
  const mergedReferences = new Set();
  for (const { fields } of entries) {
    const reference = !fields.familySku && referencesBySku.get(fields.sku);
    if (!reference) continue;
    Object.assign(fields, reference.fields);
    mergedReferences.add(reference);
  }
  return entries.filter((entry) => !mergedReferences.has(entry));
}

let compiledProductSchema;

function parseEntries(products, problems) {
  compiledProductSchema ??= z.compile(productSchema, { strict: true });
  const entries = mergeVariantReferences(
    products.flatMap((value, index) => {
      const product = parseValue(compiledProductSchema, value, problems, ['products', index]);
      return product ? listProductEntries(product, ['products', index]) : [];
    }),
  );
  const checkSku = createUniquenessCheck(problems, 'SKU');
  for (const { path, fields } of entries) checkSku([...path, 'sku'], fields.sku, fields.sku.toUpperCase());
  return entries;
}

/**
 * Validates the shape of `input` and returns a parsed copy, `{ categories, optionSets, entries }`.
 * An entry is one SKU: `{ path, fields, variantSkus? }`. The `fields` of a listed variant include `familySku`.
 */
export function parseCatalogue(input, problems) {
  const lists = parseValue(catalogueSchema, input, problems);
  if (!lists) problems.throwProblems();
  if (countRows(lists) > MAX_ROWS) throw createFileError(describeRowLimit(MAX_ROWS));

  const parseList = (listName, schema, idName) =>
    parseIdentifiedList(lists, { listName, schema, idName }, problems);
  const catalogue = {
    categories: parseList('categories', categorySchema, 'category id'),
    optionSets: parseList('optionSets', optionSetSchema, 'option set id'),
    entries: parseEntries(lists.products, problems),
  };
  problems.throwProblems();
  return catalogue;
}
