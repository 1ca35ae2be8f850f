import { readFile } from 'node:fs/promises';
import { queryRow, queryRows } from '../../server/platform/database/query.js';

const PAYMENT_COLUMNS = `id, attempt_id AS "attemptId", order_number AS "orderNumber", method, status,
  amount_pence AS "amountPence", refund_ids AS "refundIds", currency, decline_reason AS "declineReason",
  is_application_open AS "isApplicationOpen", return_url AS "returnUrl", webhook_url AS "webhookUrl",
  renewed_card AS card`;

const SETUP_COLUMNS = 'id, token, customer_ref AS "customerRef", status, card, return_url AS "returnUrl"';

export async function createSchema(database) {
  await database.query(await readFile(new URL('schema.sql', import.meta.url), 'utf8'));
}

/** Returns the ports that the fake has used with this database, those used beside `apiPort` first. */
export async function listPreviousPorts(database, apiPort) {
  const rows = await queryRows(
    database,
    'SELECT port FROM payment_fake.ports ORDER BY api_port = $1 DESC, bound_at DESC',
    [apiPort],
  );
  return rows.map((row) => row.port);
}

export async function upsertPort(database, port, apiPort) {
  await queryRows(
    database,
    `INSERT INTO payment_fake.ports VALUES ($1, $2) ON CONFLICT (port) DO UPDATE SET api_port = $2, bound_at = now()`,
    [port, apiPort],
  );
}

export function upsertSetup(database, { id, customerRef, returnUrl }) {
  return queryRow(
    database,
    `INSERT INTO payment_fake.setups (id, customer_ref, return_url) VALUES ($1, $2, $3)
     ON CONFLICT (id) DO UPDATE SET return_url = $3 RETURNING ${SETUP_COLUMNS}`,
    [id, customerRef, returnUrl],
  );
}

export function findSetup(database, id) {
  return queryRow(database, `SELECT ${SETUP_COLUMNS} FROM payment_fake.setups WHERE id = $1`, [id]);
}

export async function updateSetup(database, id, { expectedStatus, status, card }) {
  await queryRows(
    database,
    'UPDATE payment_fake.setups SET status = $3, card = coalesce($4, card) WHERE id = $1 AND status = $2',
    [id, expectedStatus, status, card],
  );
}

export async function deleteToken(database, token) {
  await queryRows(database, `UPDATE payment_fake.setups SET status = 'deleted' WHERE token = $1`, [token]);
}

/** Returns the live tokens of the customer who owns, or owned, `token`. */
export async function listCustomerTokens(database, token) {
  const rows = await queryRows(
    database,
    `SELECT token FROM payment_fake.setups
     WHERE status = 'tokenised' AND customer_ref = (SELECT customer_ref FROM payment_fake.setups WHERE token = $1)`,
    [token],
  );
  return rows.map((row) => row.token);
}

/**
 * Creates the payment from the `charge` of the card with `request.cardToken`, or else from `defaultCharge`.
 * Returns undefined when `request.attemptId` already has a payment.
 */
export function insertPayment(database, request, defaultCharge) {
  const { attemptId, orderNumber, method, amountPence, currency, returnUrl, webhookUrl, cardToken } = request;
  return queryRow(
    database,
    `WITH outcome AS (
       SELECT coalesce(
         (SELECT CASE WHEN $10 THEN '{"status": "requiresAction"}' ELSE card -> 'charge' END
          FROM payment_fake.setups WHERE token = $8 AND status = 'tokenised'), $9
       ) AS charge
     )
     INSERT INTO payment_fake.payments
       (attempt_id, order_number, method, amount_pence, currency, return_url, webhook_url, status, decline_reason,
        renewed_card)
     SELECT $1, $2, $3, $4, $5, $6, $7, charge ->> 'status', charge ->> 'declineReason', charge -> 'card' FROM outcome
     ON CONFLICT DO NOTHING
     RETURNING ${PAYMENT_COLUMNS}, (SELECT charge -> 'isResponseLost' FROM outcome) AS "isResponseLost"`,
    [
      attemptId,
      orderNumber,
      method,
      amountPence,
      currency,
      returnUrl,
      webhookUrl,
      cardToken,
      defaultCharge,
      request.requiresAuthentication,
    ],
  );
}

export function findPayment(database, id) {
  return queryRow(database, `SELECT ${PAYMENT_COLUMNS} FROM payment_fake.payments WHERE id = $1`, [id]);
}

export function findPaymentByAttemptId(database, attemptId) {
  return queryRow(database, `SELECT ${PAYMENT_COLUMNS} FROM payment_fake.payments WHERE attempt_id = $1`, [
    attemptId,
  ]);
}

export function listOrderPayments(database, orderNumber) {
  return queryRows(database, `SELECT ${PAYMENT_COLUMNS} FROM payment_fake.payments WHERE order_number = $1`, [
    orderNumber,
  ]);
}

/** Applies `changes` if the payment's status is one of `expectedStatuses`, and returns its current state. */
export async function updatePayment(database, id, expectedStatuses, changes) {
  const payment = await queryRow(
    database,
    `UPDATE payment_fake.payments SET status = $3, decline_reason = $4, is_application_open = $5
     WHERE id = $1 AND status = ANY ($2) RETURNING ${PAYMENT_COLUMNS}`,
    [id, expectedStatuses, changes.status, changes.declineReason, changes.isApplicationOpen ?? false],
  );
  return payment ?? findPayment(database, id);
}

/** Changes nothing for a repeated `refundId`, or when `amountPence` exceeds what is left of the capture. */
export async function addRefund(database, id, { refundId, amountPence }) {
  await queryRows(
    database,
    `UPDATE payment_fake.payments SET refunded_pence = refunded_pence + $3, refund_ids = refund_ids || $2::text
     WHERE id = $1 AND status = 'succeeded' AND $2 <> ALL (refund_ids) AND refunded_pence + $3 <= amount_pence`,
    [id, refundId, amountPence],
  );
}

/** Returns the captures of the order `orderNumber`, or of every order without it. */
export async function listCharges(database, orderNumber) {
  const { rows } = await database.query(
    `SELECT order_number AS "orderNumber", method, amount_pence AS "amountPence", refunded_pence AS "refundedPence"
     FROM payment_fake.payments WHERE status = 'succeeded' AND ($1::text IS NULL OR order_number = $1)`,
    [orderNumber],
  );
  return rows;
}
