import { LINE } from '../../import/spreadsheets/cells/cellTypes.js';
import { normalizeLabel } from '../../import/spreadsheets/cells/textCells.js';
import { buildProductRecord } from '../../import/spreadsheets/columns/buildProductRecord.js';
import { defineColumn } from '../../import/spreadsheets/columns/definitions.js';
import {
  CHOICE_PREFIX,
  createDepotColumn,
  FAMILY_COLUMN,
  SPECIFICATION_PREFIX,
  STOCK_COLUMN,
  SUBCATEGORY_COLUMN,
} from '../../import/spreadsheets/columns/productColumns.js';
import { PRODUCT_SHEET } from '../../import/spreadsheets/columns/sheetKinds.js';
import { fitsSpecificationColumns, listSpecificationNames } from './specificationColumns.js';

/** Returns the field of a record that holds the cell under a heading such as "Choice: Gas type". */
export const getPrefixedField = (prefix, name) => `${prefix}:${normalizeLabel(name)}`;

function definePrefixedColumns(prefix, names) {
  const namesByField = new Map(names.map((name) => [getPrefixedField(prefix, name), name]));
  return [...namesByField].map(([field, name]) => defineColumn(field, LINE, `${prefix}: ${name}`));
}

/** Returns the columns of a Products sheet. It has stock columns only with `hasStock`. */
export function listProductColumns({ choiceNames, specificationNames, depots, hasStock }) {
  const expansions = new Map([
    [FAMILY_COLUMN, [FAMILY_COLUMN, ...definePrefixedColumns(CHOICE_PREFIX, choiceNames)]],
    [SUBCATEGORY_COLUMN, []],
    [STOCK_COLUMN, hasStock ? [STOCK_COLUMN, ...depots.map(createDepotColumn)] : []],
  ]);
  return [
    ...PRODUCT_SHEET.columns.flatMap((column) => expansions.get(column) ?? column),
    ...definePrefixedColumns(SPECIFICATION_PREFIX, specificationNames),
  ];
}

/** Returns `{ name, label }` for each choice of `variant`. */
function listVariantChoices(variant, options) {
  return options.flatMap(({ name, choices }) =>
    choices.filter(({ id }) => variant.choiceIds.includes(id)).map(({ label }) => ({ name, label })),
  );
}

/** Specifications that the "Spec:" columns cannot hold exactly stay in the one Specifications cell. */
function buildRecord(item, { specificationNames, ...lookups }) {
  const record = buildProductRecord(item, lookups);
  if (!item.specifications || !fitsSpecificationColumns(item.specifications, specificationNames))
    return record;
  for (const { name, value } of item.specifications)
    record[getPrefixedField(SPECIFICATION_PREFIX, name)] = value;
  return Object.assign(record, { specifications: undefined });
}

function* listRecords(products, lookups) {
  for (const product of products) {
    yield buildRecord(product, lookups);
    for (const variant of product.variants ?? []) {
      const record = buildRecord({ ...variant, familySku: product.sku }, lookups);
      for (const { name, label } of listVariantChoices(variant, lookups.listOptions(product)))
        record[getPrefixedField(CHOICE_PREFIX, name)] ??= label;
      yield record;
    }
  }
}

export function buildProductSheet(products, lookups, { depots, hasStock }) {
  const items = products.flatMap((product) => [product, ...(product.variants ?? [])]);
  const specificationNames = listSpecificationNames(items.map(({ specifications = [] }) => specifications));
  const choiceNames = products
    .filter(({ variants }) => variants)
    .flatMap((product) => listVariantChoices(product.variants[0], lookups.listOptions(product)))
    .map(({ name }) => name);
  return {
    name: PRODUCT_SHEET.name,
    columns: listProductColumns({
      choiceNames: [...new Set(choiceNames)],
      specificationNames,
      depots,
      hasStock,
    }),
    records: listRecords(products, { ...lookups, specificationNames }),
  };
}
