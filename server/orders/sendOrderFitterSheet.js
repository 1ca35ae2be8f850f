import { sendLineFitterSheet } from '../catalogue/fitterSheets/sendFitterSheet.js';
import { requireFound } from '../platform/http/ApiError.js';
import { findOrder } from './queries.js';

/** Sends the fitter's PDF of a line of the order `id`, when that order belongs to `userId`. */
export async function sendOrderFitterSheet(context, response, userId, { id, lineIndex }) {
  const { lines, number } = requireFound(await findOrder(context.pool, userId, id), { id });
  await sendLineFitterSheet(context, response, { lines, lineIndex, reference: `Order ${number}` });
}
