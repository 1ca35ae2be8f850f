import { drawLineTable } from './drawLineTable.js';
import { drawRule } from './layout.js';
import { drawColumns, drawDetails, drawNotes, drawTitle, SECTION_GAP } from './sections.js';

function drawParties(pdf, { parties, seller }) {
  const sellerLines = [
    seller.name,
    ...seller.addressLines,
    `VAT number ${seller.vatNumber}`,
    seller.companyNumber && `Company number ${seller.companyNumber}`,
  ];
  const buildColumn = ({ heading, lines }) => [
    ['label', heading],
    ...lines.filter(Boolean).map((text, index) => [index === 0 ? 'strong' : 'body', text]),
  ];
  drawColumns(pdf, [...parties, { heading: 'Supplier', lines: sellerLines }].map(buildColumn));
}

/**
 * The template of an invoice, credit note or quote. Beside the fields of `renderPdf`, `content` has:
 * - `details`, which maps labels to text, and `parties`, a list of `{ heading, lines }`;
 * - `lines`, `deliveryPence` and `notes`, a list of paragraphs;
 * - optionally `vatBreakdown`, which is otherwise calculated from the lines, and `totalLabel`.
 */
export function drawDocument(pdf, content) {
  drawTitle(pdf, content);
  drawRule(pdf, 12);
  drawDetails(pdf, content.details);
  drawRule(pdf, 12);
  drawParties(pdf, content);
  pdf.y += SECTION_GAP;
  drawLineTable(pdf, content);
  drawNotes(pdf, content.notes);
}
