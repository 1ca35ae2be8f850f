import { buffer } from 'node:stream/consumers';
import { drawDocument } from './drawDocument.js';
import { PAGE_OPTIONS } from './layout.js';

/**
 * Sends an invoice, credit note or quote. `content` has:
 * - `title`, `number`, `issuedAt` and `seller`, the section of the shop settings;
 * - `details`, which maps labels to text, and `parties`, a list of `{ heading, lines }`;
 * - `lines`, `deliveryPence` and `notes`, a list of paragraphs;
 * - optionally `vatBreakdown`, which is otherwise calculated from the lines, and `totalLabel`.
 */
export async function sendPdf(response, content) {
  // Loaded on first use, because pdfkit would add to every start-up's time and memory.
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    ...PAGE_OPTIONS,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: {
      Title: `${content.title} ${content.number}`,
      Author: content.seller.name,
      CreationDate: new Date(content.issuedAt),
    },
  });
  drawDocument(pdf, content);
  pdf.end();
  const bytes = await buffer(pdf);
  response.type('pdf').set('Content-Disposition', `inline; filename="${content.number}.pdf"`).send(bytes);
}
