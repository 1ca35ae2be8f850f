/** Returns how a product is sold: discontinued, quoteOnly, outOfStock, collectionOnly or available. */
export function getSaleState({ isDiscontinued, priceExVatPence, isMadeToOrder, stock, collectionStock }) {
  if (isDiscontinued) return 'discontinued';
  if (priceExVatPence === null) return 'quoteOnly';
  if (isMadeToOrder || stock > 0) return 'available';
  return collectionStock > 0 ? 'collectionOnly' : 'outOfStock';
}
