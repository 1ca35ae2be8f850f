import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { MAX_STOCK_WAIT_DAYS } from '@hobandhatch/domain/sales/quotes.js';

export const quoteErrors = {
  quote_postcode_required: { status: 400, message: 'Enter the postcode that we would deliver to.' },
  quote_prices_incomplete: { status: 400, message: 'Enter a price for every line.' },
  quote_subtotal_zero: { status: 422, message: 'Give at least one item a price above £0.' },
  quote_repriced: {
    status: 409,
    message: 'We have just changed this quote. Check the new prices, then accept it.',
  },
  quote_expiry_in_past: { status: 422, message: 'Choose an expiry date of today or later.' },
  quote_stock_date_invalid: {
    status: 422,
    message: `Choose a stock date within the next ${MAX_STOCK_WAIT_DAYS} days.`,
  },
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
        : 'This quote is closed. Request a new one.',
  },
  quote_already_ordered: {
    status: 409,
    message: ({ orderNumber }) => `This quote is already on order ${orderNumber}.`,
  },
};
