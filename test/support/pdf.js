import { extractText } from 'unpdf';

/** Returns the text of each page of the PDF that the Supertest `request` fetches, with whitespace collapsed. */
export async function readPdfPages(request) {
  const response = await request.responseType('blob').expect(200).expect('Content-Type', 'application/pdf');
  const { text: pages } = await extractText(new Uint8Array(response.body));
  return pages.map((text) => text.replace(/\s+/g, ' '));
}

export async function readPdfText(request) {
  return (await readPdfPages(request)).join(' ');
}
