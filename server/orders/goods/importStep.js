import { resolveLineGoods } from '@hobandhatch/domain/orders/lineGoods.js';
import { lockOrder } from '../queries.js';
import { listAffectedOrders, listLineProducts } from './queries.js';
import { storeOrderGoods } from './storeOrderGoods.js';

/** Gives open orders the variants and linked products that an import has just added to `skus`. */
export async function runImportStep(transaction, { skus, lastMovementId, now }) {
  const orders = await listAffectedOrders(transaction, { skus, lastMovementId });
  if (orders.length === 0) return [];
  const products = await listLineProducts(
    transaction,
    orders.flatMap(({ lines }) => lines),
    now,
  );
  const resolveLine = (line) => resolveLineGoods(line, products);
  const transfers = [];
  for (const { id, lines } of orders) {
    if (lines.every((line) => resolveLine(line) === line)) continue;
    const order = await lockOrder(transaction, id);
    transfers.push(...(await storeOrderGoods(transaction, order, order.lines.map(resolveLine))));
  }
  return transfers;
}
