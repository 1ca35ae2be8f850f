/** A code key is a SKU, part number or barcode after the digit of its rank. A lower rank is a better match. */
import { normalizeBarcode } from '@hobandhatch/domain/catalogue/barcodes.js';
import { compactCode } from './words.js';

export const CODE_RANKS = {
  barcode: 0,
  sku: 1,
  partNumber: 2,
  // A SKU with the suffixes of its choices. It has no key, because a product can have millions.
  configuredSku: 3,
  compactSku: 4,
  compactPartNumber: 5,
  partialCode: 6,
  none: 7,
  // A SKU that suffixes may follow. It is a match only when the rest of the text is such suffixes.
  skuPrefix: 8,
};

// No SKU is longer, and a B-tree key is limited to 2.7 KB.
const MAX_KEY_LENGTH = 100;

const toLiteralCode = (code) => code.trim().toLowerCase();

const buildKeys = (rank, codes) =>
  codes.filter(Boolean).map((code) => rank + [...code].slice(0, MAX_KEY_LENGTH).join(''));

export function listExactKeys({ sku, partNumber, barcodes }) {
  return [
    ...buildKeys(CODE_RANKS.barcode, barcodes.map(normalizeBarcode)),
    ...buildKeys(CODE_RANKS.sku, [toLiteralCode(sku)]),
    ...buildKeys(CODE_RANKS.partNumber, [toLiteralCode(partNumber ?? '')]),
    ...buildKeys(CODE_RANKS.compactSku, [compactCode(sku)]),
    ...buildKeys(CODE_RANKS.compactPartNumber, [compactCode(partNumber ?? '')]),
  ];
}

/** Lists the keys of a product. Its `stockItems` are itself and its variants. */
export function listCodeKeys({ stockItems, hasSkuSuffixes }) {
  const prefixes = hasSkuSuffixes ? stockItems.map(({ sku }) => compactCode(sku)) : [];
  return [...new Set([...stockItems.flatMap(listExactKeys), ...buildKeys(CODE_RANKS.skuPrefix, prefixes)])];
}

/** Lists the keys that a typed or scanned `text` may match. */
export function listLookupKeys(text) {
  const characters = [...compactCode(text)].slice(0, MAX_KEY_LENGTH + 1);
  const prefixes = characters.map((_, length) => characters.slice(0, length).join(''));
  return [
    ...listExactKeys({ sku: text, partNumber: text, barcodes: [text] }),
    ...buildKeys(CODE_RANKS.skuPrefix, prefixes),
  ];
}
