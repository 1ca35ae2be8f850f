import { resolveSelections } from './resolveSelections.js';

/** An unfinished configuration can be saved and shared, though not ordered. Any other problem prevents both. */
export function isUnfinishedProblem({ code }) {
  return code === 'missing' || code === 'requirement';
}

/** Like `resolveSelections`, but keeps the saved `selections` when the catalogue no longer allows them. */
export function resolveSavedSelections(product, selections) {
  const item = resolveSelections(product, selections);
  return item.problems.every(isUnfinishedProblem) ? item : { ...item, selections, unitExVatPence: null };
}
