/** An SQL expression for the lines of the row in `orders`, as the API presents them. */
export const ORDER_LINES_EXPRESSION = `(SELECT json_agg(details || jsonb_build_object('lineId', order_lines.id,
    'productId', product_id, 'sku', sku, 'title', title, 'qty', quantity, 'remainingQty', quantity - removed_quantity,
    'unitExVatPence', unit_ex_vat_pence, 'netPence', net_pence, 'vatRate', vat_rate, 'components', components)
    ORDER BY line_index)
  FROM order_lines WHERE order_lines.order_id = orders.id)`;

/** Returns the statement that inserts the JSON array `lines` for `orderId`. Both are placeholders, such as '$1'. */
export function buildLinesInsertion({ orderId, lines }) {
  return `INSERT INTO order_lines (order_id, line_index, id, product_id, sku, title, quantity, unit_ex_vat_pence,
      net_pence, vat_rate, components, details)
    SELECT ${orderId}, ordinality - 1, "lineId", "productId", sku, title, qty, "unitExVatPence", "netPence", "vatRate",
      components, line - '{lineId,productId,sku,title,qty,unitExVatPence,netPence,vatRate,components}'::text[]
    FROM jsonb_array_elements(${lines}) WITH ORDINALITY AS element (line, ordinality),
      jsonb_to_record(line) AS field ("lineId" uuid, "productId" uuid, sku text, title text, qty integer,
        "unitExVatPence" bigint, "netPence" bigint, "vatRate" float8, components jsonb)`;
}
