/**
 * Sends an invoice, credit note or quote. `content` has:
 * - `title`, `number`, `issuedAt` and `seller`, the section of the shop settings;
 * - `details`, which maps labels to text, and `parties`, a list of `{ heading, lines }`;
 * - `lines`, `deliveryPence` and `notes`, a list of paragraphs;
 * - optionally `vatBreakdown`, which is otherwise calculated from the lines, and `totalLabel`.
 */
export async function sendPdf(response, content) {
  // Loaded on first use, because PDFKit and the fonts would add to every start-up's time and memory.
  const { renderPdf } = await import('./renderPdf.js');
  const bytes = await renderPdf(content);
  response.type('pdf').set('Content-Disposition', `inline; filename="${content.number}.pdf"`).send(bytes);
}
