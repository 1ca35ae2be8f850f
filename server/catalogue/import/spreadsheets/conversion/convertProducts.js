import { readInBatches } from '../../storage/readInBatches.js';
import { listProductValues } from '../../storage/readQueries.js';
import { buildProductRecord } from '../columns/buildProductRecord.js';
import { isExportedCell } from '../columns/definitions.js';
import { SKU_COLUMN, SUBCATEGORY_COLUMN } from '../columns/productColumns.js';
import { getCell, hasCell, readCell } from '../tables/rows.js';
import { addProduct } from './createConversion.js';
import { mergeCompositeFields } from './mergeCompositeFields.js';
import { listSkuCandidates, readSku } from './skuCells.js';

/** The stored fields behind the columns that are named otherwise. */
const SOURCE_FIELDS = {
  categoryPaths: ['categoryId', 'additionalCategoryIds'],
  optionSetNames: 'optionSetIds',
};

async function loadRecords(conversion, rows) {
  const fields = [...new Set(rows.map(({ table }) => table))].flatMap(
    ({ columnsByDefinition, prefixedColumns }) => [
      ...[...columnsByDefinition.keys()].flatMap(({ field }) => SOURCE_FIELDS[field] ?? field),
      ...(prefixedColumns.length > 0 ? ['specifications'] : []),
    ],
  );
  const skus = rows.flatMap((row) => listSkuCandidates(row, SKU_COLUMN));
  const products = await listProductValues(conversion.database, skus, [
    'familySku',
    'hasVariants',
    ...fields,
  ]);
  return new Map(products.map((product) => [product.sku, buildProductRecord(product, conversion)]));
}

/** Returns the values of the cells that are neither empty nor as the export writes them for `stored`. */
function readEditedFields(row, stored) {
  const fields = {};
  for (const definition of row.table.columnsByDefinition.keys()) {
    const cell = getCell(row, definition);
    if (definition === SKU_COLUMN || cell === undefined || isExportedCell(cell, definition, stored)) continue;
    const { field, key } = definition;
    const value = readCell(row, definition);
    if (value !== undefined) fields[field] = key ? { ...fields[field], [key]: value } : value;
  }
  return fields;
}

function convertRow(conversion, row, recordsBySku) {
  const sku = readSku(row, SKU_COLUMN, recordsBySku);
  if (sku === undefined) return [];
  const stored = recordsBySku.get(sku);
  // The Category cell is then only the start of a path.
  if (stored && hasCell(row, SUBCATEGORY_COLUMN)) stored.categoryPaths = undefined;
  const formerFamilySku = stored?.familySku;
  const {
    categoryPaths,
    subcategoryPath,
    optionSetNames,
    familySku = formerFamilySku,
    ...fields
  } = readEditedFields(row, stored);
  mergeCompositeFields(fields, { row, stored, today: conversion.today });
  const product = addProduct(conversion, Object.assign(fields, { sku }), row);
  return {
    row,
    product,
    isNew: !stored,
    familySku,
    formerFamilySku,
    categoryPaths,
    subcategoryPath,
    optionSetNames,
  };
}

/**
 * Adds a product for each of the `rows` of Products sheets. Returns a listing for each: its `row`, its `product`,
 * and the names in its cells that later steps resolve.
 */
export async function convertProducts(conversion, rows) {
  const listings = [];
  await readInBatches(
    rows,
    (batch) => loadRecords(conversion, batch),
    (recordsBySku, batch) =>
      listings.push(...batch.flatMap((row) => convertRow(conversion, row, recordsBySku))),
  );
  return listings;
}
