const ONLINE_METHOD = {
  isOnline: true,
  invoicingStatus: 'paid',
  creditAction: 'refund',
  pendingLabel: 'Awaiting payment',
  cancellationText:
    "We are refunding you the way you paid, and we'll email you once the refund has been sent.",
};

/**
 * What each payment method implies.
 * - `isOnline`: a provider takes the payment, within the order's payment window.
 * - `isCapturedByProvider`: it completes without a capture from this server, so only its provider can cancel it.
 * - `isOnAccount`: a public sector account gives a PO number, and pays the invoice outside the shop.
 * - `isFinanced`: the buyer is a finance company. The order reserves no stock until staff approve it.
 * - `invoicingStatus`: the status that issues the invoice. Without one, the order is not invoiced here.
 * - `creditAction`: 'refund' where a credit note also returns money, and 'credit' where it does not.
 * The other fields are the customer's wording.
 */
export const PAYMENT_METHODS = {
  card: {
    ...ONLINE_METHOD,
    label: 'Card',
    description: 'Credit or debit',
    nextStepText: 'Next, enter your card on a secure page',
  },
  applePay: { ...ONLINE_METHOD, label: 'Apple Pay', nextStepText: 'Next, confirm with Apple Pay' },
  paypal: { ...ONLINE_METHOD, label: 'PayPal', nextStepText: 'Next, approve it with PayPal' },
  payLater: {
    ...ONLINE_METHOD,
    isCapturedByProvider: true,
    label: 'iwocaPay',
    description: 'Pay later, for limited companies',
    nextStepText: 'Next, apply to iwocaPay',
  },
  purchaseOrder: {
    isOnAccount: true,
    invoicingStatus: 'processing',
    creditAction: 'credit',
    label: 'Purchase order',
    description: 'We invoice your organisation',
    nextStepText: 'Nothing to pay until we invoice you',
    pendingLabel: 'Purchase order received',
    pendingText: "We'll check your purchase order, then issue your invoice.",
    cancellationText: 'We have credited your invoice in full.',
  },
  lease: {
    isFinanced: true,
    label: 'Lease',
    description: 'Spread the cost over monthly payments',
    nextStepText: 'Nothing to pay today',
    pendingLabel: 'Lease under review',
    pendingText: "We'll start on this order once your lease is approved.",
    cancellationText:
      "Your lease is cancelled too. We haven't charged you. Contact us about anything you have paid the finance company.",
  },
};

/** Returns the names of the methods whose entry satisfies `predicate`. */
export function listPaymentMethods(predicate) {
  return Object.keys(PAYMENT_METHODS).filter((name) => predicate(PAYMENT_METHODS[name]));
}

export const ONLINE_PAYMENT_METHODS = listPaymentMethods(({ isOnline }) => isOnline);
