import { formatPence } from '../platform/money.js';
import { resolveSelections } from './options/resolveSelections.js';

const UNKNOWN_PRODUCT_CHANGE = { kind: 'unavailable', message: 'This item is no longer available.' };

/** Builds the line that baskets, quotes and orders hold, from a product and its `resolveSelections` result. */
export function buildLine(product, configuredItem, { qty, configurationId = null }) {
  return {
    productId: product.id,
    configurationId,
    qty,
    title: product.title,
    vatRate: product.vatRate,
    weightKg: product.weightKg,
    isMadeToOrder: product.isMadeToOrder,
    selections: configuredItem.selections,
    sku: configuredItem.sku,
    imageUrl: configuredItem.imageUrl,
    leadTimeDays: configuredItem.leadTimeDays,
    unitExVatPence: configuredItem.unitExVatPence,
  };
}

/** Returns a Map from product id to the quantity summed over `lines`. */
export function sumQuantitiesByProduct(lines) {
  const quantities = new Map();
  for (const { productId, qty } of lines) quantities.set(productId, (quantities.get(productId) ?? 0) + qty);
  return quantities;
}

/** Returns a Map from product id to the quantity that `lines` take from stock. */
export function getStockDemand(lines) {
  return sumQuantitiesByProduct(lines.filter((line) => !line.isMadeToOrder));
}

/** Returns the change that prevents the sale of an item at any price, if there is one. */
function findBlockingChange(product, configuredItem) {
  if (product.isDiscontinued) {
    return { kind: 'unavailable', message: `${product.title} has been discontinued.` };
  }
  if (configuredItem.problems.length > 0) {
    const { problems } = configuredItem;
    return { kind: 'selection', message: problems.map((problem) => problem.message).join(' '), problems };
  }
}

function findQuoteOnlyChange({ title, unitExVatPence }) {
  if (unitExVatPence === null) return { kind: 'unavailable', message: `${title} is sold by quote only.` };
}

function describeShortage({ title, stock }, fulfilment) {
  const location = fulfilment === 'collect' ? 'at this depot' : 'for delivery';
  return stock === 0
    ? `${title} is out of stock ${location}.`
    : `Only ${stock} of ${title} left ${location}.`;
}

function findFulfilmentChange(product, configuredItem, { fulfilment, requestedQty }) {
  const [deliveryOnlyLabel] = configuredItem.deliveryOnlyLabels;
  if (fulfilment === 'collect' && product.isMadeToOrder) {
    return {
      kind: 'stock',
      message: `${product.title} is made to order, for delivery only.`,
      availableQty: 0,
    };
  }
  if (fulfilment === 'collect' && deliveryOnlyLabel) {
    return { kind: 'selection', message: `${deliveryOnlyLabel} is only available with delivery.` };
  }
  if (!product.isMadeToOrder && requestedQty > product.stock) {
    return { kind: 'stock', message: describeShortage(product, fulfilment), availableQty: product.stock };
  }
}

function findPriceChange({ title, unitExVatPence }, previousUnitExVatPence) {
  if (previousUnitExVatPence == null || previousUnitExVatPence === unitExVatPence) return undefined;
  const message = `The price of ${title} has changed from ${formatPence(previousUnitExVatPence)} to ${formatPence(unitExVatPence)} ex VAT.`;
  return { kind: 'price', message, previousUnitExVatPence };
}

function priceLine(requestedLine, product, demand) {
  if (!product) {
    const line = { ...requestedLine, unitExVatPence: null };
    return { line, changes: [UNKNOWN_PRODUCT_CHANGE] };
  }
  const configuredItem = resolveSelections(product, requestedLine.selections);
  const unitExVatPence = requestedLine.quotedUnitExVatPence ?? configuredItem.unitExVatPence;
  const line = { ...buildLine(product, configuredItem, requestedLine), unitExVatPence };

  const blockingChange = findBlockingChange(product, configuredItem) ?? findQuoteOnlyChange(line);
  if (blockingChange) {
    // Invalid selections are returned as requested, so that none is dropped without the customer's decision.
    const { selections } = configuredItem.problems.length > 0 ? requestedLine : line;
    return { line: { ...line, selections, unitExVatPence: null }, changes: [blockingChange] };
  }
  const changes = [
    findPriceChange(line, requestedLine.unitExVatPence),
    findFulfilmentChange(product, configuredItem, demand),
  ];
  return { line, changes: changes.filter(Boolean) };
}

function buildQuoteLine(requestedLine, product) {
  if (!product) return { line: requestedLine, changes: [UNKNOWN_PRODUCT_CHANGE] };
  const configuredItem = resolveSelections(product, requestedLine.selections);
  const line = buildLine(product, configuredItem, requestedLine);
  return {
    line: { ...line, unitExVatPence: null, listUnitExVatPence: line.unitExVatPence },
    changes: [findBlockingChange(product, configuredItem)].filter(Boolean),
  };
}

/** Collects `resolveLine(requestedLine, product)`, which returns `{ line, changes }`, over `requestedLines`. */
function resolveLines(requestedLines, products, resolveLine) {
  const productsById = new Map(products.map((product) => [product.id, product]));
  const results = requestedLines.map((line) => resolveLine(line, productsById.get(line.productId)));
  return {
    lines: results.map(({ line }) => line),
    changes: results.flatMap(({ changes }, lineIndex) => changes.map((change) => ({ lineIndex, ...change }))),
  };
}

/**
 * Prices `requestedLines` against `products`, whose `stock` is the quantity available for `fulfilment`.
 * A requested line's `quotedUnitExVatPence` overrides the catalogue price.
 * Returns `{ lines, changes }` with one line per requested line; one that cannot be sold has a null unit price.
 */
export function priceLines(requestedLines, products, fulfilment) {
  const quantities = sumQuantitiesByProduct(requestedLines);
  return resolveLines(requestedLines, products, (line, product) =>
    priceLine(line, product, { fulfilment, requestedQty: quantities.get(line.productId) }),
  );
}

/**
 * Returns `{ lines, changes }` for a quote request, which needs neither stock nor a catalogue price.
 * The lines are unpriced, with the catalogue price as `listUnitExVatPence`.
 */
export function buildQuoteLines(requestedLines, products) {
  return resolveLines(requestedLines, products, buildQuoteLine);
}
