import { normalizeBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { quoteValue } from '../../../platform/dataFiles/problems.js';

/** Spreadsheets and typists change the case of a SKU, and drop the leading zeros of a numeric one. */
export function normalizeSku(sku) {
  return sku.toUpperCase().replace(/^0+(?=\d+$)/, '');
}

/** `storedProducts` is a Map from SKU, and has each product whose normalized SKU is that of an entry. */
export function checkNewSkus(entries, storedProducts, problems) {
  const storedSkusByKey = new Map([...storedProducts.keys()].map((sku) => [normalizeSku(sku), sku]));
  for (const { path, fields } of entries) {
    const storedSku = !storedProducts.has(fields.sku) && storedSkusByKey.get(normalizeSku(fields.sku));
    if (!storedSku) continue;
    problems.addProblem(
      [...path, 'sku'],
      `${quoteValue(fields.sku)} differs from the existing SKU ${quoteValue(storedSku)} only in case or leading zeros. Write it as ${quoteValue(storedSku)}`,
    );
  }
}

export function listBarcodeKeys({ barcodes = [] }) {
  return barcodes.map(normalizeBarcode);
}

/**
 * A scan must identify one product. A file may move a barcode by listing both products.
 * `storedBarcodes` has `{ value, sku }` for each normalized barcode of `entries` that a stored product has.
 */
export function checkBarcodes(entries, storedBarcodes, problems) {
  const barcodeEntries = entries.filter(({ fields }) => fields.barcodes);
  const replacedSkus = new Set(barcodeEntries.map(({ fields }) => fields.sku));
  const skusByKey = new Map(
    storedBarcodes.filter(({ sku }) => !replacedSkus.has(sku)).map(({ value, sku }) => [value, sku]),
  );
  for (const { path, fields } of barcodeEntries) {
    for (const barcode of fields.barcodes) {
      const key = normalizeBarcode(barcode);
      if (!skusByKey.has(key)) skusByKey.set(key, fields.sku);
      if (skusByKey.get(key) === fields.sku) continue;
      problems.addProblem(
        [...path, 'barcodes'],
        `barcode ${quoteValue(barcode)} already belongs to SKU ${quoteValue(skusByKey.get(key))}`,
      );
    }
  }
}
