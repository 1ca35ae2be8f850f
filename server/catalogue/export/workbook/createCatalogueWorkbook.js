import { formatCategoryPath, mapSetReferences } from '../../import/spreadsheets/columns/references.js';
import {
  CATEGORY_SHEET,
  LIST_SHEETS,
  OPTION_SHEET,
  RULE_SHEET,
} from '../../import/spreadsheets/columns/sheetKinds.js';
import { buildProductSheet } from './buildProductSheet.js';
import { createWorkbook } from './createWorkbook.js';
import { listOptionRecords, listRuleRecords } from './optionRecords.js';

function createLookups({ categories, optionSets }) {
  const setsById = new Map(optionSets.map((set) => [set.id, set]));
  return {
    categoriesById: new Map(categories.map((category) => [category.id, category])),
    setReferencesById: mapSetReferences(optionSets),
    listOptions: ({ options = [], optionSetIds = [] }) => [
      ...options,
      ...optionSetIds.flatMap((id) => setsById.get(id).options),
    ],
  };
}

function* listItemRecords(products, field) {
  for (const product of products) {
    for (const item of product[field] ?? []) yield { sku: product.sku, ...item };
    yield* listItemRecords(product.variants ?? [], field);
  }
}

/** Returns the workbook of `catalogue`, which is in the JSON format. */
export function createCatalogueWorkbook(catalogue, stockSettings) {
  const { categories, optionSets, products } = catalogue;
  const lookups = createLookups(catalogue);
  const addPath = (category) => ({
    ...category,
    path: formatCategoryPath(category.id, lookups.categoriesById),
  });
  return createWorkbook([
    buildProductSheet(products, lookups, stockSettings),
    { ...OPTION_SHEET, records: listOptionRecords([...optionSets, ...products]) },
    { ...RULE_SHEET, records: listRuleRecords(catalogue, lookups) },
    { ...CATEGORY_SHEET, records: categories.map(addPath) },
    ...LIST_SHEETS.map((kind) => ({ ...kind, records: listItemRecords(products, kind.field) })),
  ]);
}
