const PLAIN_TEXT_PATTERN = /^[ -~£×·]+$/;

/**
 * Makes the fontkit `font` lay out plain Latin text from the kerning of each pair of characters, which is shaped once.
 * Shaping every word would take over half of a document's time. Such text gets no ligatures.
 */
export function addPairLayout(font) {
  const shapeText = font.layout.bind(font);
  const runsByPair = new Map();

  function shapePair(pair) {
    if (!runsByPair.has(pair)) runsByPair.set(pair, shapeText(pair, { liga: false }));
    return runsByPair.get(pair);
  }

  function layOutText(text, features) {
    if (features || !PLAIN_TEXT_PATTERN.test(text)) return shapeText(text, features);
    const runs = Array.from(text, (_, index) => shapePair(text.slice(index, index + 2)));
    // PDFKit scales the positions in place, and then reads the width.
    const positions = runs.map((run) => ({ ...run.positions[0] }));
    return {
      glyphs: runs.map((run) => run.glyphs[0]),
      positions,
      get advanceWidth() {
        return positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
      },
    };
  }

  return Object.assign(font, { layout: layOutText });
}
