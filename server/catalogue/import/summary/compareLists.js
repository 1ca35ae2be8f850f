/** A difference is `{ key, label, before, after, isRemoval? }`, with its values as text. `key` survives rewording. */
import { NO_VALUE } from './formatValues.js';

export function* compareValues(key, label, before, after) {
  if (before !== after) yield { key, label, before, after };
}

/**
 * Yields a difference for each item that a list loses, gains or changes. `format` has `getKey(item)`,
 * `getLabel(item, index)` and `formatItem(item)`, and optionally `compareItems(before, after)` for finer differences.
 */
export function* compareLists(beforeItems, afterItems, format) {
  const { getKey, getLabel, formatItem, compareItems } = format;
  const afterKeys = new Set(afterItems.map(getKey));
  for (const [index, item] of beforeItems.entries()) {
    if (afterKeys.has(getKey(item))) continue;
    yield {
      key: getKey(item),
      label: getLabel(item, index),
      before: formatItem(item),
      after: NO_VALUE,
      isRemoval: true,
    };
  }
  const beforeByKey = new Map(beforeItems.map((item) => [getKey(item), item]));
  for (const [index, item] of afterItems.entries()) {
    const before = beforeByKey.get(getKey(item));
    if (before && compareItems) yield* compareItems(before, item);
    else
      yield* compareValues(
        getKey(item),
        getLabel(item, index),
        before ? formatItem(before) : NO_VALUE,
        formatItem(item),
      );
  }
}

/** The formats of a product's lists. Their ids follow the file's order, so items are matched by content. */
export const LIST_FORMATS = {
  images: { getKey: (url) => url, getLabel: (url, index) => `Image ${index + 1}`, formatItem: (url) => url },
  documents: {
    getKey: ({ title }) => title,
    getLabel: ({ title }) => `Document: ${title}`,
    formatItem: ({ url }) => url,
  },
  specifications: {
    getKey: ({ name }) => name,
    getLabel: ({ name }) => `Spec: ${name}`,
    formatItem: ({ value }) => value,
  },
  faqItems: {
    getKey: ({ question }) => question,
    getLabel: ({ question }) => `FAQ: ${question}`,
    formatItem: ({ topic, answer }) => (topic ? `${answer} (${topic})` : answer),
  },
  reviews: {
    getKey: ({ authorDisplay, body }) => `${authorDisplay}\n${body}`,
    getLabel: ({ authorDisplay }) => `Review by ${authorDisplay}`,
    formatItem: ({ rating, body }) => `${rating} out of 5. ${body}`.trim(),
  },
};
