/** The parts that document templates share. */
import { CONTENT_LEFT, CONTENT_WIDTH, drawRow, reserveHeight } from './layout.js';
import { applyTextStyle } from './text.js';

export const SECTION_GAP = 20;
const COLUMN_GAP = 14;
const MIN_DETAIL_COLUMN_COUNT = 3;
const LOGO_SIZE = 44;
const LOGO_PATH = `${import.meta.dirname}/logo.png`;

/** Each of `columns` is a list of paragraphs. */
export function drawColumns(pdf, columns, columnCount = columns.length) {
  const width = CONTENT_WIDTH / columnCount - COLUMN_GAP;
  const cells = Array.from({ length: columnCount }, (_, index) => [
    { width, paragraphs: columns[index] ?? [] },
    { width: COLUMN_GAP, paragraphs: [] },
  ]);
  drawRow(pdf, cells.flat());
}

export function drawTitle(pdf, { title, number }) {
  pdf.image(LOGO_PATH, CONTENT_LEFT + CONTENT_WIDTH - LOGO_SIZE, pdf.y + 2, { width: LOGO_SIZE });
  drawColumns(pdf, [[['title', title]]]);
  drawColumns(pdf, [[['heading', number]]]);
}

/** `details` maps labels to text. Empty text is skipped. */
export function drawDetails(pdf, details) {
  const columns = Object.entries(details)
    .filter(([, text]) => text)
    .map(([label, text]) => [
      ['label', label],
      ['body', text],
    ]);
  drawColumns(pdf, columns, Math.max(columns.length, MIN_DETAIL_COLUMN_COUNT));
}

export function drawNotes(pdf, notes) {
  for (const note of notes.filter(Boolean)) {
    pdf.y += SECTION_GAP / 2;
    reserveHeight(pdf, SECTION_GAP);
    drawColumns(pdf, [[['body', note]]]);
  }
}

export function drawPageFooters(pdf, { title, number }) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = pdf.switchToPage(pageIndex);
    const text = `${title} ${number} · Page ${pageIndex + 1} of ${pageCount}`;
    applyTextStyle(pdf, 'caption').text(text, CONTENT_LEFT, page.maxY() + SECTION_GAP, { lineBreak: false });
  }
}
