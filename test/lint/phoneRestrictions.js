/** What works in Node and Chromium, where the tests run, and fails on a phone. */

function matchMember(objectName, propertyNames) {
  const objectFilter = objectName ? `[object.name="${objectName}"]` : '';
  return `MemberExpression${objectFilter}[property.name=/^(${propertyNames.join('|')})$/]`;
}

const ITERATOR_HELPER = matchMember(null, [
  'map',
  'filter',
  'flatMap',
  'reduce',
  'some',
  'every',
  'find',
  'forEach',
  'take',
  'drop',
  'toArray',
]);

const UNAVAILABLE_BUILT_INS = [
  matchMember(null, ['toSorted', 'isWellFormed', 'toWellFormed', 'formatToParts', 'formatRange']),
  `CallExpression > ${matchMember(null, ['union', 'intersection', 'difference', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom'])}.callee`,
  `${ITERATOR_HELPER}[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]`,
  matchMember('Object', ['groupBy']),
  matchMember('Map', ['groupBy']),
  matchMember('Array', ['fromAsync']),
  matchMember('RegExp', ['escape']),
  'MemberExpression[object.name="Intl"]:not([property.name=/^(Collator|DateTimeFormat|NumberFormat)$/])',
];

const LUXON_FORMAT_CALL = 'CallExpression[callee.property.name="toFormat"]';
const STANDALONE_DATE_NAMES = [
  `${LUXON_FORMAT_CALL} Literal[value=/ccc|LLL/]`,
  `${LUXON_FORMAT_CALL} TemplateElement[value.raw=/ccc|LLL/]`,
  matchMember(null, ['weekdayLong', 'weekdayShort', 'monthLong', 'monthShort']),
];

/** Entries of `no-restricted-syntax` for code that Hermes runs. */
export const HERMES_RESTRICTIONS = [
  {
    selector: UNAVAILABLE_BUILT_INS.join(', '),
    message: 'Hermes does not reliably provide this built-in on both platforms.',
  },
  {
    selector: STANDALONE_DATE_NAMES.join(', '),
    message: 'Hermes on iOS returns null for a standalone weekday or month name. Use the EEEE or MMMM token.',
  },
];

/** Entries of `no-restricted-syntax` for the app's screens. */
export const SCREEN_RESTRICTIONS = [
  {
    selector:
      'JSXOpeningElement[name.name!="LiveText"] > JSXAttribute:matches([name.name="aria-live"], [name.name="role"][value.value=/^(alert|status)$/])',
    message: 'VoiceOver has no live regions. Use LiveText, FieldError, Notice or useAnnouncement.',
  },
  {
    selector: 'Literal[value="logo-apple"]',
    message: 'App Review guideline 4.9 forbids the bare Apple logo. Show "Apple Pay" with a neutral icon.',
  },
];

/** The globals beyond the language's that React Native and Expo install. */
export const PHONE_GLOBALS = Object.fromEntries(
  `AbortController AbortSignal Blob ErrorUtils FormData TextDecoder TextEncoder URL URLSearchParams cancelAnimationFrame
  cancelIdleCallback clearInterval clearTimeout console fetch performance process queueMicrotask requestAnimationFrame
  requestIdleCallback require setInterval setTimeout structuredClone`
    .split(/\s+/)
    .map((name) => [name, 'readonly']),
);
