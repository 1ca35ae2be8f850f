/** The colours of other companies' marks and of card faces, which are the same in both schemes. */
export const paymentColors = {
  markBackground: '#FFFFFF',
  markBorder: '#DAD5E2',
  markContent: '#1E1A26',
  visa: '#1434CB',
  mastercard: { left: '#EB001B', overlap: '#FF5F00', right: '#F79E1B' },
  maestro: { left: '#EB001B', overlap: '#7673C0', right: '#00A2E5' },
  amex: '#006FCF',
  paypal: '#003087',
  expiredCardGradient: ['#3B3646', '#5A5566'],
};
