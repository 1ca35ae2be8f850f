import { createContext, use, useDeferredValue } from 'react';

/**
 * Returns a context's `Provider` and two hooks that read its value. Callers of `useCurrent` render in the frame that
 * responds to a tap, and callers of `useDeferred` straight after it, so that they do not delay that frame.
 */
export function createDeferredContext() {
  const CurrentContext = createContext(null);
  const DeferredContext = createContext(null);
  function Provider({ value, children }) {
    return (
      <CurrentContext value={value}>
        <DeferredContext value={useDeferredValue(value)}>{children}</DeferredContext>
      </CurrentContext>
    );
  }
  return { Provider, useCurrent: () => use(CurrentContext), useDeferred: () => use(DeferredContext) };
}
