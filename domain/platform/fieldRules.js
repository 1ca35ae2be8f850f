/**
 * Input rules shared by the app's forms and the server's schemas.
 * A rule takes the field's text and returns a message for the customer, or undefined when the text is valid.
 */
import { parsePostcode } from './postcodes.js';
import { formatCount } from './wording.js';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;

const LINE_BREAK_PATTERN = /[\n\v\f\r\u0085\u2028\u2029]/;

function validateSingleLine(text) {
  if (LINE_BREAK_PATTERN.test(text.trim())) return 'Keep this to one line.';
}

/** Creates a rule for free text: one line unless `isMultiline`, and optional unless `requiredMessage` is given. */
export function createTextRule({ requiredMessage, maxLength, isMultiline = false }) {
  return (text) => {
    const { length } = text.trim();
    if (length === 0) return requiredMessage;
    if (length > maxLength) return `Use ${formatCount(maxLength)} characters or fewer.`;
    if (!isMultiline) return validateSingleLine(text);
  };
}

/** Parses "762", "1,200" or "762 mm". Returns null for empty text, and NaN for anything else. */
export function parseMillimetres(text) {
  if (text.trim() === '') return null;
  const [, digits] = /^(\d+(?:,\d{3})?)\s*(?:mm)?$/i.exec(text.trim()) ?? [];
  return Number(digits?.replace(',', ''));
}

/** Creates a rule for an optional measurement. `noun` names it, and the sentence `example` ends the message. */
export function createMillimetreRule({ noun, minMm, maxMm, example }) {
  return (text) => {
    const lengthMm = parseMillimetres(text);
    if (lengthMm !== null && !(lengthMm >= minMm && lengthMm <= maxMm)) {
      return `Enter the ${noun} in whole millimetres, from ${formatCount(minMm)} to ${formatCount(maxMm)}. ${example}`;
    }
  };
}

export const accountRules = {
  name: createTextRule({ requiredMessage: 'Enter your name.', maxLength: 100 }),
  company: createTextRule({ maxLength: 120 }),
  email: (text) => {
    if (
      text.length > MAX_EMAIL_LENGTH ||
      !/^[^\s@,;:<>"()]+@[\p{L}\d-]+(\.[\p{L}\d-]+)+$/u.test(text.trim())
    ) {
      return 'Enter an email address like name@example.com.';
    }
  },
  newPassword: (text) => {
    if (text.length < MIN_PASSWORD_LENGTH || text.length > MAX_PASSWORD_LENGTH) {
      return `Choose a password of ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;
    }
  },
  currentPassword: (text) => {
    if (text.length === 0 || text.length > MAX_PASSWORD_LENGTH) return 'Enter your password.';
  },
};

export const addressRules = {
  contactName: createTextRule({ requiredMessage: 'Enter a contact name.', maxLength: 100 }),
  phone: (text) => {
    if (!/^\+?\d{10,15}$/.test(text.replace(/[\s().-]/g, '')) || text.length > 30) {
      return 'Enter a phone number with its area code, like 0113 496 0000.';
    }
    return validateSingleLine(text);
  },
  line1: createTextRule({ requiredMessage: 'Enter the first line of the address.', maxLength: 120 }),
  line2: createTextRule({ maxLength: 120 }),
  town: createTextRule({ requiredMessage: 'Enter the town or city.', maxLength: 80 }),
  postcode: (text) => {
    if (!parsePostcode(text)) return 'Enter a full UK postcode, like LS1 4AP.';
  },
};

export function validatePoNumber(text) {
  const { length } = text.trim();
  if (length < 3 || length > 30) return 'Enter a purchase order number of 3 to 30 characters.';
  return validateSingleLine(text);
}

export const publicSectorRules = {
  organisationName: createTextRule({
    requiredMessage: 'Enter the name of your organisation.',
    maxLength: 120,
  }),
  reference: createTextRule({ requiredMessage: 'Enter something that we can check.', maxLength: 200 }),
};
