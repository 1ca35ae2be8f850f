import { Pill } from './Pill.js';

const LOW_STOCK_THRESHOLD = 3;

function describeStock({ isDiscontinued, isMadeToOrder, stock, priceExVatPence }) {
  if (isDiscontinued) return { label: 'Discontinued', tone: 'secondary' };
  if (isMadeToOrder) return { label: 'Made to order', tone: 'info' };
  if (stock === 0 && priceExVatPence === null) return { label: 'Quote only', tone: 'info' };
  if (stock === 0) return { label: 'Out of stock', tone: 'danger' };
  if (stock <= LOW_STOCK_THRESHOLD) return { label: `Only ${stock} left`, tone: 'warning' };
  return { label: 'In stock', tone: 'success' };
}

export function StockPill({ product }) {
  return <Pill {...describeStock(product)} />;
}
