import { getOrderEventLabel } from './orderStatus.js';

/** The kinds of change that staff make to an order other than its status. */
const AMENDMENT_LABELS = {
  removal: 'Items removed',
  deliveryDate: 'Delivery day changed',
  deliveryAddress: 'Delivery address changed',
  tracking: 'Tracking updated',
  payment: 'Invoice payment',
};

/** Returns the latest change to the order's address. An order that release 1.0.0 cached has no `amendments`. */
export function findAddressChange({ amendments = [] }) {
  return amendments.findLast(({ kind }) => kind === 'deliveryAddress');
}

/** Returns `events` and `amendments` as one list of `{ status, note, createdAt }`, oldest first. */
export function listOrderHistory({ events, amendments = [] }) {
  const changes = amendments.map(({ kind, description, ...fields }) => ({
    ...fields,
    status: kind,
    note: description,
  }));
  return [...events, ...changes].sort((left, right) => new Date(left.createdAt) - new Date(right.createdAt));
}

/** Returns the text for the `status` of an entry from `listOrderHistory`. */
export function getHistoryLabel(order, status) {
  return AMENDMENT_LABELS[status] ?? getOrderEventLabel(order, status);
}
