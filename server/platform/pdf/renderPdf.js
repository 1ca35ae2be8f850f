import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { drawLineTable } from './drawLineTable.js';
import { CONTENT_LEFT, CONTENT_WIDTH, drawRow, drawRule, PAGE_OPTIONS, reserveHeight } from './layout.js';
import { applyTextStyle } from './text.js';

const COLUMN_GAP = 14;
const SECTION_GAP = 20;
const PARTY_COLUMN_COUNT = 3;
const LOGO_SIZE = 44;

const logoPath = fileURLToPath(new URL('../pages/public/logo.svg', import.meta.url));
const logoImage = await sharp(logoPath, { density: 200 }).flatten({ background: 'white' }).png().toBuffer();

/** Each of `columns` is a list of paragraphs. */
function drawColumns(pdf, columns, columnCount = columns.length) {
  const width = CONTENT_WIDTH / columnCount - COLUMN_GAP;
  const cells = Array.from({ length: columnCount }, (_, index) => [
    { width, paragraphs: columns[index] ?? [] },
    { width: COLUMN_GAP, paragraphs: [] },
  ]);
  drawRow(pdf, cells.flat());
}

function drawTitle(pdf, { title, number }) {
  pdf.image(logoImage, CONTENT_LEFT + CONTENT_WIDTH - LOGO_SIZE, pdf.y + 2, { width: LOGO_SIZE });
  drawColumns(pdf, [[['title', title]]]);
  drawColumns(pdf, [[['heading', number]]]);
}

function drawDetails(pdf, details) {
  const columns = Object.entries(details)
    .filter(([, text]) => text)
    .map(([label, text]) => [
      ['label', label],
      ['body', text],
    ]);
  drawColumns(pdf, columns, Math.max(columns.length, PARTY_COLUMN_COUNT));
}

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

function drawHeader(pdf, content) {
  drawTitle(pdf, content);
  drawRule(pdf, 12);
  drawDetails(pdf, content.details);
  drawRule(pdf, 12);
  drawParties(pdf, content);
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

/** Resolves to the bytes of the document that `sendPdf` describes. */
export function renderPdf(content) {
  const pdf = new PDFDocument({
    ...PAGE_OPTIONS,
    font: null,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: {
      Title: `${content.title} ${content.number}`,
      Author: content.seller.name,
      CreationDate: new Date(content.issuedAt),
    },
  });
  drawHeader(pdf, content);
  drawLineTable(pdf, content);
  drawNotes(pdf, content.notes);
  drawPageFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}
