import { useDeferredValue } from 'react';

/** Renders `children` straight after the frame in which it mounts, and until then the optional `fallback`. */
export function AfterFirstFrame({ fallback, children }) {
  return useDeferredValue(true, false) ? children : fallback;
}
