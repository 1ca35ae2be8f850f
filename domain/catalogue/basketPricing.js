import { getLineDeliveryFields } from '../shop/deliveryClasses.js';
import { layOutDrawing } from './drawing/layOutDrawing.js';
import {
  buildStockChange,
  findBlockingChange,
  findCollectionChange,
  findPriceChange,
  findQuoteOnlyChange,
  UNKNOWN_PRODUCT_CHANGE,
} from './lineChanges.js';
import { getLineKey } from './options/model/selections.js';
import { selectVariant } from './options/model/variants.js';
import { resolveSelections } from './options/resolveSelections.js';
import { calculateSpecification } from './options/specification.js';
import { allocateStock, listStockNeeds, sumQuantitiesByProduct } from './stockAllocation.js';

function mapConfiguredStockItems(configuredItems) {
  return new Map(
    configuredItems.flatMap(({ stockItems }) => stockItems.map(({ product }) => [product.id, product])),
  );
}

function listComponents({ stockItems: [, ...linkedItems] }, lineQty) {
  return linkedItems.map(({ product: { id, sku, title, isMadeToOrder }, qty }) => ({
    productId: id,
    sku,
    title,
    qty: qty * lineQty,
    ...(isMadeToOrder && { isMadeToOrder }),
  }));
}

function buildUnallocatedLine(product, configuredItem, { qty, configurationId = null }) {
  const specification = calculateSpecification(product, configuredItem.selections);
  return {
    productId: product.id,
    variantId: configuredItem.variant?.id ?? null,
    configurationId,
    qty,
    title: configuredItem.title,
    vatRate: product.vatRate,
    weightKg: configuredItem.weightKg,
    isMadeToOrder: configuredItem.isMadeToOrder,
    isSpare: product.type === 'spare' || undefined,
    selections: configuredItem.selections,
    components: listComponents(configuredItem, qty),
    sku: configuredItem.sku,
    imageUrl: configuredItem.imageUrl,
    leadTimeDays: configuredItem.leadTimeDays,
    unitExVatPence: configuredItem.unitExVatPence,
    regularUnitExVatPence: configuredItem.regularUnitExVatPence,
    saleEndsOn: configuredItem.saleEndsOn ?? undefined,
    warrantyMonths: specification.warrantyMonths,
    specification,
    drawing: layOutDrawing(product, configuredItem.selections) ?? undefined,
    ...getLineDeliveryFields(configuredItem.stockItems),
  };
}

/**
 * Builds the line that baskets, quotes and orders hold, from a product and its `resolveSelections` result.
 * It has `backorderDays` when its delivery, without any other line, would wait for stock.
 */
export function buildLine(product, configuredItem, request) {
  const line = buildUnallocatedLine(product, configuredItem, request);
  const itemsById = mapConfiguredStockItems([configuredItem]);
  const [{ backorderDays }] = allocateStock([line], itemsById, { fulfilment: 'delivery' });
  return { ...line, backorderDays };
}

/** Returns `line` with `qty` units, and its components in proportion. */
export function setLineQuantity(line, qty) {
  const scaleComponent = (component) => ({ ...component, qty: (component.qty * qty) / line.qty });
  return { ...line, qty, ...(line.components && { components: line.components.map(scaleComponent) }) };
}

/** Returns a Map from the id of each stock item to the quantity that `lines` and their components take. */
export function getStockDemand(lines) {
  return sumQuantitiesByProduct(lines.flatMap(listStockNeeds));
}

function resolveVariantLine(line, products) {
  const family = products.find(({ variants }) => variants.some(({ id }) => id === line.productId));
  if (!family) return line;
  return {
    ...line,
    productId: family.id,
    selections: selectVariant(family, line.productId, line.selections),
  };
}

/** Rewrites each of `lines` whose `productId` is a variant's as its family with that variant's choices. */
export function resolveVariantLines(lines, products) {
  const productIds = new Set(products.map(({ id }) => id));
  return lines.map((line) => (productIds.has(line.productId) ? line : resolveVariantLine(line, products)));
}

/**
 * Returns `{ line, changes, configuredItem? }` for each requested line, with the catalogue price.
 * A line that named a variant gains `requestedLineKey`, by which its sender finds it again.
 */
function resolveLines(requestedLines, products) {
  const productsById = new Map(products.map((product) => [product.id, product]));
  return resolveVariantLines(requestedLines, products).map((request, index) => {
    const product = productsById.get(request.productId);
    if (!product) return { line: { ...request }, changes: [UNKNOWN_PRODUCT_CHANGE] };
    const configuredItem = resolveSelections(product, request.selections);
    const line = buildUnallocatedLine(product, configuredItem, request);
    // Invalid selections are returned as requested, so that none is dropped without the customer's decision.
    if (configuredItem.problems.length > 0) line.selections = request.selections;
    if (request !== requestedLines[index]) line.requestedLineKey = getLineKey(requestedLines[index]);
    return { line, configuredItem, changes: [findBlockingChange(product, configuredItem)].filter(Boolean) };
  });
}

const NO_PRICE = { unitExVatPence: null, regularUnitExVatPence: undefined, saleEndsOn: undefined };

/** Sets the price of `result.line` and adds the changes that concern it, in place. */
function applyPrice({ line, changes }, { quotedUnitExVatPence, listUnitExVatPence, unitExVatPence }) {
  if (quotedUnitExVatPence != null) {
    Object.assign(line, NO_PRICE, { unitExVatPence: quotedUnitExVatPence, listUnitExVatPence });
  }
  if (changes.length > 0) return void Object.assign(line, NO_PRICE);
  const change = findQuoteOnlyChange(line) ?? findPriceChange(line, unitExVatPence);
  if (change) changes.push(change);
}

/** Sets the `backorderDays` of the lines of `results` and adds the changes that concern stock, in place. */
function applyStock(results, source) {
  const itemsById = mapConfiguredStockItems(results.map(({ configuredItem }) => configuredItem));
  const allocations = allocateStock(
    results.map(({ line }) => line),
    itemsById,
    source,
  );
  results.forEach(({ line, changes, configuredItem }, index) => {
    const { shortages, backorderDays } = allocations[index];
    const collectionChange = source.fulfilment === 'collect' && findCollectionChange(configuredItem);
    line.backorderDays = backorderDays;
    if (collectionChange) changes.push(collectionChange);
    else changes.push(...shortages.map((shortage) => buildStockChange(shortage, line, source.fulfilment)));
  });
}

function listChanges(results) {
  return results.flatMap(({ changes }, lineIndex) => changes.map((change) => ({ lineIndex, ...change })));
}

/**
 * Does the part of `priceLines` that does not depend on stock. Returns the `lines`, and `checkStock(source)`,
 * which is called once and returns the result of `priceLines`.
 */
export function prepareLines(requestedLines, products) {
  const results = resolveLines(requestedLines, products);
  results.forEach((result, index) => applyPrice(result, requestedLines[index]));
  const lines = results.map(({ line }) => line);
  function checkStock(source) {
    const pricedResults = results.filter(({ line }) => line.unitExVatPence !== null);
    applyStock(pricedResults, source);
    return { lines, changes: listChanges(results) };
  }
  return { lines, checkStock };
}

/**
 * Prices `requestedLines` against the assembled `products`, and checks their stock at `source` (see `allocateStock`).
 * A requested line's `quotedUnitExVatPence` overrides the catalogue price.
 * Returns `{ lines, changes }` with one line per requested line; one that cannot be sold has a null unit price.
 */
export function priceLines(requestedLines, products, source) {
  return prepareLines(requestedLines, products).checkStock(source);
}

/**
 * Returns `{ lines, changes }` for a quote request, which needs neither stock nor a catalogue price.
 * The lines are unpriced, with the catalogue price as `listUnitExVatPence`.
 */
export function buildQuoteLines(requestedLines, products) {
  const results = resolveLines(requestedLines, products);
  return {
    lines: results.map(({ line }) => ({ ...line, ...NO_PRICE, listUnitExVatPence: line.unitExVatPence })),
    changes: listChanges(results),
  };
}

/** Returns `{ depotId, changes }` for each of `depotIds`: what `priceLines` would report there, apart from prices. */
export function listCollectionChanges(requestedLines, products, { depotIds, stockLevels }) {
  const resolvedLines = resolveLines(requestedLines, products);
  return depotIds.map((depotId) => {
    const results = resolvedLines.map((result) => ({ ...result, changes: [...result.changes] }));
    applyStock(
      results.filter(({ changes }) => changes.length === 0),
      { fulfilment: 'collect', depotId, stockLevels },
    );
    return { depotId, changes: listChanges(results) };
  });
}
