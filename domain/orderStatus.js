const ORDER_TRANSITIONS = {
  pending: ['paid', 'processing', 'cancelled'],
  paid: ['processing', 'dispatched', 'readyToCollect', 'cancelled'],
  processing: ['dispatched', 'readyToCollect', 'cancelled'],
  dispatched: ['completed'],
  readyToCollect: ['completed', 'cancelled'],
  completed: [],
  cancelled: [],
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
  completed: 'Completed',
  cancelled: 'Cancelled',
};

const PENDING_LABELS = { purchaseOrder: 'Purchase order received', lease: 'Lease under review' };

export function isAwaitingOnlinePayment(order) {
  return order.status === 'pending' && ONLINE_PAYMENT_METHODS.includes(order.paymentMethod);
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

export function getOrderStatusLabel({ status, paymentMethod }) {
  return STATUS_LABELS[status] ?? PENDING_LABELS[paymentMethod] ?? 'Awaiting payment';
}
