import { drawLineTable } from './drawLineTable.js';
import { applyTextStyle, CONTENT_LEFT, CONTENT_WIDTH, drawRow, drawRule, reserveHeight } from './layout.js';

const COLUMN_GAP = 14;
const SECTION_GAP = 20;

function drawColumns(pdf, columns) {
  const width = CONTENT_WIDTH / columns.length - COLUMN_GAP;
  drawRow(
    pdf,
    columns.flatMap((paragraphs) => [
      { width, paragraphs },
      { width: COLUMN_GAP, paragraphs: [] },
    ]),
  );
}

function drawHeader(pdf, { title, number, seller, details, parties }) {
  drawColumns(pdf, [
    [
      ['title', title],
      ['heading', number],
    ],
  ]);
  drawRule(pdf, 12);
  const presentDetails = Object.entries(details).filter(([, text]) => text);
  drawColumns(
    pdf,
    presentDetails.map(([label, text]) => [
      ['label', label],
      ['body', text],
    ]),
  );
  drawRule(pdf, 12);

  const sellerLines = [
    seller.name,
    ...seller.addressLines,
    `VAT number ${seller.vatNumber}`,
    seller.companyNumber && `Company number ${seller.companyNumber}`,
  ];
  const buildPartyColumn = ({ heading, lines }) => [
    ['label', heading],
    ...lines.filter(Boolean).map((text, index) => [index === 0 ? 'strong' : 'body', text]),
  ];
  drawColumns(pdf, [...parties, { heading: 'From', lines: sellerLines }].map(buildPartyColumn));
  pdf.y += SECTION_GAP;
}

function drawNotes(pdf, notes) {
  for (const note of notes.filter(Boolean)) {
    pdf.y += SECTION_GAP / 2;
    reserveHeight(pdf, SECTION_GAP);
    drawColumns(pdf, [[['body', note]]]);
  }
}

function drawPageFooters(pdf, { title, number }) {
  const pageCount = pdf.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = pdf.switchToPage(pageIndex);
    const text = `${title} ${number} · Page ${pageIndex + 1} of ${pageCount}`;
    applyTextStyle(pdf, 'caption').text(text, CONTENT_LEFT, page.maxY() + SECTION_GAP, { lineBreak: false });
  }
}

export function drawDocument(pdf, content) {
  drawHeader(pdf, content);
  drawLineTable(pdf, content);
  drawNotes(pdf, content.notes);
  drawPageFooters(pdf, content);
}
