import { parseMillimetres } from '@hobandhatch/domain/platform/fieldRules.js';

const TEXT_FIELDS = [
  'contactName',
  'phone',
  'line1',
  'line2',
  'town',
  'postcode',
  'name',
  'instructions',
  'doorWidthMm',
];
const CHOICE_FIELDS = ['cardId', 'billingAddressId', 'gasType', 'electricalSupply'];

/** Stands for a card that was removed. It is not sent, so the site keeps asking for a card until one is chosen. */
const REMOVED_CARD_ID = 'removed';

export function convertToFormValues(address) {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, String(address[field] ?? '')])),
    ...Object.fromEntries(CHOICE_FIELDS.map((field) => [field, address[field] ?? null])),
    ...(address.billingAddressId === address.id && { billingAddressId: null }),
    ...(address.isCardRemoved && { cardId: REMOVED_CARD_ID }),
  };
}

export function convertToAddress({ cardId, doorWidthMm, ...values }) {
  return {
    ...values,
    doorWidthMm: parseMillimetres(doorWidthMm),
    ...(cardId !== REMOVED_CARD_ID && { cardId }),
  };
}
