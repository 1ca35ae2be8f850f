import { getClientAddress } from '../http/clientAddress.js';
import { renderPdf } from './renderPdf.js';

/** Sends the document of `renderPdf`, named after `content.number`. */
export async function sendPdf(response, content, templateUrl) {
  const bytes = await renderPdf(content, templateUrl, getClientAddress({ request: response.req }));
  const fileName = `${content.number.replace(/[^\w.-]+/g, '-')}.pdf`;
  response.type('pdf').set('Content-Disposition', `inline; filename="${fileName}"`).send(bytes);
}
