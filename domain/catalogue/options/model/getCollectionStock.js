/** Returns the most units that one depot can supply. `depotStock` maps a depot's id to its available quantity. */
export function getCollectionStock(depotStock) {
  return Math.max(0, ...Object.values(depotStock));
}
