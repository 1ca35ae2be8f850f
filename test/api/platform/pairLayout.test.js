import { loadFont, REGULAR_FONT, STRONG_FONT } from '../../../server/platform/pdf/fonts.js';

const TEXTS = ['VAT ', 'Total', 'AWAY, Two-Way', 'coffee filter', '£1,299.00', 'W900×D800', 'Łódź'];

function describeRun({ glyphs, positions, advanceWidth }) {
  return { glyphIds: glyphs.map(({ id }) => id), positions, advanceWidth };
}

test.each([REGULAR_FONT, STRONG_FONT])(
  'layout by pairs has the glyphs and kerning of full shaping in %s',
  (name) => {
    const font = loadFont(name);
    for (const text of TEXTS) {
      expect(describeRun(font.layout(text))).toEqual(describeRun(font.layout(text, { liga: false })));
    }
  },
);
