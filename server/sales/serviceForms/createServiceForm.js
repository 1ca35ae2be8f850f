import { calculateReturnableQty } from '@hobandhatch/domain/sales/serviceForms.js';
import { getFormWindow } from '@hobandhatch/domain/sales/serviceFormWindows.js';
import { findOrder, lockOrder } from '../../orders/queries.js';
import { ApiError, requireFound } from '../../platform/http/ApiError.js';
import { createRequest } from '../customerRequests/requestLifecycle.js';
import { attachUploads } from '../uploads/queries.js';
import { insertServiceForm, listOrderForms } from './queries.js';
import { serviceFormType } from './serviceFormType.js';

async function attachPhotos(transaction, userId, photoKeys) {
  const attachedKeys = await attachUploads(transaction, userId, photoKeys);
  const missingKeys = photoKeys.filter((key) => !attachedKeys.includes(key));
  if (missingKeys.length > 0) throw new ApiError('photos_missing', { photoKeys: missingKeys });
}

async function assertReturnable(transaction, { orderId, line, qty }) {
  await lockOrder(transaction, orderId);
  const returnableQty = calculateReturnableQty(line, await listOrderForms(transaction, orderId));
  if (qty > returnableQty) throw new ApiError('return_already_requested', { qty, returnableQty });
}

export function createServiceForm(context, { user, body, idempotencyKey }) {
  const { kind, orderId, lineId } = body;
  return createRequest(context, serviceFormType, { user, idempotencyKey }, async (transaction, request) => {
    const order = requireFound(await findOrder(transaction, user.id, orderId), { orderId });
    const line = order.lines.find((orderLine) => orderLine.lineId === lineId);
    requireFound(line, { lineId });
    const formWindow = getFormWindow(kind, order, request.createdAt);
    if (!formWindow.isOpen) throw new ApiError('form_not_open', formWindow);
    const qty = body.qty ?? line.remainingQty;
    if (qty === 0 || qty > line.remainingQty) {
      throw new ApiError('form_quantity_exceeded', { qty, orderedQty: line.remainingQty });
    }
    if (kind === 'return') await assertReturnable(transaction, { orderId, line, qty });

    await attachPhotos(transaction, user.id, body.photoKeys);
    await insertServiceForm(transaction, { ...body, ...request, line, qty });
  });
}
