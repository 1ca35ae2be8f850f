import { quoteValue } from '../../../../platform/dataFiles/problems.js';
import { isEmptyCell, normalizeKeyword, normalizeLabel } from '../cells/textCells.js';
import { CHOICE_PREFIX, createDepotColumn, SPECIFICATION_PREFIX } from '../columns/productColumns.js';
import { PRODUCT_SHEET, SHEET_KINDS } from '../columns/sheetKinds.js';

/** The header row may follow a title, notes and empty rows. */
export const HEADER_SEARCH_ROWS = 50;
const COMPLETE_HEADER_SCORE = 1000;

/** A retailer's own columns, which the shop has no use for and which are no misspelling of one that it reads. */
const INTERNAL_HEADING_PATTERN =
  /^(notes?|comments?|remarks?|supplier(name|code)?|cost(price)?|margin|bin(location)?|lastupdated)$/;
const GROSS_PRICE_PATTERN = /^(price)?inc(l|luding)?vat(price)?$|^grossprice$/;
const UNQUALIFIED_PRICE_PATTERN = /^(unit|sell|selling|list|sale)?price(gbp)?$/;
const PREFIXED_HEADING_PATTERN =
  /^(?:(?<choicePrefix>choice|option)|spec|specification)\s*[:\-–]\s*(?<name>.+)$/i;

function indexByHeading(columns) {
  return new Map(
    columns.flatMap((column) => column.headings.map((heading) => [normalizeKeyword(heading), column])),
  );
}

const DEFINITIONS_BY_KIND = new Map(SHEET_KINDS.map((kind) => [kind, indexByHeading(kind.columns)]));

/** Returns `{ kind, score }` for the kind of sheet with the most headings in `row`. A complete header wins a tie. */
function classifyRow(row) {
  const keywords = row.filter((cell) => !isEmptyCell(cell)).map((cell) => normalizeKeyword(String(cell)));
  const matches = SHEET_KINDS.map((kind) => {
    const definitions = keywords.flatMap((keyword) => DEFINITIONS_BY_KIND.get(kind).get(keyword) ?? []);
    const isComplete = kind.requiredColumns.every((column) => definitions.includes(column));
    return { kind, headingCount: definitions.length, isComplete };
  })
    // One word, such as "Date" in a title row, does not make a header of another kind.
    .filter(({ kind, headingCount }) => kind === PRODUCT_SHEET || headingCount > 1)
    .sort((left, right) => right.headingCount - left.headingCount || right.isComplete - left.isComplete);
  const [{ kind, headingCount, isComplete }] = matches;
  return { kind, score: keywords.length > 1 ? headingCount + (isComplete ? COMPLETE_HEADER_SCORE : 0) : 0 };
}

/**
 * Returns `{ index, kind, score }` for the row that is most like a header. The score is 0 when no row is.
 * A header that lacks a required column is still found, so that it can be reported.
 */
export function findHeader(rows) {
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row, index) => ({ ...classifyRow(row), index }))
    .reduce((best, header) => (header.score > best.score ? header : best), { index: 0, score: 0 });
}

function describeUnknownProductHeading(keyword, depots) {
  if (GROSS_PRICE_PATTERN.test(keyword))
    return 'prices are imported without VAT. Add a "Price ex VAT" column';
  if (UNQUALIFIED_PRICE_PATTERN.test(keyword)) {
    const heading = keyword.startsWith('sale') ? 'Sale price ex VAT' : 'Price ex VAT';
    return `the heading does not say whether prices include VAT. If they exclude it, rename the column "${heading}"`;
  }
  if (keyword.includes('stock')) {
    const headings = ['Stock', ...depots.map((depot) => createDepotColumn(depot).headings[0])];
    return `unknown depot or stock column. The stock columns are ${headings.map(quoteValue).join(', ')}`;
  }
  if (/^(choice|spec)/.test(keyword))
    return 'the heading needs a colon and a name, as in "Choice: Gas type" or "Spec: Capacity"';
}

function describeUnknownHeading(keyword, { kind, depots }) {
  const productProblem = kind === PRODUCT_SHEET && describeUnknownProductHeading(keyword, depots);
  if (productProblem) return productProblem;
  const similarHeadings = kind.columns
    .map(({ headings }) => headings[0])
    .filter((heading) => normalizeKeyword(heading).startsWith(keyword.slice(0, 2) || '#'));
  const suggestion = similarHeadings.map(quoteValue).join(' or ') || 'as in the template';
  return `unknown column. Rename it ${suggestion}, or start the heading with # to skip the column`;
}

function matchHeading(heading, { definitions, hasNetPrice, ...sheet }) {
  const { choicePrefix, name } = PREFIXED_HEADING_PATTERN.exec(heading)?.groups ?? {};
  const keyword = normalizeKeyword(heading.replace(/^VAT ?\(?%\)?$/i, 'VAT rate'));
  const isRedundant = hasNetPrice && GROSS_PRICE_PATTERN.test(keyword);
  if (heading.startsWith('#') || isRedundant || INTERNAL_HEADING_PATTERN.test(keyword))
    return { isSkipped: true };
  if (definitions.has(keyword)) return { definition: definitions.get(keyword) };
  if (name && sheet.kind === PRODUCT_SHEET)
    return { prefix: choicePrefix ? CHOICE_PREFIX : SPECIFICATION_PREFIX, name };
  return { problem: describeUnknownHeading(keyword, sheet) };
}

/**
 * Matches the cells of a header row to the columns of a sheet of `kind`. Returns one `{ index, heading? }` per cell.
 * One with a heading adds its `definition`, or the `prefix` and `name` of "Spec: Capacity", or `isSkipped`, or `problem`.
 */
export function matchHeadings(headerRow, { kind, depots }) {
  const depotColumns = kind === PRODUCT_SHEET ? depots.map(createDepotColumn) : [];
  const definitions = new Map([...indexByHeading(depotColumns), ...DEFINITIONS_BY_KIND.get(kind)]);
  const hasNetPrice = headerRow.some(
    (cell) => definitions.get(normalizeKeyword(String(cell)))?.field === 'priceExVatPence',
  );
  const headingsByKey = new Map();
  return headerRow.map((cell, index) => {
    if (isEmptyCell(cell)) return { index };
    const heading = String(cell).replace(/\s+/g, ' ').trim().normalize();
    const match = matchHeading(heading, { kind, depots, definitions, hasNetPrice });
    const key = match.prefix ? `${match.prefix}:${normalizeLabel(match.name)}` : match.definition;
    if (headingsByKey.has(key))
      return {
        index,
        heading,
        problem: `duplicate of column ${quoteValue(headingsByKey.get(key))}. Keep one of them`,
      };
    if (key) headingsByKey.set(key, heading);
    return { index, heading, ...match };
  });
}
