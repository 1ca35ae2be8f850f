import { listDepots } from '../../../shop/depots/queries.js';
import { listStoredCategories, listStoredProducts } from '../storage/queries.js';
import { checkCodes } from '../validation/checkCodes.js';
import { checkReferences } from '../validation/checkReferences.js';
import { planCategories } from './planCategories.js';
import { planProducts } from './planProducts.js';
import { unifyBrands } from './unifyBrands.js';

function listUnknownCompatibleSkus(products, storedProducts) {
  const fileSkus = new Set(products.map(({ sku }) => sku));
  const compatibleSkus = new Set(products.flatMap(({ compatibleWith = [] }) => compatibleWith));
  return [...compatibleSkus].filter((sku) => !fileSkus.has(sku) && !storedProducts.has(sku));
}

/** Validates the parsed catalogue against the database and returns the differences. Writes nothing. */
export async function planImport(database, { categories, products }, { problems, onProgress }) {
  const depots = await listDepots(database);
  const storedProducts = new Map((await listStoredProducts(database)).map((row) => [row.sku, row]));
  const categoryPlan = planCategories(categories, await listStoredCategories(database), problems);
  checkCodes(products, storedProducts, problems);
  checkReferences(products, { storedProducts, depots, ...categoryPlan }, problems);
  const brandReplacements = unifyBrands(products, storedProducts);
  const productPlan = await planProducts(database, products, { storedProducts, problems, onProgress });
  problems.throwProblems();

  return {
    ...categoryPlan,
    ...productPlan,
    depots,
    brandReplacements,
    unknownCompatibleSkus: listUnknownCompatibleSkus(products, storedProducts),
    productCount: products.length,
  };
}
