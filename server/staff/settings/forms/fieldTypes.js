/**
 * A field type converts between a value of the settings file and the text of a control, whose props are
 * `attributes`. `parse` returns text that it cannot convert, so that the settings schema reports it.
 */
import { formatDecimalPounds, parsePounds } from '@hobandhatch/domain/platform/money.js';

const TEXTAREA = { type: 'textarea', rows: 4 };
const DECIMAL_INPUT = { inputmode: 'decimal' };

const joinLines = (text) => text.replace(/[\r\n]+/g, ' ');
const parseText = (text) => text;

function createListType({ separator, separatorPattern, attributes }) {
  return {
    attributes,
    emptyValue: [],
    format: (items) => items.map(joinLines).join(separator),
    parse: (text) =>
      text
        .split(separatorPattern)
        .map((item) => item.trim())
        .filter(Boolean),
  };
}

// An absent number would silently take the schema's default.
const numberType = {
  emptyValue: null,
  format: String,
  parse: (text) => (/^-?\d*\.?\d+$/.test(text) ? Number(text) : text),
};

const FIELD_TYPES = {
  text: { format: joinLines, parse: parseText },
  paragraph: {
    attributes: { ...TEXTAREA, rows: 8 },
    format: (text) => text.replace(/\r\n?/g, '\n'),
    parse: parseText,
  },
  number: { ...numberType, attributes: DECIMAL_INPUT },
  // The decimal keypad has no minus sign.
  signedNumber: numberType,
  pounds: {
    attributes: DECIMAL_INPUT,
    format: formatDecimalPounds,
    parse: (text) => parsePounds(text) ?? text,
    // The schema's own messages state their bounds in pence.
    problem: 'must be an amount in pounds, like 7.50, up to £1,000,000',
  },
  lines: createListType({ separator: '\n', separatorPattern: /\n/, attributes: TEXTAREA }),
  phrases: createListType({ separator: ', ', separatorPattern: /,/ }),
  postcodes: createListType({
    separator: ', ',
    separatorPattern: /[,;]|\s(?=[a-z])/i,
    attributes: { ...TEXTAREA, rows: 2 },
  }),
};

export function getFieldType({ type = 'text' }) {
  return FIELD_TYPES[type];
}

export function formatField(field, value) {
  return value === undefined || value === null ? '' : getFieldType(field).format(value);
}

/** Unedited text gives `storedValue` itself, because formatting a value can lose detail. */
export function parseField(field, text, storedValue) {
  if (storedValue !== undefined && text === formatField(field, storedValue)) return storedValue;
  const { parse, emptyValue } = getFieldType(field);
  return text ? parse(text) : emptyValue;
}
