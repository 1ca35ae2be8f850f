import { normalizeBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { quoteValue } from '../../../platform/dataFiles/problems.js';

/** Spreadsheets and typists change the case of a SKU, and drop the leading zeros of a numeric one. */
function normalizeSku(sku) {
  return sku.toUpperCase().replace(/^0+(?=\d+$)/, '');
}

function checkNewSkus(products, storedProducts, problems) {
  const storedSkusByKey = new Map([...storedProducts.keys()].map((sku) => [normalizeSku(sku), sku]));
  products.forEach(({ sku }, index) => {
    const storedSku = !storedProducts.has(sku) && storedSkusByKey.get(normalizeSku(sku));
    if (!storedSku) return;
    problems.addProblem(
      ['products', index, 'sku'],
      `${quoteValue(sku)} differs from the existing SKU ${quoteValue(storedSku)} only in case or leading zeros. Write it as ${quoteValue(storedSku)}`,
    );
  });
}

/** A scan must identify one product. A file may move a barcode by listing both products. */
function checkBarcodes(products, storedProducts, problems) {
  const replacedSkus = new Set(products.filter(({ barcodes }) => barcodes).map(({ sku }) => sku));
  const skusByBarcode = new Map();
  for (const { sku, barcodes } of storedProducts.values()) {
    if (!replacedSkus.has(sku))
      barcodes.forEach((barcode) => skusByBarcode.set(normalizeBarcode(barcode), sku));
  }
  products.forEach(({ sku, barcodes = [] }, index) => {
    for (const barcode of barcodes) {
      const key = normalizeBarcode(barcode);
      if (!skusByBarcode.has(key)) skusByBarcode.set(key, sku);
      if (skusByBarcode.get(key) === sku) continue;
      problems.addProblem(
        ['products', index, 'barcodes'],
        `barcode ${quoteValue(barcode)} already belongs to SKU ${quoteValue(skusByBarcode.get(key))}`,
      );
    }
  });
}

/** Checks the SKUs and barcodes of `products` against `storedProducts`, a Map from SKU. */
export function checkCodes(products, storedProducts, problems) {
  checkNewSkus(products, storedProducts, problems);
  checkBarcodes(products, storedProducts, problems);
}
