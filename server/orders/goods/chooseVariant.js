import { listVariantCandidates, resolveLineGoods } from '@hobandhatch/domain/orders/lineGoods.js';
import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { isAwaitingHandover, isAwaitingOnlinePayment } from '@hobandhatch/domain/orders/orderStatus.js';
import { transferOrderStock } from '../../catalogue/stock/transferOrderStock.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { listLineProducts } from './queries.js';
import { storeOrderGoods } from './storeOrderGoods.js';

/** Returns `{ line, variants }` for each line of `order` whose variant staff must choose before it can leave. */
export async function listLinesWithoutVariant(database, order, now) {
  if (!isAwaitingHandover(order) || isAwaitingOnlinePayment(order)) return [];
  const products = await listLineProducts(database, order.lines, now);
  return listRemainingLines(order.lines)
    .map((line) => ({ line, variants: listVariantCandidates(line, products) }))
    .filter(({ variants }) => variants.length > 0);
}

/** Returns `{ line, variants }`: the result of `resolveLineGoods` at `now`, and the variants that it leaves to staff. */
export async function resolveCurrentGoods(database, storedLine, { variantId, now }) {
  const products = await listLineProducts(database, [storedLine], now);
  const isCandidate = listVariantCandidates(storedLine, products).some(({ id }) => id === variantId);
  const line = resolveLineGoods(storedLine, products, isCandidate ? variantId : undefined);
  return { line, variants: listVariantCandidates(line, products) };
}

/** Sets the variant of one of `listLinesWithoutVariant` on the locked `order`, and reserves it. Returns that line. */
export async function chooseVariant({ clock }, transaction, order, { lineId, variantId }) {
  const now = clock.now();
  const openChoices = await listLinesWithoutVariant(transaction, order, now);
  const choice = openChoices.find(({ line }) => line.lineId === lineId);
  if (!choice) throw new ApiError('variant_already_chosen', { lineId });
  if (!choice.variants.some(({ id }) => id === variantId)) {
    throw new ApiError('variant_not_chosen', { sku: choice.line.sku });
  }
  const lineIndex = order.lines.findIndex((line) => line.lineId === lineId);
  const { line } = await resolveCurrentGoods(transaction, order.lines[lineIndex], { variantId, now });
  const transfers = await storeOrderGoods(transaction, order, order.lines.with(lineIndex, line));
  await transferOrderStock(transaction, transfers);
  return line;
}
