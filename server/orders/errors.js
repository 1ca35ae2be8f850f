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
  lease_undecided: {
    status: 409,
    message: 'This order is waiting on its lease request, which must be decided or withdrawn first.',
  },
  full_credit_needs_cancellation: {
    status: 422,
    message: "This order hasn't left yet. To give all of it back, cancel it, so that it isn't sent.",
  },
  credit_exceeds_invoice: {
    status: 422,
    message: ({ remainingPence }) => `That is more than the ${formatPence(remainingPence)} left to credit.`,
  },
};
