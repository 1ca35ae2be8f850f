import { useMemo } from 'react';
import { useSite } from '../../../hooks/useSite.js';

/** Returns what the kitchen check compares an item with: the chosen site, if any, and the optional `wallLengthMm`. */
export function useCheckedSite(wallLengthMm) {
  const { site } = useSite();
  return useMemo(() => ({ ...site, wallLengthMm }), [site, wallLengthMm]);
}
