const countFormat = new Intl.NumberFormat('en-GB');

export function formatCount(count) {
  return countFormat.format(count);
}

/** Returns the form of the regular `noun` that agrees with `count`. */
export function pluralizeNoun(noun, count) {
  return count === 1 ? noun : `${noun}s`;
}

export function formatProductCount(count) {
  return `${formatCount(count)} ${pluralizeNoun('product', count)}`;
}

export function formatItemCount(count) {
  return `${count} ${pluralizeNoun('item', count)}`;
}

/** Joins `items` as "A, B or C", with `conjunction` before the last. Hermes has no Intl.ListFormat. */
export function formatList(items, conjunction) {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} ${conjunction} ${items.at(-1)}`;
}
