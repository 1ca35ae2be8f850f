// Anything narrower than this passes any doorway that a person does.
const MIN_BULKY_SIZE_MM = 500;

/** Returns whether a specification, variant or choice needs gas or a hard-wired supply, and so a fitter. */
export function needsConnection({ gasType, electricalSupply }) {
  return Boolean(gasType || (electricalSupply && electricalSupply !== 'plug'));
}

/** Returns whether a specification, variant or choice could fail to suit some kitchen. */
export function hasSiteRequirements(item) {
  return needsConnection(item) || Math.min(item.dimensionsMm?.w, item.dimensionsMm?.d) >= MIN_BULKY_SIZE_MM;
}
