import { randomUUID } from 'node:crypto';
import { MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { placeOrder } from '../checkout/placeOrder.js';
import { createRequest } from '../customerRequests/requestLifecycle.js';
import { leaseType } from './leaseType.js';
import { insertLease } from './queries.js';

/** Creates a lease request together with its pending order. */
export function createLease(context, { user, body, idempotencyKey }) {
  return createRequest(context, leaseType, { user, idempotencyKey }, async (transaction, request) => {
    const orderId = randomUUID();
    const checkout = { ...body, paymentMethod: 'lease' };
    const { totals } = await placeOrder(context, transaction, { orderId, user, checkout });
    if (totals.total < MIN_LEASE_TOTAL_PENCE) {
      throw new ApiError('lease_below_minimum', {
        minTotalPence: MIN_LEASE_TOTAL_PENCE,
        totalPence: totals.total,
      });
    }
    await insertLease(transaction, { ...body, ...request, orderId });
  });
}
