import { loadFont, REGULAR_FONT, splitIntoRuns } from '../../../server/platform/pdf/fonts.js';

const splitText = (text) => splitIntoRuns(text, loadFont(REGULAR_FONT));

test.each([
  "Łukasz's Café & Grill",
  'Phở Việt, Ταβέρνα, Пельмени',
  '金龍酒家 Golden Dragon',
  '서울 식당 ラーメン',
  'لاہوری کھانا',
  'מאפיית כרמל',
  'ঢাকা বিরিয়ানি',
  'दिल्ली दरबार',
  'ਪੰਜਾਬੀ ਢਾਬਾ',
  'ગુજરાતી થાળી',
  'சென்னை தோசை',
  'ร้านอาหารไทย',
  'ሐበሻ Café ☕🍕',
])('every character of %s has a glyph', (name) => {
  const runs = splitText(name);
  expect(runs.map((run) => run.text).join('')).toBe(name.normalize());
  const glyphIds = runs.flatMap(({ font, text }) => font.layout(text).glyphs.map((glyph) => glyph.id));
  // Glyph 0 is the box that stands for a missing character.
  expect(glyphIds).not.toContain(0);
});

test('a number inside a right-to-left phrase is drawn left to right', () => {
  const [, { font, text }] = splitText('Carmel רחוב 125 חיפה');
  const drawnText = String.fromCodePoint(...font.layout(text).glyphs.flatMap((glyph) => glyph.codePoints));
  expect(drawnText).toMatch(/^הפיח\s125\sבוחר$/);
});
