import { PAYMENT_METHODS } from './paymentMethods.js';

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

const STATUS_LABELS = {
  paid: 'Paid',
  processing: 'Being prepared',
  dispatched: 'Dispatched',
  readyToCollect: 'Ready to collect',
  cancelled: 'Cancelled',
};

export function isOrderOpen({ status }) {
  return ORDER_GROUPS.open.includes(status);
}

export function isAwaitingOnlinePayment(order) {
  return order.status === 'pending' && Boolean(PAYMENT_METHODS[order.paymentMethod].isOnline);
}

/** Such an order moves only when its lease request is decided or withdrawn. */
export function isAwaitingLeaseDecision(order) {
  return order.status === 'pending' && Boolean(PAYMENT_METHODS[order.paymentMethod].isFinanced);
}

/** The goods have been neither dispatched nor collected, and the order is not cancelled. */
export function isAwaitingHandover(order) {
  return ORDER_TRANSITIONS[order.status].includes('cancelled');
}

function hasOrderDeparted({ status, isLost }) {
  return ['dispatched', 'completed'].includes(status) || Boolean(isLost);
}

/** Staff may remove units from such an order, and change its delivery. */
export function canAmendOrder(order) {
  return isAwaitingHandover(order) && !isAwaitingOnlinePayment(order) && !isAwaitingLeaseDecision(order);
}

export function canTrackOrder(order) {
  return order.fulfilment === 'delivery' && (canAmendOrder(order) || hasOrderDeparted(order));
}

/** A lost delivery becomes `cancelled` with `isLost`. It is the only cancellation after the goods have left. */
export function canCloseAsLost(order) {
  return order.status === 'dispatched';
}

/** The order has an invoice that is paid outside the shop. */
export function canRecordPayment({ status, paymentMethod }) {
  return Boolean(PAYMENT_METHODS[paymentMethod].isOnAccount) && !['pending', 'cancelled'].includes(status);
}

/** A customer may cancel until staff start on the order. */
export function canCustomerCancelOrder(order) {
  return ['pending', 'paid'].includes(order.status) && !isAwaitingLeaseDecision(order);
}

export function isInvoicingTransition(order, nextStatus) {
  return nextStatus === PAYMENT_METHODS[order.paymentMethod].invoicingStatus;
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

export function getOrderStatusLabel({ status, paymentMethod, fulfilment, isLost }) {
  if (status === 'cancelled' && isLost) return 'Lost in transit';
  if (status === 'completed') return fulfilment === 'collect' ? 'Collected' : 'Delivered';
  return STATUS_LABELS[status] ?? PAYMENT_METHODS[paymentMethod].pendingLabel;
}

/** Returns the text for the event in the history of `order` that set `status`. */
export function getOrderEventLabel(order, status) {
  const orderAtEvent = { ...order, status };
  return isAwaitingOnlinePayment(orderAtEvent) ? 'Order placed' : getOrderStatusLabel(orderAtEvent);
}
