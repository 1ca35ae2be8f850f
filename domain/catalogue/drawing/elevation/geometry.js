/** The drawing is in millimetres. x runs from the left end, and y from the floor, so heights are negative. */
export const LEG_HEIGHT = 150;
export const WORKTOP_THICKNESS = 45;
/** The worktop is seen from above at this share of its depth. Widths and heights are true. */
export const DEPTH_RATIO = 0.36;

/** Returns the centres of as many equal cells of about `pitch` as fit in `length`, and at least one. */
export function listCentres(length, pitch) {
  // The cap keeps the number of shapes small whatever width the catalogue gives.
  const count = Math.min(Math.max(Math.round(length / pitch), 1), 24);
  return Array.from({ length: count }, (_, index) => ((index + 0.5) * length) / count);
}
