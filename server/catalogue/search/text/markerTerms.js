/** Terms that cannot be typed, which let the index select products by more than their words. */

export const SPARE_TERM = '@spare';

/** Marks the products that have `term` among their kind terms. */
export const buildKindTerm = (term) => `@${term}`;
