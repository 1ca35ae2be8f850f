/** Terms that cannot be typed, which let the index select products by more than their words. */

export const SPARE_TERM = '@spare';

/** Marks the products whose kind is the concept `term`. */
export const buildKindTerm = (term) => `@${term}`;
