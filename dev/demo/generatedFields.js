import { hash } from 'node:crypto';

/** Returns an integer below `limit` that depends only on `key`, so that every seed gives the same shop. */
export function hashToInteger(key, limit) {
  return hash('sha256', key, 'buffer').readUIntBE(0, 6) % limit;
}

function generateDigits(key, digitCount) {
  return String(hashToInteger(key, 10 ** digitCount)).padStart(digitCount, '0');
}

function appendCheckDigit(digits) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

export function generatePartNumber(sku) {
  return generateDigits(`part ${sku}`, 7).replace(/^(\d{3})/, '$1.');
}

/**
 * Returns an EAN-13 and, for a spare, also a UPC-A or a Code 128 text.
 * EAN prefixes 20 to 29 and UPC number system 4 are for restricted circulation, so no real product has them.
 */
export function generateBarcodes({ sku, type }) {
  const ean13 = appendCheckDigit(`2${generateDigits(`ean ${sku}`, 11)}`);
  if (type !== 'spare') return [ean13];
  const upcA = appendCheckDigit(`4${generateDigits(`upc ${sku}`, 10)}`);
  const code128 = `${sku.slice(0, 3)}${generateDigits(`part ${sku}`, 7)}`;
  return [ean13, hashToInteger(sku, 2) ? upcA : code128];
}

/** The first depot holds some of everything that the warehouse has; the others lack about a third of it. */
export function generateDepotStock({ sku, stock = 0 }, depotIds) {
  const quantities = depotIds.map((depotId, index) => {
    const isStocked = stock > 0 && (index === 0 || hashToInteger(`range ${depotId} ${sku}`, 3) > 0);
    return [depotId, isStocked ? Math.ceil(stock / (4 + hashToInteger(`${depotId} ${sku}`, 8))) : 0];
  });
  return Object.fromEntries(quantities);
}

/** Stocked goods come in one variant for each gas type or supply. The shop holds fewer of all but the first. */
export function generateVariants({ sku, priceExVatPence, stock, options = [], isMadeToOrder }) {
  const option = options.find(({ choices }) =>
    choices?.some((choice) => choice.gasType || choice.electricalSupply),
  );
  if (!option || isMadeToOrder) return [];
  return option.choices.map((choice, index) => ({
    sku: sku + choice.skuSuffix,
    choiceIds: [choice.id],
    priceExVatPence: priceExVatPence + (choice.priceDeltaPence ?? 0),
    stock: index === 0 ? stock : Math.floor(stock * 0.4),
  }));
}
