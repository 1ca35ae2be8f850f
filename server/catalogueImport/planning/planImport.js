import { listDepots } from '../../depots/queries.js';
import { listProductCodes, listStoredCategories } from '../queries.js';
import { checkCodes } from '../validation/checkCodes.js';
import { checkReferences } from '../validation/checkReferences.js';
import { planCategories } from './planCategories.js';
import { planProducts } from './planProducts.js';

/** Validates the parsed catalogue against the database and returns the differences. Writes nothing. */
export async function planImport(database, { categories, products }, { problems, onProgress }) {
  const depots = await listDepots(database);
  const storedProducts = new Map((await listProductCodes(database)).map((product) => [product.sku, product]));
  const categoryPlan = planCategories(categories, await listStoredCategories(database), problems);
  checkCodes(products, storedProducts, problems);
  checkReferences(products, { storedProducts, depots, ...categoryPlan }, problems);
  const productPlan = await planProducts(database, products, { storedProducts, problems, onProgress });
  problems.throwProblems();

  const fileSkus = new Set(products.map(({ sku }) => sku));
  const compatibleSkus = new Set(products.flatMap(({ compatibleWith = [] }) => compatibleWith));
  const unknownCompatibleSkus = [...compatibleSkus].filter(
    (sku) => !fileSkus.has(sku) && !storedProducts.has(sku),
  );
  return { ...categoryPlan, ...productPlan, depots, unknownCompatibleSkus, productCount: products.length };
}
