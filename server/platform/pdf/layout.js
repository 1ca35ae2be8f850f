import { applyTextStyle, COLORS, drawText } from './text.js';

export const CONTENT_LEFT = 48;
export const CONTENT_WIDTH = 499;
export const PAGE_OPTIONS = {
  size: 'A4',
  margins: { top: 48, bottom: 68, left: CONTENT_LEFT, right: CONTENT_LEFT },
};

function listParagraphs(cell) {
  return cell.paragraphs.filter(([, text]) => text);
}

function measureCell(pdf, cell) {
  return listParagraphs(cell).reduce(
    (height, [styleName, text]) =>
      height + applyTextStyle(pdf, styleName).heightOfString(text, { width: cell.width }),
    0,
  );
}

/** A cell is `{ width, align?, paragraphs }`, and a paragraph is `[styleName, text]`. Empty text is skipped. */
export function measureRow(pdf, cells) {
  return Math.max(...cells.map((cell) => measureCell(pdf, cell)));
}

/** Draws `cells` side by side, ending at the right margin. One of them may continue onto further pages. */
export function drawRow(pdf, cells) {
  const getLastPageIndex = () => pdf.bufferedPageRange().count - 1;
  const start = { pageIndex: getLastPageIndex(), y: pdf.y };
  const bottomByPage = new Map();
  let left = cells.reduce((x, cell) => x - cell.width, CONTENT_LEFT + CONTENT_WIDTH);
  for (const cell of cells) {
    pdf.switchToPage(start.pageIndex);
    pdf.y = start.y;
    for (const paragraph of listParagraphs(cell)) drawText(pdf, paragraph, { ...cell, left });
    bottomByPage.set(pdf.page, Math.max(bottomByPage.get(pdf.page) ?? 0, pdf.y));
    left += cell.width;
  }
  pdf.y = bottomByPage.get(pdf.switchToPage(getLastPageIndex()));
}

export function drawBorder(pdf, { x, y, width }) {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .lineWidth(0.6)
    .stroke(COLORS.border);
}

export function drawRule(pdf, spacing) {
  const y = pdf.y + spacing;
  drawBorder(pdf, { x: CONTENT_LEFT, y, width: CONTENT_WIDTH });
  pdf.y = y + spacing;
}

/** Starts a new page unless `height` fits on this one. Returns whether it did. */
export function reserveHeight(pdf, height) {
  const isOverflowing = pdf.y + height > pdf.page.maxY();
  if (isOverflowing) pdf.addPage();
  return isOverflowing;
}
