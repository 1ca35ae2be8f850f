import { isDeepStrictEqual } from 'node:util';
import { normalizeName } from '../../validation/normalizeName.js';
import { isNoValueCell } from '../cells/textCells.js';
import { FAMILY_FIELDS } from '../columns/buildProductRecord.js';
import { findProductColumn } from '../columns/productColumns.js';
import { addCellProblem, hasCell } from '../tables/rows.js';

/** A variant has its family's value for these unless it has its own. */
const DEFAULT_FIELDS = ['title', 'description', 'categoryId', 'images'];

const isEmpty = (value) => value == null || value.length === 0;

/** Returns the non-empty values that `members` will have, from their rows or else as stored. */
function listMemberValues(members, field) {
  return members
    .map(({ product, stored }) => product[field] ?? stored?.[field])
    .filter((value) => !isEmpty(value));
}

/** Returns the words that all `titles` have: "Hob" for "Hob, natural gas" and "Hob, LPG". Unlike titles give the first. */
function findCommonTitle([firstTitle, ...otherTitles]) {
  const wordSets = otherTitles.map((title) => new Set(title.split(' ').map(normalizeName)));
  const words = firstTitle.split(' ');
  const commonWords = words.filter((word) => wordSets.every((wordSet) => wordSet.has(normalizeName(word))));
  const shortestWordCount = Math.min(words.length, ...wordSets.map(({ size }) => size));
  if (commonWords.length === words.length || commonWords.length < shortestWordCount / 2) return firstTitle;
  return commonWords.join(' ').replace(/^[\s,:–—-]+|[\s,:–—-]+$/g, '') || firstTitle;
}

function fillNewFamily({ product, members }) {
  for (const field of [...DEFAULT_FIELDS, ...FAMILY_FIELDS, 'options']) {
    const values = listMemberValues(members, field);
    if (product[field] !== undefined || values.length === 0) continue;
    product[field] = field === 'title' ? findCommonTitle(values) : structuredClone(values[0]);
  }
}

/** A sheet with all the variants of a family, and no row for it, gives the family's values in its first row. */
function updateRowlessFamily({ product, stored, members }) {
  const memberSkus = members.map((member) => member.product.sku);
  if (stored.variantSkus.length === 0 || !stored.variantSkus.every((sku) => memberSkus.includes(sku))) return;
  for (const field of DEFAULT_FIELDS) {
    const value = members[0].product[field];
    const isShared = members.every((member) => isDeepStrictEqual(member.product[field] ?? value, value));
    const isInherited = members[0].formerFamilySku === product.sku && isEmpty(members[0].stored[field]);
    if (!isEmpty(value) && isShared && isInherited) product[field] = value;
  }
}

function removeInheritedValues({ product, stored, members }) {
  for (const field of DEFAULT_FIELDS) {
    for (const member of members.filter((candidate) => isEmpty(candidate.stored?.[field]))) {
      if (isDeepStrictEqual(member.product[field], product[field] ?? stored?.[field]))
        delete member.product[field];
    }
  }
}

/** Moves `field` from the members that give it to their family. All the rows that give it must agree. */
function moveToFamily({ product, stored, ownRow, members }, field) {
  const column = findProductColumn(field);
  const normalize = (value) => (typeof value === 'string' ? normalizeName(value) : value);
  const ownValue = product[field] === undefined ? stored?.[field] : product[field];
  const [first, ...others] = [
    ...(ownRow && hasCell(ownRow, column) ? [{ row: ownRow, value: ownValue }] : []),
    ...members.map((member) => ({ row: member.row, value: member.product[field] })),
  ].filter(({ value }) => value !== undefined);
  for (const member of members) delete member.product[field];
  if (first) product[field] = first.value;
  for (const { row } of others.filter(
    ({ value }) => !isDeepStrictEqual(normalize(value), normalize(first.value)),
  ))
    addCellProblem(
      row,
      column,
      `differs from row ${first.row.rowNumber}. It must be the same throughout a family`,
    );
}

/** Divides the values in the rows of a family's members between the family and its variants. */
export function shareFamilyFields(family) {
  const { product, stored, ownRow, members } = family;
  for (const member of members) if (isNoValueCell(member.product.title)) member.product.title = null;
  if (!stored) fillNewFamily(family);
  else if (!ownRow && members.length > 0) updateRowlessFamily(family);

  // One category in a variant's row ends the family's others only if that row gives the family its category.
  for (const [index, member] of members.entries()) {
    const isFamilyCategory = index === 0 && !ownRow && product.categoryId;
    if (!isFamilyCategory && isEmpty(member.product.additionalCategoryIds))
      delete member.product.additionalCategoryIds;
  }
  for (const field of FAMILY_FIELDS) moveToFamily(family, field);
  removeInheritedValues(family);
}
