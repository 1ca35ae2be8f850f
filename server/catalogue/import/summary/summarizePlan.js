import { createHash } from 'node:crypto';
import { formatVariantLabel } from '../derivation/deriveWrites.js';
import { listStoredOptionSets } from '../storage/readQueries.js';
import { formatOption } from './compareOptions.js';
import { describeChanges } from './describeChanges.js';
import { formatProductValue } from './formatValues.js';
import { getChangeLabel } from './listDifferences.js';
import { listPlanNotes } from './listPlanNotes.js';

/** Returns `plan` with the names of the sets that it mentions, and the products that use each set or linked product. */
async function addUsage(database, plan) {
  const usage = { linkCountsBySku: new Map(), usersBySetId: new Map() };
  const formerSetIds = new Set();
  for (const product of plan.affectedSkus.map(plan.draft.getProduct)) {
    for (const id of product.stored?.optionSetIds ?? []) formerSetIds.add(id);
    if (product.familySku) continue;
    for (const { sku } of plan.draft.listLinkedProducts(product))
      usage.linkCountsBySku.set(sku, (usage.linkCountsBySku.get(sku) ?? 0) + 1);
    for (const id of product.optionSetIds) {
      if (!usage.usersBySetId.has(id)) usage.usersBySetId.set(id, []);
      usage.usersBySetId.get(id).push(product);
    }
  }
  const storedSets = await listStoredOptionSets(database, [...formerSetIds, ...usage.usersBySetId.keys()]);
  const sets = [...storedSets, ...plan.newOptionSets, ...plan.changedOptionSets];
  return { ...plan, ...usage, setNamesById: new Map(sets.map(({ id, name }) => [id, name])) };
}

function describeNewProduct({ row, stockLevels }, plan) {
  const { familySku, priceExVatPence, sale, options = [], optionSetIds = [] } = row;
  const hasVariants = plan.draft.listVariants(row).length > 0;
  const variantLabel = familySku && formatVariantLabel(plan.draft, row);
  const formatValue = (field, value = row[field]) => formatProductValue(field, value, plan);
  return {
    sku: row.sku,
    title: row.title ?? variantLabel,
    category: familySku ? `Variant of ${familySku}` : formatValue('categoryId'),
    details: [
      row.title && variantLabel,
      row.additionalCategoryIds?.length > 0 && `Also in ${formatValue('additionalCategoryIds')}`,
      sale && `Sale: ${formatValue('sale')}`,
      ...options.map((option) => `${option.name}. ${formatOption(option)}`),
      optionSetIds.length > 0 && `Option sets: ${formatValue('optionSetIds')}`,
    ].filter(Boolean),
    price:
      hasVariants && !priceExVatPence
        ? 'by variant'
        : formatValue('priceExVatPence', familySku ? priceExVatPence : (priceExVatPence ?? null)),
    vatRate: formatValue('vatRate', plan.draft.getListedProduct(row.sku).vatRate),
    stock: hasVariants ? 'by variant' : stockLevels.reduce((sum, { quantity }) => sum + quantity, 0),
  };
}

function countChangesByField(plan) {
  const countsByLabel = new Map();
  for (const change of plan.changedProducts.flatMap(({ changes }) => changes)) {
    const label = getChangeLabel(change, plan);
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return [...countsByLabel].map(([label, count]) => ({ label, count }));
}

/** Identifies what a plan creates, and each value that it replaces. Orders move stock, but not its `quantityDelta`. */
function hashPlan(plan) {
  const planHash = createHash('sha256');
  const addValue = (value) => planHash.update(JSON.stringify(value));
  addValue([plan.newCategories.map(({ id }) => id), plan.newOptionSets, plan.changedOptionSets]);
  for (const category of plan.changedCategories)
    addValue([category, plan.storedCategoriesById.get(category.id)]);
  for (const { sku, row } of plan.newProducts) addValue([sku, row.categoryId, row.brand, row.vatRate]);
  for (const { sku, changes, stockLevels } of plan.changedProducts)
    addValue([sku, changes.filter(({ field }) => field !== 'stock'), stockLevels]);
  return planHash.digest('hex');
}

/** Returns the `summary` of a plan for staff, as JSON with complete lists, and the `replacedHashes` to record. */
export async function summarizePlan(database, basePlan, { notes, hasTitles, media }) {
  const plan = await addUsage(database, basePlan);
  const { entries, newProducts, changedProducts, newCategories } = plan;
  const { changes, replacedHashes } = await describeChanges(database, plan);
  let descriptions;
  const summary = {
    newCount: newProducts.length,
    changedCount: changedProducts.length,
    unchangedCount: entries.length - newProducts.length - changedProducts.length,
    newCategoryCount: newCategories.length,
    changedCategoryCount: plan.changedCategories.length,
    newOptionSetCount: plan.newOptionSets.length,
    changedOptionSetCount: plan.changedOptionSets.length,
    newMediaCount: media.newFiles.length,
    changeCount: changes.length,
    undoneEditCount: changes.filter(({ undoneEditAt }) => undoneEditAt).length,
    removalCount: changes.filter(({ isRemoval }) => isRemoval).length,
    fieldCounts: countChangesByField(plan),
    newCategories: newCategories.map(({ id }) => formatProductValue('categoryId', id, plan)),
    // The command prints these only in a preview.
    get newProducts() {
      return (descriptions ??= newProducts.map((product) => describeNewProduct(product, plan)));
    },
    changes,
    changeHash: hashPlan(plan),
    hasTitles,
    notes: [...notes, ...listPlanNotes(plan, { changes, unknownReferences: media.unknownReferences })],
  };
  return { summary, replacedHashes };
}
