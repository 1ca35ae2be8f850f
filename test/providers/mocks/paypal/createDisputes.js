import { addDuration } from '../../../../domain/platform/ukTime.js';
import { generateId } from './responses.js';

/** Keeps a dispute per capture. The controls return it as the resource of a `CUSTOMER.DISPUTE` event. */
export function createDisputes(findOrderCapture) {
  const disputeByCaptureId = new Map();

  function openDispute(orderId) {
    const { id, amount, custom_id: custom } = findOrderCapture(orderId);
    const now = new Date();
    const dispute = {
      dispute_id: `PP-D-${generateId()}`,
      create_time: now.toISOString(),
      update_time: now.toISOString(),
      disputed_transactions: [{ seller_transaction_id: id, gross_amount: amount, custom }],
      reason: 'UNAUTHORISED',
      status: 'WAITING_FOR_SELLER_RESPONSE',
      dispute_amount: amount,
      dispute_life_cycle_stage: 'CHARGEBACK',
      seller_response_due_date: addDuration(now, { days: 10 }).toISOString(),
    };
    disputeByCaptureId.set(id, dispute);
    return dispute;
  }

  function resolveDispute(orderId, outcomeCode, refundedValue) {
    const { id, amount } = findOrderCapture(orderId);
    const dispute = disputeByCaptureId.get(id);
    disputeByCaptureId.delete(id);
    const outcome = {
      outcome_code: outcomeCode,
      amount_refunded: refundedValue && { ...amount, value: refundedValue },
    };
    return {
      ...dispute,
      status: 'RESOLVED',
      update_time: new Date().toISOString(),
      dispute_outcome: outcome,
    };
  }

  return { openDispute, resolveDispute, hasOpenDispute: (captureId) => disputeByCaptureId.has(captureId) };
}
