import { listDepots } from '../../../shop/depots/queries.js';
import { checkChanges } from '../derivation/checkChanges.js';
import { readInBatches } from '../storage/readInBatches.js';
import { listBarcodeOwners, listProductsBySkuKey, listStoredCategories } from '../storage/readQueries.js';
import { checkBarcodes, checkNewSkus, listBarcodeKeys, normalizeSku } from '../validation/checkCodes.js';
import { checkReferences } from '../validation/checkReferences.js';
import { planCategories } from './planCategories.js';
import { planFamilies } from './planFamilies.js';
import { planOptionSets } from './planOptionSets.js';
import { planProducts } from './planProducts.js';
import { unifyBrands } from './unifyBrands.js';

/** Returns a Map from SKU of the stored products that `skus` name, in any case and with any leading zeros. */
async function loadStoredProducts(database, skus) {
  const storedProducts = new Map();
  const readBatch = (skuKeys) => listProductsBySkuKey(database, skuKeys);
  await readInBatches(skus.map(normalizeSku), readBatch, (products) => {
    for (const product of products) storedProducts.set(product.sku, product);
  });
  return storedProducts;
}

/** Returns the SKUs that spares fit and that the file does not list. */
function listExternalModelSkus(entries) {
  const modelSkus = new Set(entries.flatMap(({ fields }) => fields.compatibleWith ?? []));
  for (const { fields } of entries) modelSkus.delete(fields.sku);
  return [...modelSkus];
}

/** Validates the parsed catalogue against the database on the UK date `today`, and returns the differences. */
export async function planImport(database, catalogue, { problems, onProgress, today, lastMovementId }) {
  const depots = await listDepots(database);
  const modelSkus = listExternalModelSkus(catalogue.entries);
  const skus = catalogue.entries.map(({ fields }) => fields.sku);
  const storedProducts = await loadStoredProducts(database, [...skus, ...modelSkus]);
  const categoryPlan = planCategories(catalogue.categories, await listStoredCategories(database), problems);
  const barcodeKeys = catalogue.entries.flatMap(({ fields }) => listBarcodeKeys(fields));
  checkNewSkus(catalogue.entries, storedProducts, problems);
  checkBarcodes(catalogue.entries, await listBarcodeOwners(database, barcodeKeys), problems);
  checkReferences(catalogue.entries, { storedProducts, depots, ...categoryPlan }, problems);
  const brandReplacements = await unifyBrands(database, catalogue.entries, storedProducts);
  const entries = await planFamilies(database, catalogue.entries, { storedProducts, problems });
  const changes = {
    ...(await planOptionSets(database, catalogue.optionSets)),
    ...(await planProducts(database, entries, { problems, onProgress, lastMovementId })),
  };
  problems.throwProblems();

  return {
    ...categoryPlan,
    ...changes,
    ...(await checkChanges(database, changes, { problems, onProgress, today })),
    entries,
    depots,
    brandReplacements,
    unknownCompatibleSkus: modelSkus.filter((sku) => !storedProducts.has(sku)),
  };
}
