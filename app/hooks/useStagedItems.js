import { useEffect, useState } from 'react';

/**
 * Returns the items that a list renders now. When `items` change, the first `leadingCount` of them render one frame
 * before the others, which until then stay as they were. Without `leadingCount`, it returns `items`.
 * useDeferredValue is no substitute: FlashList mutates its layout while it renders, so a render must not be abandoned.
 */
export function useStagedItems(items, leadingCount) {
  const [settledItems, setSettledItems] = useState(items);
  useEffect(() => {
    if (!leadingCount) return undefined;
    const frameId = requestAnimationFrame(() => setSettledItems(items));
    return () => cancelAnimationFrame(frameId);
  }, [items, leadingCount]);
  if (!leadingCount || items === settledItems || items.length <= leadingCount) return items;

  const leadingItems = items.slice(0, leadingCount);
  const isLeading = ({ id }) => leadingItems.some((item) => item.id === id);
  const previousItems = settledItems.slice(leadingCount).filter((item) => !isLeading(item));
  return [...leadingItems, ...previousItems].slice(0, items.length);
}
