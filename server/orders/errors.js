import { formatPence } from '@hobandhatch/domain/platform/money.js';

export const orderErrors = {
  invalid_status_change: {
    status: 409,
    message: 'This has moved on since you opened it. Refresh to see where it is now.',
  },
  order_not_cancellable: {
    status: 409,
    message: "We've already started on this order, so it can't be cancelled here. Contact us and we'll help.",
  },
  order_on_hold: {
    status: 409,
    message: 'This order is on hold until its payment review is resolved.',
  },
  order_fully_credited: {
    status: 409,
    message: "This order has been refunded in full, so it can't be sent. Cancel it.",
  },
  variant_not_chosen: {
    status: 422,
    message: ({ sku }) => `${sku} was ordered before it had variants. Choose which one it is.`,
  },
  variant_already_chosen: { status: 409, message: 'That item has no variant left to choose.' },
  lease_undecided: {
    status: 409,
    message: 'This order is waiting on its lease request, which must be decided or withdrawn first.',
  },
  full_credit_needs_cancellation: {
    status: 422,
    message: "This order hasn't left yet. To give all of it back, cancel it, so that it isn't sent.",
  },
  credit_needs_removal: {
    status: 422,
    message:
      'That gives back the price of a whole unit, which would still be sent. Use Remove items, or wait until the order has left.',
  },
  earlier_credit_unexplained: {
    status: 422,
    message: ({ unassignedPence }) =>
      `${formatPence(unassignedPence)} has already been credited for the whole order. Say whether it was for these items.`,
  },
  removal_exceeds_line: {
    status: 422,
    message: ({ title, remainingQty }) => `The order has only ${remainingQty} of ${title}.`,
  },
  order_not_amendable: {
    status: 409,
    message: "Only a confirmed order that hasn't left can be changed.",
  },
  order_not_for_delivery: { status: 409, message: "This order isn't a confirmed delivery." },
  order_not_on_account: { status: 409, message: 'Only an invoiced purchase order can be marked paid.' },
  order_unchanged: { status: 422, message: 'The order already has those details, so nothing was changed.' },
  delivery_day_not_possible: {
    status: 422,
    message: ({ maxMonths }) => `Choose a working day after today, and within ${maxMonths} months.`,
  },
  payment_date_not_possible: { status: 422, message: 'Enter a date from the day of the order up to today.' },
  address_changes_charge: {
    status: 422,
    message: ({ postcode }) =>
      `Delivery to ${postcode} has a different charge. To send it there, cancel this order and ask the customer to order again.`,
  },
  address_changes_vat: {
    status: 422,
    message: ({ postcode }) =>
      `The VAT is different for ${postcode}. To send it there, cancel this order and ask the customer to order again.`,
  },
  credit_exceeds_invoice: {
    status: 422,
    message: ({ remainingPence }) => `That is more than the ${formatPence(remainingPence)} left to credit.`,
  },
};
