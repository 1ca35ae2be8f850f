/** An address is also a site: a kitchen with its own name, card, invoice address and services. */
import { createTextRule } from '../platform/fieldRules.js';

export const MAX_ADDRESSES = 500;
const MIN_DOOR_WIDTH_MM = 300;
const MAX_DOOR_WIDTH_MM = 10_000;
const DELIVERY_FIELDS = ['id', 'contactName', 'phone', 'line1', 'line2', 'town', 'postcode', 'instructions'];

/** The rules of a site's optional typed fields, in the form of fieldRules.js. */
export const siteRules = {
  name: createTextRule({ maxLength: 60 }),
  instructions: createTextRule({ maxLength: 500, isMultiline: true }),
  doorWidthMm(text) {
    const widthMm = parseDoorWidth(text);
    if (widthMm !== null && !(widthMm >= MIN_DOOR_WIDTH_MM && widthMm <= MAX_DOOR_WIDTH_MM)) {
      return `Enter the width in whole millimetres, from ${MIN_DOOR_WIDTH_MM} to ${MAX_DOOR_WIDTH_MM.toLocaleString('en-GB')}. A standard door is 762.`;
    }
  },
};

/** Parses "762", "1,200" or "762 mm". Returns null for empty text, and NaN for anything else. */
export function parseDoorWidth(text) {
  if (text.trim() === '') return null;
  const [, digits] = /^(\d+(?:,\d{3})?)\s*(?:mm)?$/i.exec(text.trim()) ?? [];
  return Number(digits?.replace(',', ''));
}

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
