const ORDER_TRANSITIONS = {
  pending: ['paid', 'processing', 'cancelled'],
  paid: ['processing', 'dispatched', 'readyToCollect', 'cancelled'],
  processing: ['dispatched', 'readyToCollect', 'cancelled'],
  dispatched: ['completed'],
  readyToCollect: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
};

/** The statuses that staff move an order forward to, in order. */
export const FULFILMENT_STATUSES = ['processing', 'dispatched', 'readyToCollect', 'completed'];

/** The filters of the order history, and the statuses in each. */
export const ORDER_GROUPS = {
  open: Object.keys(ORDER_TRANSITIONS).filter((status) => ORDER_TRANSITIONS[status].length > 0),
  completed: ['completed'],
  cancelled: ['cancelled'],
};

export const ORDER_STATUS_TONES = {
  pending: 'warning',
  paid: 'info',
  processing: 'info',
  dispatched: 'primary',
  readyToCollect: 'primary',
  completed: 'success',
  cancelled: 'secondary',
};

export const ONLINE_PAYMENT_METHODS = ['card', 'applePay', 'paypal', 'payLater'];

export const PAYMENT_METHOD_LABELS = {
  card: 'Card',
  applePay: 'Apple Pay',
  paypal: 'PayPal',
  payLater: 'iwocaPay',
  purchaseOrder: 'Purchase order',
  lease: 'Lease',
};

const STATUS_LABELS = {
  paid: 'Paid',
  processing: 'Being prepared',
  dispatched: 'Dispatched',
  readyToCollect: 'Ready to collect',
  cancelled: 'Cancelled',
};

const PENDING_LABELS = { purchaseOrder: 'Purchase order received', lease: 'Lease under review' };

export function isAwaitingOnlinePayment(order) {
  return order.status === 'pending' && ONLINE_PAYMENT_METHODS.includes(order.paymentMethod);
}

/** Such an order moves only when its lease request is decided or withdrawn. */
export function isAwaitingLeaseDecision(order) {
  return order.status === 'pending' && order.paymentMethod === 'lease';
}

/** The goods have been neither dispatched nor collected, and the order is not cancelled. */
export function isAwaitingHandover(order) {
  return ORDER_TRANSITIONS[order.status].includes('cancelled');
}

/** A customer may cancel until staff start on the order. */
export function canCustomerCancelOrder(order) {
  return ['pending', 'paid'].includes(order.status) && !isAwaitingLeaseDecision(order);
}

/** A lease order is never invoiced here, because the buyer is the finance company. */
export function isInvoicingTransition(order, nextStatus) {
  return nextStatus === (order.paymentMethod === 'purchaseOrder' ? 'processing' : 'paid');
}

export function canTransitionOrder(order, nextStatus) {
  const guards = {
    paid: isAwaitingOnlinePayment(order),
    processing: !isAwaitingOnlinePayment(order),
    dispatched: order.fulfilment === 'delivery',
    readyToCollect: order.fulfilment === 'collect',
  };
  return ORDER_TRANSITIONS[order.status].includes(nextStatus) && (guards[nextStatus] ?? true);
}

export function getOrderStatusLabel({ status, paymentMethod, fulfilment }) {
  if (status === 'completed') return fulfilment === 'collect' ? 'Collected' : 'Delivered';
  return STATUS_LABELS[status] ?? PENDING_LABELS[paymentMethod] ?? 'Awaiting payment';
}

/** Words the event in the history of `order` that set `status`. */
export function getOrderEventLabel(order, status) {
  const orderAtEvent = { ...order, status };
  return isAwaitingOnlinePayment(orderAtEvent) ? 'Order placed' : getOrderStatusLabel(orderAtEvent);
}
