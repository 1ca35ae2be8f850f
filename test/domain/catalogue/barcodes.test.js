import { normalizeBarcode, validateBarcode } from '../../../domain/catalogue/barcodes.js';

test.each(['036602301467', '0036602301467', '00036602301467', '0 36602 30146 7', '036602301467\n'])(
  'normalises %j to one GTIN',
  (code) => expect(normalizeBarcode(code)).toBe('00036602301467'),
);

test('keeps other codes as text', () => {
  expect(normalizeBarcode(' fry-lp-001 ')).toBe('FRY-LP-001');
  expect(normalizeBarcode('000000036602301467')).toBe('000000036602301467');
});

test.each([undefined, null, '', '  ', 'A'.repeat(101)])('refuses %j', (code) => {
  expect(validateBarcode(code)).toEqual(expect.any(String));
});
