import { parseMillimetres } from '@hobandhatch/domain/platform/fieldRules.js';
import { siteRules } from '../../../domain/accounts/addresses.js';

test.each([
  ['762', 762],
  [' 762 mm ', 762],
  ['1,200MM', 1200],
  ['', null],
])('the door width %j is %p', (text, expectedWidthMm) => {
  expect([parseMillimetres(text), siteRules.doorWidthMm(text)]).toEqual([expectedWidthMm, undefined]);
});

test.each(['76', '76.2', '76,2', '760 cm', '-762', '10001'])('the door width %j is refused', (text) => {
  expect(siteRules.doorWidthMm(text)).toContain('whole millimetres');
});
