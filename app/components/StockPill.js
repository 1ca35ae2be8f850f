import { getSaleState } from '@hobandhatch/domain/catalogue/saleState.js';
import { Pill } from './Pill.js';

const LOW_STOCK_THRESHOLD = 3;

const UNSTOCKED_PILLS = {
  discontinued: { label: 'Discontinued', tone: 'secondary' },
  quoteOnly: { label: 'Quote only', tone: 'info' },
  backorder: { label: 'On back-order', tone: 'info' },
  collectionOnly: { label: 'Collection only', tone: 'info' },
  outOfStock: { label: 'Out of stock', tone: 'danger' },
};

export function describeStock(product) {
  const { isDiscontinued, isMadeToOrder, stock } = product;
  if (isMadeToOrder && !isDiscontinued) return { label: 'Made to order', tone: 'info' };
  if (isDiscontinued || stock === 0) return UNSTOCKED_PILLS[getSaleState(product)];
  if (stock <= LOW_STOCK_THRESHOLD) return { label: `Only ${stock} left`, tone: 'warning' };
  return { label: 'In stock', tone: 'success' };
}

export function StockPill({ product }) {
  return <Pill {...describeStock(product)} />;
}
