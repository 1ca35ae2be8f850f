import { runOrderAction } from '../../../orders/runOrderAction.js';

export const REPEATED_FORM_NOTICE = 'That form had already been sent, so it was applied only once.';

/**
 * Builds the route of the form `name` on an order's page. `apply(context, transaction, order, input)` gets the locked
 * order, and the parsed `body` with `staffId`. It resolves to the notice that reports what it did.
 * The optional `prepare(context, orderId)` runs before that transaction.
 */
export function createActionRoute({ name, body, prepare, apply }) {
  return {
    method: 'post',
    path: `/orders/:id/${name}`,
    body,
    requiresIdempotencyKey: true,
    async handle(context, { staff, params: { id: orderId }, body: fields, idempotencyKey, expectedVersion }) {
      await prepare?.(context, orderId);
      const notice = await runOrderAction(
        context,
        { orderId, idempotencyKey, expectedVersion },
        (transaction, order) => apply(context, transaction, order, { ...fields, staffId: staff.id }),
      );
      return { redirectTo: `/staff/orders/${orderId}`, notice: notice ?? REPEATED_FORM_NOTICE };
    },
  };
}
