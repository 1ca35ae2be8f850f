import { useEffect, useId, useLayoutEffect } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { removeSheet, setSheet } from '../stores/sheetStore.js';

/** Passes the props of each render to SheetHost. */
function OpenSheet({ title, label = title, ...props }) {
  const sheetId = useId();
  useAnnouncement(label);
  useLayoutEffect(() => setSheet(sheetId, { title, label, ...props }));
  useEffect(() => () => removeSheet(sheetId), [sheetId]);
  return null;
}

/**
 * A modal bottom sheet that fits its content and scrolls. `title` adds a header; without one, give `label`.
 * With a `footer`, it has its full height, and only the content between the two scrolls.
 * The content renders at the root of the app, outside the screen's route.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}
