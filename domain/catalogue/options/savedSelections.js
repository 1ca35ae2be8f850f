import { resolveSelections } from './resolveSelections.js';

/** Checks the shape of selections that were read from the device's storage or from a link. */
export function isSelectionList(value) {
  return Array.isArray(value) && value.every((selection) => typeof selection?.optionId === 'string');
}

/** Returns the problems that prevent saving and sharing. An unfinished configuration only cannot be ordered. */
export function listBlockingProblems(problems) {
  return problems.filter(({ code }) => code !== 'missing' && code !== 'requirement');
}

/** Like `resolveSelections`, but keeps the saved `selections` when the catalogue no longer allows them. */
export function resolveSavedSelections(product, selections) {
  const item = resolveSelections(product, selections);
  return listBlockingProblems(item.problems).length === 0
    ? item
    : { ...item, selections, unitExVatPence: null, regularUnitExVatPence: undefined };
}
