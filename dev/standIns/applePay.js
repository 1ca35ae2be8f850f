import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { showSystemDialog } from './showSystemDialog.js';

const CARD_NUMBERS_BY_LABEL = { Approve: '4242424242424242', 'Use a declined card': '4000000000000002' };

export const applePay = {
  checkAvailability: async () => true,
  async requestPayment({ amountPence }) {
    const label = await showSystemDialog({
      title: 'Apple Pay stand-in',
      message: `Pay Hob & Hatch ${formatPence(amountPence)}`,
      buttonLabels: [...Object.keys(CARD_NUMBERS_BY_LABEL), 'Cancel'],
    });
    const testCardNumber = CARD_NUMBERS_BY_LABEL[label];
    if (!testCardNumber) return null;
    return {
      token: { transactionIdentifier: crypto.randomUUID(), testCardNumber },
      completePayment: async () => {},
    };
  },
};
