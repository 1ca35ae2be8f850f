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

function addKey(keys, rank, code) {
  if (code)
    keys.push(rank + (code.length > MAX_KEY_LENGTH ? [...code].slice(0, MAX_KEY_LENGTH).join('') : code));
}

export function listExactKeys({ sku, partNumber, barcodes }) {
  const keys = [];
  for (const barcode of barcodes) addKey(keys, CODE_RANKS.barcode, normalizeBarcode(barcode));
  addKey(keys, CODE_RANKS.sku, toLiteralCode(sku));
  addKey(keys, CODE_RANKS.partNumber, toLiteralCode(partNumber ?? ''));
  addKey(keys, CODE_RANKS.compactSku, compactCode(sku));
  addKey(keys, CODE_RANKS.compactPartNumber, compactCode(partNumber ?? ''));
  return keys;
}

/** Lists the keys of a product. Its `stockItems` are itself and its variants. */
export function listCodeKeys({ stockItems, hasSkuSuffixes }) {
  const keys = [];
  for (const item of stockItems) keys.push(...listExactKeys(item));
  if (hasSkuSuffixes) for (const { sku } of stockItems) addKey(keys, CODE_RANKS.skuPrefix, compactCode(sku));
  return [...new Set(keys)];
}

/** Lists the keys that a typed or scanned `text` may match. */
export function listLookupKeys(text) {
  const keys = listExactKeys({ sku: text, partNumber: text, barcodes: [text] });
  const characters = [...compactCode(text)].slice(0, MAX_KEY_LENGTH + 1);
  for (const length of characters.keys())
    addKey(keys, CODE_RANKS.skuPrefix, characters.slice(0, length).join(''));
  return keys;
}
