import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export const MARGIN = 48;
export const CONTENT_WIDTH = 595 - 2 * MARGIN;
const TEXT_COLOR = '#1E1A26';
const MUTED_COLOR = '#5A5566';
const FOOTER =
  'Hob & Hatch demo catalogue. The brands and products are invented: do not use this for real equipment.';

/** Returns an A4 PDF with a coloured masthead, whose body `writeBody(document)` writes. */
export function renderDocument({ masthead, kind, title, color }, writeBody) {
  const document = new PDFDocument({ size: 'A4', margin: MARGIN, lang: 'en-GB', info: { Title: title } });
  document
    .fontSize(8)
    .fillColor(MUTED_COLOR)
    .text(FOOTER, MARGIN, document.page.height - 36, { lineBreak: false });
  document.rect(0, 0, document.page.width, 76).fill(color);
  document.fillColor('#FFFFFF').fontSize(11).text(kind, MARGIN, 34, { align: 'right' });
  document.font('Helvetica-Bold').fontSize(22).text(masthead, MARGIN, 29);
  document.fillColor(TEXT_COLOR).fontSize(18).text(title, MARGIN, 104);
  writeBody(document);
  document.end();
  return buffer(document);
}

export function writeHeading(document, text, color) {
  document
    .font('Helvetica-Bold')
    .fontSize(13)
    .fillColor(color)
    .text(text, MARGIN, document.y + 18)
    .moveDown(0.4);
}

export function writeParagraph(document, text, x, y) {
  document.font('Helvetica').fontSize(10.5).fillColor(TEXT_COLOR).text(text, x, y, { lineGap: 3 });
}

/** Writes `rows` of [label, value] as a ruled table whose first column is `labelWidth` points wide. */
export function writeTable(document, rows, labelWidth) {
  document
    .font('Helvetica')
    .fontSize(10)
    .table({
      position: { x: MARGIN },
      columnStyles: [
        { width: labelWidth, textColor: MUTED_COLOR },
        { width: CONTENT_WIDTH - labelWidth, textColor: TEXT_COLOR },
      ],
      defaultStyle: { border: [0, 0, 0.5, 0], borderColor: '#DDD8E6', padding: [6, 8, 3, 0] },
      data: rows,
    });
}
