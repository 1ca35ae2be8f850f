/**
 * Parses text from a decimal keypad, whose separator is a comma in some regions. Returns NaN for other text,
 * including "1,200", which could mean either of two numbers.
 */
export function parseDecimal(text) {
  const isDecimal = /^-?(\d+(\.\d*|,\d{0,2})?|\.\d+)$/.test(text.trim());
  return isDecimal ? Number(text.replace(',', '.')) : NaN;
}
