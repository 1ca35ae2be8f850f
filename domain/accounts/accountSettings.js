const KWH_PRICE_RANGE_PENCE = { min: 1, max: 200 };
const SPEECH_RATE_RANGE = { min: 0.5, max: 2 };

export function validateKwhPrice(pricePence) {
  const { min, max } = KWH_PRICE_RANGE_PENCE;
  if (!(pricePence >= min && pricePence <= max)) return `Enter a price from ${min} to ${max} pence per kWh.`;
}

export function validateSpeechRate(speechRate) {
  const { min, max } = SPEECH_RATE_RANGE;
  if (!(speechRate >= min && speechRate <= max)) return `Choose a speaking speed from ${min} to ${max}.`;
}

export const ACCOUNT_DELETION_EFFECTS = [
  'You are signed out everywhere at once, and your saved cards are removed.',
  'Open quotes, lease requests and public sector requests are withdrawn.',
  'Orders and refunds that are under way still go ahead. Once they finish, we erase your details, addresses, wishlist, quotes and claims.',
  'Your reviews lose their name and text at once. Published star ratings stay, anonymously.',
  'We keep your invoices, as the law requires.',
];
