/** A family is `{ product, stored?, ownRow?, members, leavers }`. Its members and leavers are listings. */
import { isDeepStrictEqual } from 'node:util';
import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import { isNoValueCell, normalizeLabel } from '../cells/textCells.js';
import { CHOICE_PREFIX, FAMILY_COLUMN } from '../columns/productColumns.js';
import { addCellProblem, hasCell, listPrefixedCells } from '../tables/rows.js';
import { ensureProduct, loadStoredProducts } from './createConversion.js';
import { groupItems } from './groupItems.js';

/** Returns the SKU of the family that a row puts its product in. A row of a price or stock file has none. */
function readFamilySku({ row, product, familySku, formerFamilySku }) {
  const choiceCell = listPrefixedCells(row, CHOICE_PREFIX).find(({ cell }) => !isNoValueCell(cell));
  const isVariant = familySku && familySku !== product.sku;
  if (isVariant) return choiceCell || hasCell(row, FAMILY_COLUMN) ? familySku : undefined;
  if (!choiceCell || formerFamilySku) return undefined;
  const message = familySku
    ? `a variant cannot have the SKU of its family. Give the family another, such as ${quoteValue(`${familySku}-FAMILY`)}`
    : `is required in a row with ${quoteValue(choiceCell.heading)}`;
  addCellProblem(row, FAMILY_COLUMN, message);
}

/** A slip in one Family SKU cell would split a family in two. */
function checkFamilySpellings({ storedProductsBySku }, membersBySku) {
  for (const [firstSku, ...otherSkus] of groupItems(membersBySku.keys(), normalizeLabel).values()) {
    const firstSpelling = `${quoteValue(firstSku)} in row ${membersBySku.get(firstSku)[0].row.rowNumber}`;
    for (const sku of otherSkus.filter((otherSku) => !storedProductsBySku.has(otherSku)))
      addCellProblem(
        membersBySku.get(sku)[0].row,
        FAMILY_COLUMN,
        `${quoteValue(sku)} is written ${firstSpelling}`,
      );
  }
}

/** Returns the families that `listings` name or leave, and adds a product for each that has no row. */
export async function listFamilies(conversion, listings) {
  const membersBySku = groupItems(listings, readFamilySku);
  const leaversBySku = groupItems(
    listings,
    ({ familySku, formerFamilySku }) => familySku !== formerFamilySku && formerFamilySku,
  );
  const skus = new Set([...membersBySku.keys(), ...leaversBySku.keys()]);
  const ownListings = groupItems(listings, ({ product }) => skus.has(product.sku) && product.sku);
  const memberSkus = [...membersBySku.values()].flat().map(({ product }) => product.sku);
  await loadStoredProducts(conversion, [...skus, ...memberSkus]);
  checkFamilySpellings(conversion, membersBySku);
  return [...skus].map((sku) => {
    const [members = [], leavers = []] = [membersBySku.get(sku), leaversBySku.get(sku)];
    return {
      product: ensureProduct(conversion, sku, (members[0] ?? leavers[0]).row),
      stored: conversion.storedProductsBySku.get(sku),
      ownRow: ownListings.get(sku)?.[0].row,
      members: members.map((listing) => ({
        ...listing,
        stored: conversion.storedProductsBySku.get(listing.product.sku),
      })),
      leavers,
    };
  });
}

/** An exported Options sheet still has the rows of a product that the manager has since put in a family. */
function removeOwnOptions({ row, product, stored, familySku }) {
  if (product.options && !isDeepStrictEqual(product.options, stored?.options)) {
    const advice = `Write ${quoteValue(familySku)} instead of ${quoteValue(product.sku)} in the Set column`;
    addCellProblem(row, FAMILY_COLUMN, `a variant has the options of its family. ${advice}`);
  }
  delete product.options;
}

/** Moves each member into the `variants` of its family. A stored variant without a row stays in its family. */
export function nestVariants({ input }, families) {
  for (const { product, stored, members, leavers } of families) {
    const listedSkus = new Set([...members, ...leavers].map((listing) => listing.product.sku));
    const keptSkus = stored?.variantSkus.filter((sku) => !listedSkus.has(sku)) ?? [];
    product.variants = [
      ...members.map((member) => member.product),
      ...keptSkus.sort().map((sku) => ({ sku })),
    ];
  }
  const members = families.flatMap((family) => family.members);
  for (const { row, product } of members.filter((member) => member.product.variants)) {
    addCellProblem(row, FAMILY_COLUMN, `${quoteValue(product.sku)} cannot both have variants and be one`);
    delete product.variants;
  }
  members.forEach(removeOwnOptions);
  const variants = new Set(members.map(({ product }) => product));
  input.products = input.products.filter((product) => !variants.has(product));
}
