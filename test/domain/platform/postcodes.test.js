import { isOutsideVatArea, parsePostcode, parsePostcodeRange } from '../../../domain/platform/postcodes.js';

test.each([
  ['m11ae', 'M1 1AE'],
  ['B33  8TH', 'B33 8TH'],
  [' cr2 6xh ', 'CR2 6XH'],
  ['DN55\u00A01PT', 'DN55 1PT'],
  ['n1p 1aa', 'N1P 1AA'],
  ['E C1A1BB', 'EC1A 1BB'],
])('formats %j as %s', (text, formatted) => expect(parsePostcode(text).formatted).toBe(formatted));

test.each(['', 'LS1', 'MA1 1AA', 'LS1 4CI', 'LS123 4AP', '90210', 'LS1 4AP UK'])(
  'refuses the postcode %j',
  (text) => {
    expect(parsePostcode(text)).toBeNull();
  },
);

test.each([
  ['IV', { area: 'IV', firstDistrict: 0, lastDistrict: 99 }],
  ['PO30', { area: 'PO', firstDistrict: 30, lastDistrict: 30 }],
  ['PA20-80', { area: 'PA', firstDistrict: 20, lastDistrict: 80 }],
  ['PA80-20', null],
  ['QQ1', null],
])('parses the range %s', (text, range) => expect(parsePostcodeRange(text)).toEqual(range));

test('only the Channel Islands are outside the VAT area', () => {
  const postcodes = ['JE2 3AB', 'GY1 1AA', 'IM1 1AA', 'BT1 1AA', 'G1 1AA'];
  expect(postcodes.filter(isOutsideVatArea)).toEqual(['JE2 3AB', 'GY1 1AA']);
});
