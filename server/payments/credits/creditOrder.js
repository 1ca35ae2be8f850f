import {
  buildLineCredit,
  buildOrderCredit,
  findCreditableLine,
  listLineBalances,
} from '@hobandhatch/domain/orders/creditNotes.js';
import { describeCredit } from '@hobandhatch/domain/orders/creditWording.js';
import { calculateUncreditedPence } from '@hobandhatch/domain/orders/invoices.js';
import { isAwaitingHandover } from '@hobandhatch/domain/orders/orderStatus.js';
import { calculateLineNet } from '@hobandhatch/domain/platform/money.js';
import { findUser } from '../../accounts/users/queries.js';
import { buildOrderEmail } from '../../orders/emails.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { applyCredit } from './applyCredit.js';
import { removeUnits } from './removeUnits.js';

/** Throws when `invoices`, which include the new credit, give back the price of goods that would still be sent. */
function assertGoodsRemainCharged(invoices, line) {
  if (calculateUncreditedPence(invoices) === 0) throw new ApiError('full_credit_needs_cancellation');
  if (!line) return;
  const { netPence } = listLineBalances(invoices).find((balance) => balance.line.lineId === line.lineId);
  if (netPence <= calculateLineNet({ ...line, qty: line.remainingQty - 1 })) {
    throw new ApiError('credit_needs_removal', { lineId: line.lineId });
  }
}

async function enqueueCreditEmail(context, transaction, order, { credit, reason }) {
  const customer = await findUser(transaction, order.userId);
  const message = ['has a credit note', describeCredit(order, credit), reason];
  await enqueueEmail(context, transaction, buildOrderEmail(order, customer, message, credit.id));
}

/**
 * Credits `amountPence`, which includes VAT, against the line `lineId` of the locked `order`, or without one against
 * the whole order. All that is left of a line that has not left takes that line off the order.
 * Returns `{ credit, removedLines? }`, as `removeUnits` does.
 */
export async function creditOrder(context, transaction, order, { lineId, amountPence, reason, staffId }) {
  const invoices = await listOrderInvoices(transaction, order.id);
  const remainingPence = lineId
    ? (findCreditableLine(invoices, lineId)?.remainingPence ?? 0)
    : calculateUncreditedPence(invoices);
  if (amountPence > remainingPence)
    throw new ApiError('credit_exceeds_invoice', { amountPence, remainingPence });

  const newCredit = (lineId ? buildLineCredit : buildOrderCredit)(invoices, { lineId, amountPence });
  if (isAwaitingHandover(order)) {
    const line = order.lines.find((candidate) => candidate.lineId === lineId);
    if (line && amountPence === remainingPence) {
      const quantities = new Map([[lineId, line.remainingQty]]);
      return removeUnits(context, transaction, order, {
        quantities,
        isAlreadyCredited: false,
        reason,
        staffId,
      });
    }
    assertGoodsRemainCharged([...invoices, newCredit], line);
  }
  const credit = await applyCredit(context, transaction, order, { credit: newCredit, reason, staffId });
  await enqueueCreditEmail(context, transaction, order, { credit, reason });
  return { credit };
}
