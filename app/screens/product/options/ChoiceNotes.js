import { formatDepotStatus, formatStockStatus } from '@hobandhatch/domain/catalogue/options/stockStatus.js';
import { Fragment } from 'react';
import { Text } from '../../../components/Text.js';

const STOCK_COLORS = { inStock: 'success', madeToOrder: 'info', backorder: 'info', soldOut: 'warning' };

function describeChoiceCollection(product, { choice, stockStatus }) {
  if (product.isMadeToOrder) return null;
  return choice.isDeliveryOnly ? 'Delivery only' : stockStatus && formatDepotStatus(stockStatus);
}

/** Returns `{ text, color? }` for each fact about whether the choice of `state` can be had and suits the site. */
export function listChoiceNotes(product, state) {
  const { choice, priceDeltaPence, stockStatus, matchingSiteName, isAvailable } = state;
  const supplyNotes = [
    { text: priceDeltaPence === null && product.priceExVatPence !== null && 'Price on request' },
    stockStatus && { text: formatStockStatus(stockStatus), color: STOCK_COLORS[stockStatus.delivery] },
    { text: describeChoiceCollection(product, state) },
    { text: choice.leadTimeDays > (product.leadTimeDays ?? 0) && `${choice.leadTimeDays}-day lead time` },
  ];
  return [
    matchingSiteName && { text: `Matches ${matchingSiteName}`, color: 'success' },
    ...(isAvailable ? supplyNotes : []),
  ].filter((note) => note?.text);
}

/** Returns `notes` as the children of a caption Text. */
export function renderNotes(notes, separator = ' · ') {
  return notes.map(({ text, color }, index) => (
    <Fragment key={text}>
      {index > 0 && separator}
      {color ? (
        <Text variant="captionStrong" color={color}>
          {text}
        </Text>
      ) : (
        text
      )}
    </Fragment>
  ));
}

/** Returns `notes` over a choice's `description` as the children of one caption Text, or null without either. */
export function renderChoiceCaption(notes, description) {
  if (notes.length === 0) return description || null;
  return [...renderNotes(notes), description ? `\n${description}` : null];
}
