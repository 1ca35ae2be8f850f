import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const font = openSync(
  createRequire(import.meta.url).resolve('@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf'),
);

/** Renders `text` centred on [x, y] as glyph outlines, so that no illustration depends on an installed font. */
export function renderText(text, [x, y], fontSize, color) {
  const scale = fontSize / font.unitsPerEm;
  let advance = 0;
  let path = '';
  for (const glyph of font.glyphsForString(text)) {
    path += glyph.path.translate(advance, 0).toSVG();
    advance += glyph.advanceWidth;
  }
  const origin = [x - (advance * scale) / 2, y + (font.capHeight * scale) / 2];
  return `<path d="${path}" fill="${color}" transform="translate(${origin}) scale(${scale} ${-scale})"/>`;
}
