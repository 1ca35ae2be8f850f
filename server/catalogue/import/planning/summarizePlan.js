import { hash } from 'node:crypto';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { formatExamples, truncateText } from '../../../platform/dataFiles/problems.js';
import { formatCategoryPath } from '../spreadsheets/categoryNames.js';
import { createDepotColumn, getFieldLabel } from '../spreadsheets/columns.js';

const MAX_LISTED_ITEMS = 200;
const PLACEHOLDER_PRICE_PENCE = 99_999_900;
const LARGE_PRICE_CHANGE_FACTOR = 2;

const CODE_LIST_FIELDS = ['barcodes', 'compatibleWith', 'choiceIds', 'optionSetIds', 'additionalCategoryIds'];

function formatSale({ priceExVatPence, startsOn, endsOn }) {
  const dates = [startsOn && `from ${formatDate(startsOn)}`, endsOn && `to ${formatDate(endsOn)}`];
  return [formatPence(priceExVatPence), ...dates.filter(Boolean)].join(' ');
}

function formatValue(field, value, { categoriesById }) {
  if (value === undefined) return 'as its family';
  if (field === 'priceExVatPence') return value ? formatPence(value) : 'POA';
  if (value === null || value.length === 0) return 'none';
  if (field === 'categoryId') return formatCategoryPath(value, categoriesById);
  if (field === 'vatRate') return `${Number((value * 100).toFixed(2))}%`;
  if (field === 'dimensionsMm') return `${value.w} × ${value.d} × ${value.h} mm`;
  if (field === 'sale') return formatSale(value);
  if (CODE_LIST_FIELDS.includes(field)) return truncateText(value.join(', '));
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

function hasDeliveryClass(categoryId, categoriesById) {
  const { deliveryClass, parentId } = categoriesById.get(categoryId);
  return Boolean(deliveryClass || (parentId && hasDeliveryClass(parentId, categoriesById)));
}

/** The weight of a family or variant may be given on the other. */
function lacksDeliveryData({ row, entry }, categoriesById) {
  if (row.type === 'spare' || row.familySku || entry.variantSkus?.length > 0) return false;
  return !row.weightKg && !row.deliveryClass && !hasDeliveryClass(row.categoryId, categoriesById);
}

function hasFamilyStock({ fields: { stock, depotStock = {} }, variantSkus }) {
  return variantSkus?.length > 0 && [stock, ...Object.values(depotStock)].some(Boolean);
}

/** Points out values that are valid but unusual. */
function listPlanNotes(plan) {
  const { entries, newProducts, changedProducts, categoriesById, unknownCompatibleSkus, brandReplacements } =
    plan;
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
    'These products have no weight and no delivery class, so their price decides between parcel and pallet':
      listSkus(newProducts.filter((product) => lacksDeliveryData(product, categoriesById))),
    'Stock is counted by variant, so the stock given for these families is not imported': listSkus(
      entries.filter(hasFamilyStock).map(({ fields }) => fields),
    ),
    'Open orders hold units of these products. Leave those units out of the stock of their new variants':
      plan.reservedFamilySkus,
    'Spares are listed as fitting these SKUs, which are not in the catalogue': unknownCompatibleSkus,
    'A brand has one spelling, so the import reads': brandReplacements,
  })
    .filter(([, examples]) => examples.length > 0)
    .map(([note, examples]) => `${note}: ${formatExamples(examples)}.`);
}

/** Identifies the products that a plan creates and the fields that it changes. Stock moves all day and is left out. */
function hashChanges({ newProducts, changedProducts, changedOptionSets }) {
  const newSkus = newProducts.map(({ sku }) => sku);
  const patchedFields = changedProducts.flatMap(({ sku, patch }) => (patch ? [sku, Object.keys(patch)] : []));
  return hash('sha256', JSON.stringify([newSkus, patchedFields, changedOptionSets.map(({ id }) => id)]));
}

/** Describes a plan for staff, as JSON of bounded size: complete counts, and the first items of each list. */
export function summarizePlan(plan, { notes, newMediaCount }) {
  const { entries, newProducts, changedProducts, newCategories, changedCategories } = plan;
  return {
    newCount: newProducts.length,
    changedCount: changedProducts.length,
    unchangedCount: entries.length - newProducts.length - changedProducts.length,
    newCategoryCount: newCategories.length,
    changedCategoryCount: changedCategories.length,
    newOptionSetCount: plan.newOptionSets.length,
    changedOptionSetCount: plan.changedOptionSets.length,
    newMediaCount,
    newCategories: newCategories
      .slice(0, MAX_LISTED_ITEMS)
      .map(({ id }) => formatValue('categoryId', id, plan)),
    newProducts: newProducts.slice(0, MAX_LISTED_ITEMS).map(({ row, stockLevels }) => ({
      sku: row.sku,
      title: row.title ?? `Variant of ${row.familySku}`,
      category: formatValue('categoryId', row.categoryId, plan),
      price: formatValue(
        'priceExVatPence',
        row.familySku ? row.priceExVatPence : (row.priceExVatPence ?? null),
        plan,
      ),
      stock: stockLevels.reduce((sum, { quantity }) => sum + quantity, 0),
    })),
    ...summarizeChanges(plan),
    changeHash: hashChanges(plan),
    notes: [...notes.slice(0, MAX_LISTED_ITEMS), ...listPlanNotes(plan)],
  };
}
