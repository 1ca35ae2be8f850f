/** The entry of the worker process that `renderPdf` runs. */
import { constants, getPriority, setPriority } from 'node:os';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { PAGE_OPTIONS } from './layout.js';
import { drawPageFooters } from './sections.js';

// A higher value is a lower priority, and only a privileged process may reduce it.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

export default async function renderDocument({ content, templateUrl }) {
  const { drawDocument } = await import(templateUrl);
  const pdf = new PDFDocument({
    ...PAGE_OPTIONS,
    font: null,
    bufferPages: true,
    lang: 'en-GB',
    displayTitle: true,
    info: {
      Title: `${content.title} ${content.number}`,
      Author: content.seller?.name ?? 'Hob & Hatch',
      CreationDate: new Date(content.issuedAt),
    },
  });
  await drawDocument(pdf, content);
  drawPageFooters(pdf, content);
  pdf.end();
  return buffer(pdf);
}
