import { createFileError } from '../../../platform/dataFiles/problems.js';
import { listDepots } from '../../../shop/depots/queries.js';
import { describeRowLimit, MAX_ROWS } from '../validation/limits.js';
import { findProductColumn } from './columns/productColumns.js';
import {
  CATEGORY_SHEET,
  LIST_SHEETS,
  OPTION_SHEET,
  PRODUCT_SHEET,
  RULE_SHEET,
} from './columns/sheetKinds.js';
import { assignVariantChoices } from './conversion/assignVariantChoices.js';
import { convertCategories } from './conversion/convertCategories.js';
import { convertLists } from './conversion/convertLists.js';
import { convertOptions } from './conversion/convertOptions.js';
import { convertProducts } from './conversion/convertProducts.js';
import { convertRules } from './conversion/convertRules.js';
import { createConversion } from './conversion/createConversion.js';
import { createSheetProblems } from './conversion/createSheetProblems.js';
import { listFamilies, nestVariants } from './conversion/families.js';
import { listSheetNotes } from './conversion/listSheetNotes.js';
import { assignOptionSets } from './conversion/owners.js';
import { shareFamilyFields } from './conversion/shareFamilyFields.js';
import { readTables } from './tables/readTables.js';

const listTables = (tables, kind) => tables.filter(({ table }) => table.kind === kind);
const listRows = (tables, kind) => listTables(tables, kind).flatMap(({ rows }) => rows);

/** Each step resolves names that the steps before it define. Returns the families. */
async function convertTables(conversion, tables) {
  const listings = await convertProducts(conversion, listRows(tables, PRODUCT_SHEET));
  convertCategories(conversion, listRows(tables, CATEGORY_SHEET), listings);
  const families = await listFamilies(conversion, listings);
  const optionOwners = await convertOptions(conversion, listRows(tables, OPTION_SHEET));
  assignOptionSets(conversion, listings);
  for (const family of families) {
    shareFamilyFields(family);
    assignVariantChoices(conversion, family);
  }
  if (listTables(tables, RULE_SHEET).length > 0)
    await convertRules(conversion, listRows(tables, RULE_SHEET), optionOwners);
  for (const kind of LIST_SHEETS) await convertLists(conversion, kind, listRows(tables, kind));
  nestVariants(conversion, families);
  return families;
}

/**
 * Converts `sheets` to a catalogue in the JSON format, against the stored one on the UK date `today`.
 * Returns the result of a source's `readInput`, whose problems name sheets, rows and columns.
 */
export async function convertSheets(sheets, database, today) {
  const conversion = await createConversion(database, today);
  const problems = createSheetProblems(conversion);
  const tables = readTables(sheets, { depots: await listDepots(database), problems });
  if (listRows(tables, PRODUCT_SHEET).length > MAX_ROWS) throw createFileError(describeRowLimit(MAX_ROWS));
  if (tables.every(({ rows }) => rows.length === 0))
    throw createFileError('it has no product rows below the header');

  const families = await convertTables(conversion, tables);
  const titleColumn = findProductColumn('title');
  return {
    input: conversion.input,
    problems,
    notes: listSheetNotes(conversion, tables, families),
    hasTitles: listTables(tables, PRODUCT_SHEET).some(({ table }) =>
      table.columnsByDefinition.has(titleColumn),
    ),
  };
}
