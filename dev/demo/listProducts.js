import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { addDuration } from '../../domain/platform/ukTime.js';
import { BRAND_COLORS, getWarrantyMonths } from './catalogue/brands.js';
import { categories } from './catalogue/categories.js';
import { findSale } from './catalogue/offers.js';
import {
  generateBarcodes,
  generateDepotStock,
  generatePartNumber,
  generateVariants,
  hashToInteger,
} from './generatedFields.js';

const MAX_REVIEW_AGE_DAYS = 500;
const MAX_PLUG_KW = 3;
const MAX_SINGLE_PHASE_KW = 7.4;

const readText = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

function inferPowerType({ powerKw, gasKw }) {
  if (gasKw) return powerKw ? 'dualFuel' : 'gas';
  return powerKw ? 'electric' : 'none';
}

function inferElectricalSupply({ powerKw, options }) {
  if (!powerKw || options?.some(({ id }) => id === 'supply')) return undefined;
  if (powerKw <= MAX_PLUG_KW) return 'plug';
  return powerKw <= MAX_SINGLE_PHASE_KW ? 'singlePhase' : 'threePhase';
}

function readReviews(now) {
  return parse(readText('catalogue/reviews.csv'), { columns: true }).map((review) => ({
    ...review,
    rating: Number(review.rating),
    createdAt: addDuration(now, { days: -1 - hashToInteger(review.body, MAX_REVIEW_AGE_DAYS) }).toISOString(),
  }));
}

/** A row is a SKU, then any number of "Name: value" cells. */
function readSpecifications() {
  const parseCell = (cell) => ({ ...cell.match(/^(?<name>.+): (?<value>.+)$/).groups });
  const rows = parse(readText('catalogue/specifications.csv'), { relaxColumnCount: true });
  return new Map(rows.map(([sku, ...cells]) => [sku, cells.map(parseCell)]));
}

function expandSize({ sizeMm, ...item }) {
  return { ...item, dimensionsMm: sizeMm && { w: sizeMm[0], d: sizeMm[1], h: sizeMm[2] } };
}

/** Adds the fields of what sits on a shelf: a variant of `familySku`, or that product itself. */
function expandShelfItem(item, familySku, { depotIds, now }) {
  return {
    partNumber: generatePartNumber(item.sku),
    barcodes: generateBarcodes(item),
    depotStock: generateDepotStock(item, depotIds),
    sale: findSale(familySku, item.priceExVatPence, now),
    ...expandSize(item),
  };
}

function expandGoods(product, sources) {
  const { stock, variants = generateVariants(product), ...family } = product;
  if (variants.length === 0) return expandShelfItem(product, product.sku, sources);
  return {
    ...expandSize(family),
    variants: variants.map((variant) => expandShelfItem(variant, product.sku, sources)),
  };
}

function expandProduct({ illustration, guide: guideId, ...product }, { reviews, specificationsBySku }) {
  const [brand] = product.title.split(' ');
  const guide = guideId && { id: guideId, ...JSON.parse(readText(`guides/${guideId}.json`)) };
  const isSpare = product.type === 'spare';
  return {
    brand,
    powerType: isSpare ? null : inferPowerType(product),
    electricalSupply: inferElectricalSupply(product),
    warrantyMonths: isSpare ? undefined : getWarrantyMonths(brand),
    specifications: specificationsBySku.get(product.sku),
    reviews: reviews.filter(({ sku }) => sku === product.sku).map(({ sku, ...review }) => review),
    faqItems: guide?.faqItems,
    options: [],
    optionSets: [],
    ...product,
    guide,
    illustration: {
      ...product.dimensionsMm,
      brand: { name: brand, color: BRAND_COLORS[brand] },
      ...illustration,
    },
  };
}

/**
 * Returns every demo product in the import format, with `illustration` and `guide` in place of its files, and
 * `optionSets` in place of their ids.
 */
export function listProducts(now) {
  const sources = {
    now,
    reviews: readReviews(now),
    specificationsBySku: readSpecifications(),
    depotIds: JSON.parse(readText('settings.json')).depots.map((depot) => depot.id),
  };
  return categories
    .flatMap((category) => category.subcategories)
    .flatMap(({ id, name, products, ...sharedFields }) =>
      products.map((product) => ({ categoryId: id, ...sharedFields, ...product })),
    )
    .map((product) => expandProduct(expandGoods(product, sources), sources));
}
