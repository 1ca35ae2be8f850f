import { MIN_LEASE_TOTAL_MESSAGE } from '@hobandhatch/domain/sales/leases.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { describeStockShortages } from '../../../sales/customerRequests/stockShortages.js';

export const purchaseErrors = {
  purchase_order_not_allowed: { status: 403, message: 'Purchase orders are for public sector accounts.' },
  basket_changed: {
    status: 409,
    message: ({ changes }) => changes[0]?.message ?? 'Your total has changed. Check it before you pay.',
  },
  order_not_replaceable: {
    status: 409,
    message: 'Your earlier order is already being paid for, so it can’t be changed.',
  },
  too_many_unpaid_orders: {
    status: 422,
    message: ({ limit }) => `You have ${limit} orders awaiting payment. Pay for or cancel one first.`,
  },
  billing_address_required: { status: 422, message: 'Add a billing address for your invoice.' },
  delivery_by_quote: {
    status: 422,
    message: ({ postcode }) =>
      `We price delivery of this order to ${postcode} individually. Request a quote.`,
  },
  quote_postcode_required: { status: 400, message: 'Enter the postcode that we would deliver to.' },
  quote_prices_incomplete: { status: 400, message: 'Enter a price for every line.' },
  quote_subtotal_zero: { status: 422, message: 'Give at least one item a price above £0.' },
  quote_repriced: {
    status: 409,
    message: 'We have just changed this quote. Check the new prices, then accept it.',
  },
  quote_expiry_in_past: { status: 422, message: 'Choose an expiry date of today or later.' },
  seller_not_configured: { status: 409, message: 'Import the shop settings before pricing a quote.' },
  lines_not_quotable: { status: 422, message: ({ changes }) => changes[0].message },
  quote_expired: {
    status: 409,
    message: ({ expiresAt }) => `This quote expired on ${formatDate(expiresAt)}. Request a new one.`,
  },
  quote_not_open: {
    status: 409,
    message: ({ status }) =>
      status === 'requested'
        ? 'We haven’t priced this quote yet.'
        : 'This quote was declined. Request a new one.',
  },
  quote_already_ordered: {
    status: 409,
    message: ({ orderNumber }) => `This quote is already on order ${orderNumber}.`,
  },
  lease_below_minimum: { status: 422, message: MIN_LEASE_TOTAL_MESSAGE },
  lease_stock_unavailable: {
    status: 409,
    message: ({ shortages }) =>
      `There isn’t enough stock to approve this lease: ${describeStockShortages(shortages)}.`,
  },
};
