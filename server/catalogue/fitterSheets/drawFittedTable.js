import { CONTENT_LEFT, CONTENT_WIDTH, drawBorder, measureRow } from '../../platform/pdf/layout.js';
import { drawText } from '../../platform/pdf/text.js';

const COLUMN_GAP = 20;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const NAME_WIDTH = 80;
const VALUE_LEFT = NAME_WIDTH + 6;
const ROW_PADDING = 3;

function buildRow(pdf, { name, value }) {
  const cells = [
    { left: 0, width: NAME_WIDTH, paragraphs: [['caption', name]] },
    { left: VALUE_LEFT, width: COLUMN_WIDTH - VALUE_LEFT, paragraphs: [['body', value]] },
  ];
  return { cells, height: measureRow(pdf, cells) + 2 * ROW_PADDING };
}

/** Fills `columnCount` columns evenly, top to bottom. Returns the positioned rows, and the scale at which they fit. */
function layOutColumns(rows, columnCount, availableHeight) {
  const columnHeight = rows.reduce((sum, row) => sum + row.height, 0) / columnCount;
  const heights = Array(columnCount).fill(0);
  let totalHeight = 0;
  const positionedRows = rows.map((row) => {
    const columnIndex = Math.floor((totalHeight + ROW_PADDING) / columnHeight);
    const position = { x: columnIndex * (COLUMN_WIDTH + COLUMN_GAP), y: heights[columnIndex] };
    heights[columnIndex] += row.height;
    totalHeight += row.height;
    return { ...row, ...position };
  });
  const width = columnCount * (COLUMN_WIDTH + COLUMN_GAP) - COLUMN_GAP;
  return { positionedRows, scale: Math.min(CONTENT_WIDTH / width, availableHeight / Math.max(...heights)) };
}

/** Draws `{ name, value }` entries in the rest of the page, in more and smaller columns when two cannot hold them. */
export function drawFittedTable(pdf, entries) {
  const rows = entries.map((entry) => buildRow(pdf, entry));
  const [{ positionedRows, scale }] = [2, 3, 4, 6, 8]
    .map((columnCount) => layOutColumns(rows, columnCount, pdf.page.maxY() - pdf.y))
    .sort((left, right) => right.scale - left.scale);
  const { margins } = pdf.page;
  // PDFKit ignores the scale when it decides on a page break.
  pdf.page.margins = { ...margins, bottom: -Infinity };
  pdf.save().translate(CONTENT_LEFT, pdf.y).scale(scale);
  for (const { cells, x, y } of positionedRows) {
    drawBorder(pdf, { x, y, width: COLUMN_WIDTH });
    for (const { left, width, paragraphs } of cells) {
      pdf.y = y + ROW_PADDING;
      drawText(pdf, paragraphs[0], { left: x + left, width });
    }
  }
  pdf.restore();
  pdf.page.margins = margins;
}
