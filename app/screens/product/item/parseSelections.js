import { isSelectionList } from '@hobandhatch/domain/catalogue/options/savedSelections.js';

/** Reads the `selections` param that `buildProductParams` wrote. A link can hold anything, which gives undefined. */
export function parseSelections(json) {
  try {
    const selections = JSON.parse(json);
    return isSelectionList(selections) ? selections : undefined;
  } catch {
    return undefined;
  }
}
