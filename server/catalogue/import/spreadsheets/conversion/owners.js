/** Resolves the names of option sets, and the Set cells that say whose options or rules a row holds. */
import { formatExamples, quoteValue } from '../../../../platform/dataFiles/problems.js';
import { splitNames } from '../cells/listCells.js';
import { createCellError, normalizeLabel } from '../cells/textCells.js';
import { SET_COLUMN, SET_ID_COLUMN } from '../columns/optionColumns.js';
import { OPTION_SETS_COLUMN } from '../columns/productColumns.js';
import { OPTION_SHEET } from '../columns/sheetKinds.js';
import { addCellProblem, catchCellError, getCell, getHeading, hasCell, readCell } from '../tables/rows.js';
import { ensureProduct, indexSetName, loadStoredProducts, recordOrigin } from './createConversion.js';
import { groupItems } from './groupItems.js';
import { deriveId } from './ids.js';
import { listSkuCandidates } from './skuCells.js';

/** Returns the ids of the sets that have or had `name`, or else whose id it is. */
function listSetIds({ setIdsByName, setsById, storedSetsById }, name) {
  const ids = [...(setIdsByName.get(normalizeLabel(name)) ?? [])];
  return ids.length !== 1 && (setsById.has(name) || storedSetsById.has(name)) ? [name] : ids;
}

function findSetId(conversion, name) {
  const ids = listSetIds(conversion, name);
  if (ids.length <= 1) return ids[0];
  throw createCellError(
    name,
    `is the name of several sets. Write its ID: ${formatExamples(ids.map(quoteValue))}`,
  );
}

function addSet(conversion, set, row) {
  conversion.input.optionSets.push(set);
  conversion.setsById.set(set.id, set);
  indexSetName(conversion, set);
  return recordOrigin(conversion, set, row, getHeading(row, SET_COLUMN));
}

/** A row with a Set ID gives that set its name. */
function resolveIdentifiedSet(conversion, row, id) {
  const name = readCell(row, SET_COLUMN, { setName: conversion.storedSetsById.get(id)?.name });
  const set = conversion.setsById.get(id) ?? addSet(conversion, { id, name }, row);
  if (normalizeLabel(set.name) === normalizeLabel(name)) return set;
  const firstName = `${quoteValue(set.name)} in row ${conversion.origins.get(set).rowNumber}`;
  throw createCellError(
    name,
    `has the Set ID of ${firstName}. Give them one name, or empty the IDs of a new set`,
  );
}

/** Only an Options sheet creates or renames a set. */
function resolveSet(conversion, row) {
  const { setsById, storedSetsById } = conversion;
  const isDefinition = row.table.kind === OPTION_SHEET;
  const givenId = readCell(row, SET_ID_COLUMN);
  if (givenId && isDefinition) return resolveIdentifiedSet(conversion, row, givenId);

  const name = givenId ?? SET_COLUMN.parseCell(getCell(row, SET_COLUMN));
  const id = givenId ?? findSetId(conversion, name);
  if (setsById.has(id)) return setsById.get(id);
  if (storedSetsById.has(id)) return addSet(conversion, { id, name: storedSetsById.get(id).name }, row);
  if (!isDefinition) throw createCellError(name, 'is neither an option set nor the SKU of a product');
  const usedIds = { has: (setId) => setsById.has(setId) || storedSetsById.has(setId) };
  return addSet(conversion, { id: deriveId([name], usedIds), name }, row);
}

function resolveOwner(conversion, row) {
  const isProduct = (sku) => conversion.productsBySku.has(sku) || conversion.storedProductsBySku.has(sku);
  const sku = !hasCell(row, SET_ID_COLUMN) && listSkuCandidates(row, SET_COLUMN).find(isProduct);
  if (sku) return ensureProduct(conversion, sku, row, getHeading(row, SET_COLUMN));
  return catchCellError(row, SET_COLUMN, () => resolveSet(conversion, row));
}

/** Returns a Map from each owner to its `rows` of Options or Rules sheets. An empty Set cell repeats the one above. */
export async function groupRowsByOwner(conversion, rows) {
  await loadStoredProducts(
    conversion,
    rows.flatMap((row) => listSkuCandidates(row, SET_COLUMN)),
  );
  let previous = {};
  return groupItems(rows, (row) => {
    if (hasCell(row, SET_COLUMN)) previous = { table: row.table, owner: resolveOwner(conversion, row) };
    return previous.table === row.table ? previous.owner : addCellProblem(row, SET_COLUMN, 'is required');
  });
}

function requireSetId(conversion, name) {
  const id = findSetId(conversion, name);
  if (id) return id;
  throw createCellError(name, 'is not an option set. Name it in the Set column of an Options sheet');
}

/** Gives each product the sets in its Option sets cell. */
export function assignOptionSets(conversion, listings) {
  const isKnownName = (name) => listSetIds(conversion, name).length > 0;
  for (const { row, product, optionSetNames } of listings) {
    if (optionSetNames === undefined) continue;
    product.optionSetIds = catchCellError(row, OPTION_SETS_COLUMN, () =>
      splitNames(optionSetNames ?? '', isKnownName).map((name) => requireSetId(conversion, name)),
    );
  }
}
