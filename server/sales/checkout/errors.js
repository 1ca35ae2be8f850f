import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatWeekdayDate } from '@hobandhatch/domain/platform/ukTime.js';

export const checkoutErrors = {
  purchase_order_not_allowed: { status: 403, message: 'Purchase orders are for public sector accounts.' },
  reauthentication_required: {
    status: 403,
    message: ({ fulfilment }) =>
      `Enter your password to confirm your first order ${fulfilment === 'collect' ? 'from this depot' : 'to this address'}.`,
  },
  arrival_date_changed: {
    status: 409,
    message: ({ estimatedArrivalDate }) =>
      `This order is now expected on ${formatWeekdayDate(estimatedArrivalDate)}. Check that this suits you.`,
  },
  basket_changed: {
    status: 409,
    message: ({ changes }) => changes[0]?.message ?? 'Your order has changed. Check it before you pay.',
  },
  order_not_replaceable: {
    status: 409,
    message: 'Your earlier order is already being paid for, so it can’t be changed.',
  },
  too_many_unpaid_orders: {
    status: 422,
    message: ({ limit }) => `You have ${limit} orders awaiting payment. Pay for or cancel one first.`,
  },
  unpaid_total_too_high: {
    status: 422,
    message: ({ limitPence, unpaidTotalPence }) =>
      unpaidTotalPence > 0
        ? `We hold up to ${formatPence(limitPence)} of unpaid orders for an account. Pay for or cancel one first.`
        : `For an order of more than ${formatPence(limitPence)}, please request a quote.`,
  },
  billing_address_required: { status: 422, message: 'Add a billing address for your invoice.' },
  delivery_by_quote: {
    status: 422,
    message: ({ postcode }) =>
      `We price delivery of this order to ${postcode} individually. Request a quote.`,
  },
};
