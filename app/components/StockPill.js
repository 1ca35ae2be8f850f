import { getSaleState } from '@hobandhatch/domain/catalogue/saleState.js';
import { Pill } from './Pill.js';
import { Text } from './Text.js';

const LOW_STOCK_THRESHOLD = 3;

const UNSTOCKED_PILLS = {
  discontinued: { label: 'Discontinued', tone: 'secondary' },
  quoteOnly: { label: 'Quote only', tone: 'info' },
  available: { label: 'Made to order', tone: 'info' },
  backorder: { label: 'On back-order', tone: 'info' },
  collectionOnly: { label: 'Collection only', tone: 'info' },
  outOfStock: { label: 'Out of stock', tone: 'danger' },
};

/** Returns the `{ label, tone }` of a product, its summary or the result of `getSaleFields`. */
export function describeStock(product) {
  const { isDiscontinued, isMadeToOrder, stock } = product;
  if (isMadeToOrder && !isDiscontinued) return UNSTOCKED_PILLS.available;
  if (isDiscontinued || stock === 0) return UNSTOCKED_PILLS[getSaleState(product)];
  if (stock <= LOW_STOCK_THRESHOLD) return { label: `Only ${stock} left`, tone: 'warning' };
  return { label: 'In stock', tone: 'success' };
}

/** With `isPlain` it is one coloured Text, which suits a dense row and can be nested in another Text. */
export function StockPill({ product, isPlain }) {
  const { label, tone } = describeStock(product);
  if (!isPlain) return <Pill label={label} tone={tone} />;
  return (
    <Text variant="captionStrong" color={tone}>
      {label}
    </Text>
  );
}
