/** The `select` option of a query whose response is `{ items }`. */
export const selectItems = (list) => list.items;
