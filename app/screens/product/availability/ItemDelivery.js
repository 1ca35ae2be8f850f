import { hasVariants } from '@hobandhatch/domain/catalogue/options/model/variantMatching.js';
import { formatStockStatus, formatWorkingDays } from '@hobandhatch/domain/catalogue/options/stockStatus.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { describeStock } from '../../../components/StockPill.js';
import { FactRow } from '../item/FactRow.js';
import { renderNotes } from '../options/ChoiceNotes.js';
import { useDeliveryEstimate } from './useDeliveryEstimate.js';

const UNDELIVERABLE_FACTS = {
  discontinued: {
    icon: 'archive-outline',
    tone: 'secondary',
    label: 'Discontinued',
    note: 'We no longer sell this. Its manuals and spares are still here.',
  },
  quoteOnly: {
    icon: 'document-text-outline',
    label: 'We price this for each kitchen',
    note: 'Request a quote, with no obligation.',
  },
  outOfStock: {
    icon: 'close-circle-outline',
    tone: 'danger',
    label: 'Out of stock',
    note: 'Request a quote and we’ll tell you when we can supply it.',
  },
  collectionOnly: {
    icon: 'cube-outline',
    tone: 'warning',
    label: 'None left for delivery',
    note: 'You can collect it from a depot.',
  },
};

function describeShortfall({ availableQty }) {
  const note = 'Reduce the quantity, or request a quote for more.';
  return { icon: 'warning-outline', tone: 'warning', label: `We can deliver ${availableQty} now`, note };
}

function describeItemStock({ product, item, saleFields, stockStatus }) {
  if (hasVariants(product) && !item.variant) return { text: 'Stock depends on your choices' };
  if (stockStatus.delivery === 'backorder') return { text: formatStockStatus(stockStatus), color: 'info' };
  const { label, tone } = describeStock(saleFields);
  return { text: label, color: tone };
}

function describeCharge({ chargePence, destination }) {
  if (chargePence === null) return null;
  return `${chargePence === 0 ? 'Free' : `${formatPence(chargePence)} ex\u00A0VAT`} to ${destination}`;
}

const DeliveryRow = memoizeByValue(({ label, notes }) => {
  return <FactRow icon="cube-outline" variant="bodyStrong" label={label} note={renderNotes(notes)} />;
});

/** When the item of `purchase` can be delivered to the optional `postcode`, or why it cannot. */
export function ItemDelivery({ purchase, postcode }) {
  const { line, saleState, stockStatus } = purchase;
  const estimate = useDeliveryEstimate([line], postcode);
  const obstacle =
    UNDELIVERABLE_FACTS[saleState] ?? (stockStatus.delivery === 'soldOut' && describeShortfall(stockStatus));
  if (obstacle) return <FactRow {...obstacle} variant="bodyStrong" />;

  const { leadTimeDays } = line;
  const notes = [
    describeItemStock(purchase),
    { text: leadTimeDays > 0 && `Lead time ${formatWorkingDays(leadTimeDays)}` },
    { text: estimate && describeCharge(estimate) },
  ];
  return <DeliveryRow label={estimate?.label ?? 'Delivery'} notes={notes.filter(({ text }) => text)} />;
}
