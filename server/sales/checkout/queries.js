import { listPaymentMethods } from '@hobandhatch/domain/orders/paymentMethods.js';
import { IS_AWAITING_ONLINE_PAYMENT } from '../../orders/conditions.js';
import { queryRow } from '../../platform/database/query.js';

const INVOICED_METHODS = listPaymentMethods(({ invoicingStatus }) => invoicingStatus);

/** Returns the number of orders that await online payment, and the total of those and of uninvoiced purchase orders. */
export function summarizeUnpaidOrders(database, userId, excludedOrderId) {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE ${IS_AWAITING_ONLINE_PAYMENT}) AS "onlineOrderCount",
       coalesce(sum(total_pence) FILTER (WHERE quote_id IS NULL), 0)::bigint AS "unpaidTotalPence"
     FROM orders WHERE user_id = $1 AND status = 'pending' AND payment_method = ANY($2) AND id IS DISTINCT FROM $3`,
    [userId, INVOICED_METHODS, excludedOrderId],
  );
}

/** Compares streets without case, spacing, commas and full stops, and wherever the line break falls. */
function buildStreetExpression(line1, line2) {
  return `btrim(regexp_replace(lower(concat_ws(' ', ${line1}, ${line2})), '[[:space:],.]+', ' ', 'g'))`;
}

/** Whether a paid or invoiced order of the account has gone to `depot`, or else to `deliveryAddress`. */
export async function hasOrderToDestination(database, { userId, depot, deliveryAddress }) {
  const orderedStreet = buildStreetExpression(`delivery_address ->> 'line1'`, `delivery_address ->> 'line2'`);
  const order = await queryRow(
    database,
    `SELECT id FROM orders
     WHERE user_id = $1 AND status NOT IN ('pending', 'cancelled') AND payment_method = ANY($2)
       AND (depot ->> 'id' = $3
         OR delivery_address ->> 'postcode' = $4 AND ${orderedStreet} = ${buildStreetExpression('$5::text', '$6::text')})
     ORDER BY created_at DESC LIMIT 1`,
    [
      userId,
      INVOICED_METHODS,
      depot?.id,
      deliveryAddress?.postcode,
      deliveryAddress?.line1,
      deliveryAddress?.line2,
    ],
  );
  return Boolean(order);
}

export async function findApprovedOrganisationName(database, userId) {
  const request = await queryRow(
    database,
    `SELECT organisation_name AS "organisationName" FROM public_sector_requests
     WHERE user_id = $1 AND status = 'approved' ORDER BY created_at DESC LIMIT 1`,
    [userId],
  );
  return request?.organisationName;
}

/** Returns `{ createdOrderId, unpaidOrderIds }`. The first is null unless POST /orders committed `idempotencyKey`. */
export function findCheckoutOrderIds(database, userId, idempotencyKey) {
  return queryRow(
    database,
    `SELECT
       (SELECT resource_id FROM idempotency_keys WHERE user_id = $1 AND route = '/orders' AND key = $2)
         AS "createdOrderId",
       array(SELECT id FROM orders WHERE user_id = $1 AND ${IS_AWAITING_ONLINE_PAYMENT}
         ORDER BY created_at DESC) AS "unpaidOrderIds"`,
    [userId, idempotencyKey],
  );
}
