import { calculateLineNet } from '@hobandhatch/domain/platform/money.js';
import { queryRows } from '../../platform/database/query.js';

/** An SQL expression for the lines of the row in `orders`, as the API presents them. */
export const ORDER_LINES_EXPRESSION = `(SELECT json_agg(details || jsonb_build_object('lineId', order_lines.id,
    'productId', product_id, 'sku', sku, 'title', title, 'qty', quantity, 'remainingQty', quantity - removed_quantity,
    'unitExVatPence', unit_ex_vat_pence, 'netPence', net_pence, 'vatRate', vat_rate, 'components', components)
    ORDER BY line_index)
  FROM order_lines WHERE order_lines.order_id = orders.id)`;

/** Inserts the lines of the order $1. $2 is the result of `serializeLines`. */
export const INSERT_ORDER_LINES = `INSERT INTO order_lines (order_id, line_index, id, product_id, sku, title, quantity,
    unit_ex_vat_pence, net_pence, vat_rate, components, details)
  SELECT $1, * FROM jsonb_to_recordset($2) AS line ("lineIndex" integer, "lineId" uuid, "productId" uuid, sku text,
    title text, qty integer, "unitExVatPence" bigint, "netPence" bigint, "vatRate" float8, components jsonb,
    details jsonb)`;

function buildLineRow(line, lineIndex) {
  const {
    lineId,
    productId,
    sku,
    title,
    qty,
    unitExVatPence,
    vatRate,
    components = [],
    netPence,
    remainingQty,
    ...details
  } = line;
  const columns = { lineIndex, lineId, productId, sku, title, qty, unitExVatPence, vatRate, components };
  return { netPence: calculateLineNet(line), details, ...columns };
}

export function serializeLines(lines) {
  return JSON.stringify(lines.map(buildLineRow));
}

/** For an order that has no invoice. */
export async function replaceOrderLines(transaction, orderId, lines) {
  await queryRows(transaction, 'DELETE FROM order_lines WHERE order_id = $1', [orderId]);
  await queryRows(transaction, INSERT_ORDER_LINES, [orderId, serializeLines(lines)]);
}

/** `remainingQuantities` is a Map from `lineId`. */
export async function updateRemainingQuantities(transaction, orderId, remainingQuantities) {
  await queryRows(
    transaction,
    `UPDATE order_lines SET removed_quantity = quantity - remaining_quantity
     FROM unnest($2::uuid[], $3::integer[]) AS line (line_id, remaining_quantity)
     WHERE order_id = $1 AND id = line_id`,
    [orderId, [...remainingQuantities.keys()], [...remainingQuantities.values()]],
  );
}
