export const checkoutErrors = {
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
};
