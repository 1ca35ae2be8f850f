import { loadFont, REGULAR_FONT, splitIntoRuns, STRONG_FONT } from './fonts.js';

export const COLORS = { primary: '#7A1FD6', text: '#1E1A26', secondary: '#5A5566', border: '#DDD0EE' };

const TEXT_STYLES = {
  title: { font: loadFont(STRONG_FONT), size: 22, color: COLORS.primary },
  heading: { font: loadFont(STRONG_FONT), size: 12, color: COLORS.text },
  strong: { font: loadFont(STRONG_FONT), size: 9.5, color: COLORS.text },
  body: { font: loadFont(REGULAR_FONT), size: 9.5, color: COLORS.text },
  label: { font: loadFont(STRONG_FONT), size: 8.5, color: COLORS.primary },
  caption: { font: loadFont(REGULAR_FONT), size: 8.5, color: COLORS.secondary },
};

export function applyTextStyle(pdf, styleName) {
  const { font, size, color } = TEXT_STYLES[styleName];
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Draws wrapped `text` at `pdf.y`. Every run takes the baseline and line height of the style's own font. */
export function drawText(pdf, [styleName, text], { left, width, align }) {
  const { font, size } = TEXT_STYLES[styleName];
  const lineHeight = applyTextStyle(pdf, styleName).currentLineHeight(true);
  const baseline = (-font.ascent / font.unitsPerEm) * size;
  for (const line of text.split(/\r?\n/)) {
    const runs = splitIntoRuns(line.replace(/[\s\p{Cc}]/gu, ' '), font);
    pdf.x = left;
    if (runs.length === 0) pdf.y += lineHeight;
    for (const run of runs) {
      const lineGap = lineHeight - pdf.font(run.font).currentLineHeight(true);
      const continued = run !== runs.at(-1);
      pdf.text(run.text, { width, align, baseline, lineGap, continued, features: run.features ?? null });
    }
  }
}
