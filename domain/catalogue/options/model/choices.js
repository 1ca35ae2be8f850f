/** A choice is withdrawn while its linked product is discontinued. */
export function isChoiceWithdrawn({ linkedProduct }) {
  return linkedProduct?.isDiscontinued === true;
}

/** A module is a unit of its own that stands beside the others in a suite. */
export function isModule({ widthDeltaMm, drawingParts }) {
  return widthDeltaMm > 0 && !drawingParts?.includes('endPanels');
}
