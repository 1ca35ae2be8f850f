import { formatKeyFacts } from '../../../domain/catalogue/summaryFacts.js';

const SUMMARY = {
  sku: 'AB-1',
  type: 'product',
  sizeRanges: {},
  gasTypes: [],
  electricalSupplies: [],
  specifications: [],
};

test.each([
  ['AB-1', { powerType: 'none' }],
  ['600–2400 mm wide', { sizeRanges: { w: { min: 600, max: 2400 } } }],
  ['Gas · 13 A plug', { powerType: 'dualFuel', electricalSupplies: ['plug'] }],
  ['Natural gas or LPG', { powerType: 'gas', gasTypes: ['natural', 'lpg'] }],
  ['Single phase or three phase', { electricalSupplies: ['singlePhase', 'threePhase'] }],
  ['AB-1\nLength: 1 m', { type: 'spare', specifications: [{ name: 'Length', value: '1 m' }] }],
])('the key facts read %j', (expectedText, fields) => {
  expect(formatKeyFacts({ ...SUMMARY, ...fields })).toBe(expectedText);
});
