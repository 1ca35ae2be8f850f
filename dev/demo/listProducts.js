import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { addDuration } from '../../domain/platform/ukTime.js';
import { BRAND_COLORS } from './catalogue/brands.js';
import { categories } from './catalogue/categories.js';
import {
  generateBarcodes,
  generateDepotStock,
  generatePartNumber,
  hashToInteger,
} from './generatedFields.js';

const MAX_REVIEW_AGE_DAYS = 500;

const readText = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

function inferPowerType({ powerKw, gasKw }) {
  if (gasKw) return powerKw ? 'dualFuel' : 'gas';
  return powerKw ? 'electric' : 'none';
}

function readReviews(now) {
  return parse(readText('catalogue/reviews.csv'), { columns: true }).map((review) => ({
    ...review,
    rating: Number(review.rating),
    createdAt: addDuration(now, { days: -1 - hashToInteger(review.body, MAX_REVIEW_AGE_DAYS) }).toISOString(),
  }));
}

function expandProduct({ sizeMm, illustration, guide: guideId, ...product }, { reviews, depotIds }) {
  const [brand] = product.title.split(' ');
  const dimensionsMm = sizeMm && { w: sizeMm[0], d: sizeMm[1], h: sizeMm[2] };
  const guide = guideId && { id: guideId, ...JSON.parse(readText(`guides/${guideId}.json`)) };
  return {
    brand,
    dimensionsMm,
    partNumber: generatePartNumber(product.sku),
    powerType: product.type === 'spare' ? null : inferPowerType(product),
    barcodes: generateBarcodes(product),
    depotStock: generateDepotStock(product, depotIds),
    reviews: reviews.filter(({ sku }) => sku === product.sku).map(({ sku, ...review }) => review),
    faqItems: guide?.faqItems,
    options: [],
    ...product,
    guide,
    illustration: { ...dimensionsMm, brand: { name: brand, color: BRAND_COLORS[brand] }, ...illustration },
  };
}

/** Returns every demo product in the import format, with `illustration` and `guide` in place of its files. */
export function listProducts(now) {
  const reviews = readReviews(now);
  const depotIds = JSON.parse(readText('settings.json')).depots.map((depot) => depot.id);
  return categories
    .flatMap((category) => category.subcategories)
    .flatMap(({ id, name, products, ...sharedFields }) =>
      products.map((product) =>
        expandProduct({ categoryId: id, ...sharedFields, ...product }, { reviews, depotIds }),
      ),
    );
}
