import { buildRemovalCredit } from '@hobandhatch/domain/orders/creditNotes.js';
import { describeCredit } from '@hobandhatch/domain/orders/creditWording.js';
import { describeUnits } from '@hobandhatch/domain/orders/orderLines.js';
import {
  buildAssignedRemovalCredit,
  calculateUnassignedPence,
} from '@hobandhatch/domain/orders/unassignedCredit.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { announceAmendment } from '../../orders/amendments/announceAmendment.js';
import { reduceOrderLines } from '../../orders/amendments/reduceOrderLines.js';
import { listOrderInvoices } from '../../orders/invoices/queries.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { applyCredit } from './applyCredit.js';

function buildCredit(invoices, keptQuantities, isAlreadyCredited) {
  const unassignedPence = calculateUnassignedPence(invoices);
  if (unassignedPence === 0 || isAlreadyCredited === false)
    return buildRemovalCredit(invoices, keptQuantities);
  if (!isAlreadyCredited) throw new ApiError('earlier_credit_unexplained', { unassignedPence });
  return buildAssignedRemovalCredit(invoices, keptQuantities);
}

/**
 * Takes `quantities`, a Map from `lineId`, off the locked `order`: releases them, credits them and tells the
 * customer. Returns `{ removedLines, credit }`, where `credit` is the result of `applyCredit`.
 * After a credit for the whole order, `isAlreadyCredited` must state whether that credit was for these units.
 */
export async function removeUnits(context, transaction, order, removal) {
  const { quantities, isAlreadyCredited, reason, staffId } = removal;
  const invoices = await listOrderInvoices(transaction, order.id);
  const { removedLines, keptQuantities, newTotals } = await reduceOrderLines(transaction, order, {
    quantities,
    isInvoiced: invoices.length > 0,
  });
  const credit = await applyCredit(context, transaction, order, {
    credit: buildCredit(invoices, keptQuantities, isAlreadyCredited),
    reason,
    staffId,
  });
  const sentences = [
    ...removedLines.map((line) => `Removed ${describeUnits(line)}.`),
    credit && describeCredit(order, credit),
    newTotals && `Your order total is now ${formatPence(newTotals.total)}.`,
    reason,
  ];
  await announceAmendment(context, transaction, order, {
    kind: 'removal',
    description: sentences.filter(Boolean).join('\n'),
    creditNoteId: credit?.id,
    staffId,
  });
  return { removedLines, credit };
}
