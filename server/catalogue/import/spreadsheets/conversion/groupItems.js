/** Returns a Map from each `getKey(item)` to its items. An item without a key is left out. */
export function groupItems(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (itemsByKey.has(key)) itemsByKey.get(key).push(item);
    else if (key) itemsByKey.set(key, [item]);
  }
  return itemsByKey;
}
