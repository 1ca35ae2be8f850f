/** An address is also a site: a kitchen with its own name, card, invoice address and services. */
import { createMillimetreRule, createTextRule } from '../platform/fieldRules.js';

export const MAX_ADDRESSES = 500;
const DELIVERY_FIELDS = ['id', 'contactName', 'phone', 'line1', 'line2', 'town', 'postcode', 'instructions'];

/** The rules of a site's optional typed fields, in the form of fieldRules.js. */
export const siteRules = {
  name: createTextRule({ maxLength: 60 }),
  instructions: createTextRule({ maxLength: 500, isMultiline: true }),
  doorWidthMm: createMillimetreRule({
    noun: 'width',
    minMm: 300,
    maxMm: 10_000,
    example: 'A standard door is 762.',
  }),
};

export function getAddressLines({ line1, line2, town, postcode }) {
  return [line1, line2, town, postcode].filter(Boolean);
}

export function formatAddress(address) {
  return getAddressLines(address).join(', ');
}

/** Returns the site's name, or the first line of its address when it has none. */
export function getSiteName({ name, line1 }) {
  return name ?? line1;
}

/** True when two addresses, either of which may be absent, send the goods to the same person and door. */
export function hasSameDeliveryDetails(address, otherAddress) {
  return DELIVERY_FIELDS.every((field) => (address?.[field] ?? null) === (otherAddress?.[field] ?? null));
}
