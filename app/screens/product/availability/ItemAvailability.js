import { FactRow } from '../item/FactRow.js';
import { ItemCollection } from './ItemCollection.js';
import { ItemDelivery } from './ItemDelivery.js';

/** How the item of `purchase` can be had, by delivery and by collection. */
export function ItemAvailability({ purchase }) {
  const { saleState, stockStatus, site, alternativesAction } = purchase;
  const isSellable = saleState !== 'discontinued' && saleState !== 'quoteOnly';
  return (
    <>
      <ItemDelivery purchase={purchase} postcode={site.postcode} />
      {isSellable && <ItemCollection stockStatus={stockStatus} postcode={site.postcode} />}
      {saleState === 'outOfStock' && <FactRow icon="grid-outline" {...alternativesAction} />}
    </>
  );
}

/** Where a selected choice that is not in stock leads: to its back-order date, a depot or a quote. */
export function ShortageNotice({ purchase }) {
  const { item, saleState, stockStatus, site } = purchase;
  const hasStockedChoice = Boolean(item.variant) || item.components.length > 0;
  if (!hasStockedChoice || !['backorder', 'soldOut'].includes(stockStatus.delivery)) return null;
  if (saleState === 'collectionOnly')
    return <ItemCollection stockStatus={stockStatus} postcode={site.postcode} />;
  return <ItemDelivery purchase={purchase} postcode={site.postcode} />;
}
