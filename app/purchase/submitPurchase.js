import { updateCheckoutDraft } from '../stores/checkoutStore.js';
import { isOrderPlaced, obtainOrder } from './draftOrder.js';
import { payOrder } from './payOrder.js';

/** Orders `checkout` and pays for it, or without one pays `draftOrder`. The other fields are those of `payOrder`. */
export async function submitPurchase({ checkout, draftOrder, ...payment }) {
  if (!checkout) {
    await updateCheckoutDraft(payment.sourceId, { orderId: draftOrder.id });
    return payOrder({ ...payment, order: draftOrder });
  }
  const order = await obtainOrder(payment.sourceId, checkout, draftOrder);
  if (isOrderPlaced(order)) return { order };
  try {
    return await payOrder({ ...payment, order });
  } catch (error) {
    // A reused order may have expired, so it is replaced. The server refuses that if it has been paid instead.
    if (error.code === 'order_not_payable' && order === draftOrder) {
      return submitPurchase({ checkout, ...payment });
    }
    throw error;
  }
}
