import { createDepotColumn } from '../spreadsheets/columns/productColumns.js';
import { CATEGORY_SHEET, getFieldLabel } from '../spreadsheets/columns/sheetKinds.js';
import { compareLists, compareValues, LIST_FORMATS } from './compareLists.js';
import { compareOptions, formatChoiceIds } from './compareOptions.js';
import { formatColumnValue, formatProductValue, NO_VALUE } from './formatValues.js';

/** A change to these reaches each product that links the changed one. */
const LINKED_FIELDS = ['priceExVatPence', 'sale', 'isDiscontinued'];

export function getChangeLabel({ field, locationId }, { depots }) {
  const depot = depots.find(({ id }) => id === locationId);
  return depot ? createDepotColumn(depot).headings[0] : getFieldLabel(field);
}

function compareField(sku, change, plan) {
  const { field, locationId = '', before, after } = change;
  const listProductOptions = () => {
    const product = plan.draft.getListedProduct(sku);
    return [...plan.draft.listOptions(product), ...(product.stored?.options ?? [])];
  };
  if (field === 'options') return compareOptions(before, after, listProductOptions());
  if (LIST_FORMATS[field]) return compareLists(before, after, LIST_FORMATS[field]);
  const formatValue = (value) =>
    field === 'choiceIds'
      ? formatChoiceIds(value, listProductOptions())
      : formatProductValue(field, value, plan);
  const label = getChangeLabel(change, plan);
  return [{ key: locationId, label, before: formatValue(before), after: formatValue(after) }];
}

/** A list can also change in its order or its ids. */
function ensureDifference([...differences], label) {
  return differences.length > 0 ? differences : [{ label, before: 'as listed', after: 'reordered' }];
}

function listProductDifferences({ sku, title, changes }, plan) {
  return changes.flatMap((change) =>
    ensureDifference(compareField(sku, change, plan), getFieldLabel(change.field)).map((difference) => ({
      sku,
      title,
      productCount: LINKED_FIELDS.includes(change.field) ? plan.linkCountsBySku.get(sku) : undefined,
      ...difference,
      // Stock returns to earlier counts all the time, so it has no history.
      key: change.field === 'stock' ? undefined : difference.key?.concat('\n', change.field, '\n', sku),
    })),
  );
}

function listSetDifferences({ id, name, options, stored = { name, options: [] } }, { draft, usersBySetId }) {
  const users = usersBySetId.get(id) ?? [];
  const differences = [
    ...compareValues('', 'Set', stored.name, name),
    ...compareOptions(stored.options, options, users.slice(0, 1).flatMap(draft.listOptions)),
  ];
  return (stored.id ? ensureDifference(differences, 'Options') : differences).map((difference) => ({
    sku: name,
    title: 'Option set',
    productCount: users.length,
    ...difference,
    key: difference.key?.concat('\noptionSet\n', id),
  }));
}

function listCategoryDifferences(category, { storedCategoriesById, categoriesById }) {
  const versions = [storedCategoriesById.get(category.id), category];
  const formatsByLabel = {
    Name: ({ name }) => name,
    Parent: ({ parentId }) => categoriesById.get(parentId)?.name ?? NO_VALUE,
    Position: ({ sortIndex }) => String(sortIndex),
    ...Object.fromEntries(
      CATEGORY_SHEET.valueColumns.map((column) => [
        column.headings[0],
        (item) => formatColumnValue(column, item),
      ]),
    ),
  };
  return Object.entries(formatsByLabel)
    .flatMap(([label, format]) => [
      ...compareValues(`${label}\ncategory\n${category.id}`, label, ...versions.map(format)),
    ])
    .map((difference) => ({ sku: category.name, title: 'Category', ...difference }));
}

/**
 * Returns each difference that `plan` makes, with the `sku` and `title` of its subject, and the `productCount` that
 * it reaches. The `sku` of a set or category is its name. A `key` is unique in the catalogue.
 */
export function listDifferences(plan) {
  return [
    ...[...plan.changedOptionSets, ...plan.newOptionSets].flatMap((set) => listSetDifferences(set, plan)),
    ...plan.changedCategories.flatMap((category) => listCategoryDifferences(category, plan)),
    ...plan.changedProducts.flatMap((product) => listProductDifferences(product, plan)),
  ];
}
