import { z } from 'zod';
import { createFileError } from '../../../platform/dataFiles/problems.js';
import { createUniquenessCheck, parseValue } from '../../../platform/dataFiles/schemas.js';
import { MAX_ROWS, TOO_MANY_ROWS_MESSAGE } from './limits.js';
import { categorySchema, productSchema } from './productSchema.js';

const listSchema = z.custom(Array.isArray, 'must be a list').default([]);
const catalogueSchema = z.strictObject({ categories: listSchema, products: listSchema });

/** Validates the shape of `input` and returns a parsed copy, `{ categories, products }`. */
export function parseCatalogue(input, problems) {
  const lists = parseValue(catalogueSchema, input, problems);
  if (!lists) problems.throwProblems();
  const rowCount = Math.max(lists.products.length, lists.categories.length);
  if (rowCount > MAX_ROWS) throw createFileError(TOO_MANY_ROWS_MESSAGE);

  const checkCategoryId = createUniquenessCheck(problems, 'category id');
  const categories = lists.categories.map((value, index) => {
    const category = parseValue(categorySchema, value, problems, ['categories', index]);
    if (category) checkCategoryId(['categories', index, 'id'], category.id);
    return category;
  });
  const compiledProductSchema = z.compile(productSchema, { strict: true });
  const checkSku = createUniquenessCheck(problems, 'SKU');
  const products = lists.products.map((value, index) => {
    const product = parseValue(compiledProductSchema, value, problems, ['products', index]);
    if (product) checkSku(['products', index, 'sku'], product.sku, product.sku.toUpperCase());
    return product;
  });
  problems.throwProblems();
  return { categories, products };
}
