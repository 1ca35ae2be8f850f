import { hash } from 'node:crypto';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatExamples, truncateText } from '../../../platform/dataFiles/problems.js';
import { formatCategoryPath } from '../spreadsheets/categoryNames.js';
import { createDepotColumn, getFieldLabel } from '../spreadsheets/columns.js';

const MAX_LISTED_ITEMS = 200;
const PLACEHOLDER_PRICE_PENCE = 99_999_900;
const LARGE_PRICE_CHANGE_FACTOR = 2;

function formatValue(field, value, { categoriesById }) {
  if (field === 'priceExVatPence') return value ? formatPence(value) : 'POA';
  if (value === null || value.length === 0) return 'none';
  if (field === 'categoryId') return formatCategoryPath(value, categoriesById);
  if (field === 'vatRate') return `${Number((value * 100).toFixed(2))}%`;
  if (field === 'dimensionsMm') return `${value.w} × ${value.d} × ${value.h} mm`;
  if (field === 'barcodes' || field === 'compatibleWith') return truncateText(value.join(', '));
  if (Array.isArray(value)) return `${value.length} listed`;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return field === 'description' ? truncateText(value) : String(value);
}

function getChangeLabel({ field, locationId }, { depots }) {
  const depot = depots.find(({ id }) => id === locationId);
  return depot ? createDepotColumn(depot).headings[0] : getFieldLabel(field);
}

function summarizeChanges(plan) {
  const countsByLabel = new Map();
  const changes = [];
  for (const product of plan.changedProducts) {
    for (const change of product.changes) {
      const label = getChangeLabel(change, plan);
      countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
      if (changes.length === MAX_LISTED_ITEMS) continue;
      const [before, after] = [change.before, change.after].map((value) =>
        formatValue(change.field, value, plan),
      );
      changes.push({
        sku: product.sku,
        label,
        before,
        after: after === before ? `${after} (edited)` : after,
      });
    }
  }
  return { changes, fieldCounts: [...countsByLabel].map(([label, count]) => ({ label, count })) };
}

function isLargePriceChange({ field, before, after }) {
  if (field !== 'priceExVatPence' || !before || !after) return false;
  return Math.max(before / after, after / before) >= LARGE_PRICE_CHANGE_FACTOR;
}

/** Points out values that are valid but unusual. */
function listPlanNotes({ newProducts, changedProducts, unknownCompatibleSkus, brandReplacements }) {
  const pricedProducts = [
    ...newProducts.map(({ row }) => row),
    ...changedProducts.map(({ sku, patch }) => ({ sku, priceExVatPence: patch?.priceExVatPence })),
  ];
  const listSkus = (products) => products.map(({ sku }) => sku);
  return Object.entries({
    'These prices look like placeholders; write POA for a quote-only product': listSkus(
      pricedProducts.filter(({ priceExVatPence }) => priceExVatPence >= PLACEHOLDER_PRICE_PENCE),
    ),
    'These prices at least double or halve': listSkus(
      changedProducts.filter(({ changes }) => changes.some(isLargePriceChange)),
    ),
    'These products have no weight, so their delivery is priced as a parcel': listSkus(
      newProducts.filter(({ row }) => row.type !== 'spare' && !row.weightKg),
    ),
    'Spares are listed as fitting these SKUs, which are not in the catalogue': unknownCompatibleSkus,
    'A brand has one spelling, so the import reads': brandReplacements,
  })
    .filter(([, examples]) => examples.length > 0)
    .map(([note, examples]) => `${note}: ${formatExamples(examples)}.`);
}

/** Identifies the products that a plan creates and the fields that it changes. Stock moves all day and is left out. */
function hashChanges({ newProducts, changedProducts }) {
  const newSkus = newProducts.map(({ sku }) => sku);
  const patchedFields = changedProducts.flatMap(({ sku, patch }) => (patch ? [sku, Object.keys(patch)] : []));
  return hash('sha256', JSON.stringify([newSkus, patchedFields]));
}

/** Describes a plan for staff, as JSON of bounded size: complete counts, and the first items of each list. */
export function summarizePlan(plan, { notes, newMediaCount }) {
  const { productCount, newProducts, changedProducts, newCategories, changedCategories } = plan;
  return {
    newCount: newProducts.length,
    changedCount: changedProducts.length,
    unchangedCount: productCount - newProducts.length - changedProducts.length,
    newCategoryCount: newCategories.length,
    changedCategoryCount: changedCategories.length,
    newMediaCount,
    newCategories: newCategories
      .slice(0, MAX_LISTED_ITEMS)
      .map(({ id }) => formatValue('categoryId', id, plan)),
    newProducts: newProducts.slice(0, MAX_LISTED_ITEMS).map(({ row, stockLevels }) => ({
      sku: row.sku,
      title: row.title,
      category: formatValue('categoryId', row.categoryId, plan),
      price: formatValue('priceExVatPence', row.priceExVatPence, plan),
      stock: stockLevels.reduce((sum, { quantity }) => sum + quantity, 0),
    })),
    ...summarizeChanges(plan),
    changeHash: hashChanges(plan),
    notes: [...notes.slice(0, MAX_LISTED_ITEMS), ...listPlanNotes(plan)],
  };
}
