import { createDeferredContext } from '../../../components/createDeferredContext.js';

const { Provider, useCurrent, useDeferred } = createDeferredContext();

/** Provides `value`, the state of the item being chosen, so that a tap renders its readers and not the screen. */
export const ItemProvider = Provider;

export { useCurrent as useCurrentItem, useDeferred as useDeferredItem };

/** Renders `children(value)` in the frame that responds to a tap. It is for controls and prices. */
export function CurrentItem({ children: renderContent }) {
  return renderContent(useCurrent());
}

/** Renders `children(value)` straight after that frame. It is for whatever only describes the item. */
export function DeferredItem({ children: renderContent }) {
  return renderContent(useDeferred());
}
