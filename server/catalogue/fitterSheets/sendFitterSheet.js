import { requireFound } from '../../platform/http/ApiError.js';
import { sendPdf } from '../../platform/pdf/sendPdf.js';

const TEMPLATE_URL = new URL('./fitterSheetDocument.js', import.meta.url);

/**
 * Sends the fitter's PDF of a priced, quoted or ordered `line`. `reference` names its source, such as "Order HH-1",
 * and `problems` are those of an unfinished configuration. Only a quote or order has a `qty`.
 */
export function sendFitterSheet({ clock }, response, { line, qty, reference, problems = [] }) {
  const content = {
    title: 'Fitter’s sheet',
    number: line.sku,
    issuedAt: clock.now(),
    line,
    qty,
    reference,
    problems,
  };
  return sendPdf(response, content, TEMPLATE_URL);
}

/** Sends the sheet of the line at the path parameter `lineIndex`, or throws a 404. */
export function sendLineFitterSheet(context, response, { lines, lineIndex, reference }) {
  const line = requireFound(
    lines.find((_, index) => String(index) === lineIndex),
    { lineIndex },
  );
  return sendFitterSheet(context, response, { line, qty: line.qty, reference });
}
