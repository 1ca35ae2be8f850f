import { createPersistedStore } from './createPersistedStore.js';
import { showToast } from './feedbackStore.js';

export const COMPARE_LIMITS = { min: 2, max: 4 };

const useCompareStore = createPersistedStore({
  name: 'compare',
  initialState: { items: [] },
  isValid: ({ items }) =>
    Array.isArray(items) &&
    items.length <= COMPARE_LIMITS.max &&
    items.every((item) =>
      [item?.id, item?.title, item?.imageUrl ?? ''].every((value) => typeof value === 'string'),
    ),
});

const buildItem = ({ id, title, imageUrl }) => ({ id, title, imageUrl });

const updateItems = (update) => useCompareStore.setState(({ items }) => ({ items: update(items) }));

/** Returns the `{ id, title, imageUrl }` of each product or variant in the compare tray. */
export function useComparedItems() {
  return useCompareStore((state) => state.items);
}

/** Returns false, and adds nothing, when the tray is full. */
export function addComparedProduct(product) {
  const otherItems = useCompareStore.getState().items.filter((item) => item.id !== product.id);
  if (otherItems.length >= COMPARE_LIMITS.max) return false;
  updateItems(() => [...otherItems, buildItem(product)]);
  return true;
}

export function replaceComparedProduct(replacedId, product) {
  updateItems((items) => items.map((item) => (item.id === replacedId ? buildItem(product) : item)));
}

export function removeComparedProduct(productId) {
  updateItems((items) => items.filter((item) => item.id !== productId));
}

/** Empties the tray and offers to undo that. */
export function clearComparedProducts() {
  const { items } = useCompareStore.getState();
  updateItems(() => []);
  showToast('Comparison cleared', { label: 'Undo', onPress: () => updateItems(() => items) });
}
