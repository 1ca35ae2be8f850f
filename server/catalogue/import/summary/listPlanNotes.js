import { formatExamples } from '../../../platform/dataFiles/problems.js';

const PLACEHOLDER_PRICE_PENCE = 99_999_900;
const LARGE_PRICE_CHANGE_FACTOR = 2;
const UK_VAT_RATES = [0, 0.05, 0.2];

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

const listSubjects = (changes) => changes.map(({ sku, label }) => `${sku} (${label})`);

/** Points out what is valid but unusual. `changes` come from `describeChanges`. */
export function listPlanNotes(plan, { changes, unknownReferences }) {
  const { entries, newProducts, changedProducts, categoriesById, unknownCompatibleSkus, brandReplacements } =
    plan;
  const editedProducts = [
    ...newProducts.map(({ row }) => row),
    ...changedProducts.map(({ sku, patch }) => ({ sku, ...patch })),
  ];
  const listSkus = (products) => products.map(({ sku }) => sku);
  return Object.entries({
    'The file has older values, which undo later edits to': listSubjects(
      changes.filter(({ undoneEditAt }) => undoneEditAt),
    ),
    'The file removes': listSubjects(changes.filter(({ isRemoval }) => isRemoval)),
    'These products have a VAT rate other than 20%, 5% or 0%': listSkus(
      editedProducts.filter(({ vatRate = 0 }) => !UK_VAT_RATES.includes(vatRate)),
    ),
    'These prices look like placeholders; write POA for a quote-only product': listSkus(
      editedProducts.filter(({ priceExVatPence }) => priceExVatPence >= PLACEHOLDER_PRICE_PENCE),
    ),
    'These prices at least double or halve': listSkus(
      changedProducts.filter((product) => product.changes.some(isLargePriceChange)),
    ),
    'These products have no weight and no delivery class, so their price decides between parcel and pallet':
      listSkus(newProducts.filter((product) => lacksDeliveryData(product, categoriesById))),
    'Stock is counted by variant, so the stock given for these families is not imported': listSkus(
      entries.filter(hasFamilyStock).map(({ fields }) => fields),
    ),
    'Open orders move to the variant that they name, and any other waits until you choose one on its page, for':
      plan.reservedFamilySkus,
    'Spares are listed as fitting these SKUs, which are not in the catalogue': unknownCompatibleSkus,
    'This shop does not hold these images and documents, so they are left out': unknownReferences,
    'A brand has one spelling, so the import reads': brandReplacements,
  })
    .filter(([, examples]) => examples.length > 0)
    .map(([note, examples]) => `${note}: ${formatExamples(examples)}.`);
}
