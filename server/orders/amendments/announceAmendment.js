import { canAmendOrder } from '@hobandhatch/domain/orders/orderStatus.js';
import { findUser } from '../../accounts/users/queries.js';
import { ApiError } from '../../platform/http/ApiError.js';
import { enqueueEmail } from '../../platform/mail/jobs.js';
import { recordAmendment } from '../amendmentQueries.js';
import { buildOrderEmail } from '../emails.js';

const SUBJECT_ENDINGS = {
  removal: 'has had items removed',
  deliveryDate: 'has a new delivery day',
  deliveryAddress: 'has new delivery details',
  tracking: 'has new tracking details',
};

export function assertAmendable(order) {
  if (!canAmendOrder(order)) throw new ApiError('order_not_amendable', { status: order.status });
}

/**
 * Records `amendment`, a `{ kind, description, staffId, creditNoteId? }`, on the locked `order`, and emails its
 * description to the customer.
 */
export async function announceAmendment(context, transaction, order, amendment) {
  const { kind, description, creditNoteId } = amendment;
  await recordAmendment(transaction, order.id, { ...amendment, createdAt: context.clock.now() });
  const customer = await findUser(transaction, order.userId);
  const email = buildOrderEmail(order, customer, [SUBJECT_ENDINGS[kind], description], creditNoteId);
  await enqueueEmail(context, transaction, email);
}
