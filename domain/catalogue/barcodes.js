const GTIN_LENGTH = 14;

export const MAX_BARCODE_LENGTH = 100;

/**
 * Returns the form in which barcodes are compared. A numeric code becomes a 14-digit GTIN, because cameras
 * report one UPC-A symbol with 12 or 13 digits, and labels print the digits in groups. Other codes stay text.
 */
export function normalizeBarcode(code) {
  const digits = code.replace(/\s/g, '');
  return /^\d+$/.test(digits) ? digits.padStart(GTIN_LENGTH, '0') : code.trim().toUpperCase();
}

export function validateBarcode(code) {
  if (!code?.trim()) return 'Enter the number under the barcode, or a product code.';
  if (code.length > MAX_BARCODE_LENGTH) return `A code has at most ${MAX_BARCODE_LENGTH} characters.`;
}
