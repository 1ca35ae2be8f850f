import { quoteValue } from '../../../platform/dataFiles/problems.js';
import { isEmptyCell, normalizeKeyword } from './cells.js';
import { COLUMNS, createDepotColumn } from './columns.js';

/** The header row may follow a title, notes and empty rows. */
export const HEADER_SEARCH_ROWS = 50;

/** A retailer's own columns, which the shop has no use for and which are no misspelling of one that it reads. */
const INTERNAL_HEADING_PATTERN =
  /^(notes?|comments?|remarks?|supplier(name|code)?|cost(price)?|margin|bin(location)?|lastupdated)$/;
const GROSS_PRICE_PATTERN = /^(price)?inc(l|luding)?vat(price)?$|^grossprice$/;
const UNQUALIFIED_PRICE_PATTERN = /^(unit|sell|selling|list)?price(gbp)?$/;

function indexByHeading(columns) {
  return new Map(
    columns.flatMap((column) => column.headings.map((heading) => [normalizeKeyword(heading), column])),
  );
}

const FIXED_COLUMNS = indexByHeading(COLUMNS);

function listRowFields(row) {
  return row.map((cell) => FIXED_COLUMNS.get(normalizeKeyword(String(cell)))?.field).filter(Boolean);
}

/**
 * Returns `{ index, score }` for the row that is most like a header. The score is 0 when no row is.
 * A SKU heading outweighs all others, but a header without one is still found, so that it can be reported.
 */
export function findHeader(rows) {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const cells = row.filter((cell) => !isEmptyCell(cell));
    const fields = cells.length > 1 ? listRowFields(cells) : [];
    return fields.includes('sku') ? Infinity : fields.length;
  });
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

function describeUnknownHeading(keyword, depots) {
  if (GROSS_PRICE_PATTERN.test(keyword))
    return 'prices are imported without VAT. Add a "Price ex VAT" column';
  if (UNQUALIFIED_PRICE_PATTERN.test(keyword)) {
    return 'the heading does not say whether prices include VAT. If they exclude it, rename the column "Price ex VAT"';
  }
  if (keyword.includes('stock')) {
    const headings = ['Stock', ...depots.map((depot) => createDepotColumn(depot).headings[0])];
    return `unknown depot or stock column. The stock columns are ${headings.map(quoteValue).join(', ')}`;
  }
  const similarHeadings = COLUMNS.map(({ headings }) => headings[0]).filter((heading) =>
    normalizeKeyword(heading).startsWith(keyword.slice(0, 2) || '#'),
  );
  const suggestion = similarHeadings.map(quoteValue).join(' or ') || 'as in the template';
  return `unknown column. Rename it ${suggestion}, or start the heading with # to skip the column`;
}

/**
 * Matches the cells of a header row to column definitions.
 * Returns one `{ heading, definition?, isSkipped?, problem? }` per cell; a cell without a heading has none of them.
 */
export function matchHeadings(headerRow, depots) {
  const definitions = new Map([...indexByHeading(depots.map(createDepotColumn)), ...FIXED_COLUMNS]);
  const hasNetPrice = listRowFields(headerRow).includes('priceExVatPence');
  const headingsByDefinition = new Map();
  return headerRow.map((cell) => {
    if (isEmptyCell(cell)) return {};
    const heading = String(cell).replace(/\s+/g, ' ').trim();
    const keyword = normalizeKeyword(heading.replace(/^VAT ?\(?%\)?$/i, 'VAT rate'));
    const isRedundant = hasNetPrice && GROSS_PRICE_PATTERN.test(keyword);
    if (heading.startsWith('#') || isRedundant || INTERNAL_HEADING_PATTERN.test(keyword))
      return { heading, isSkipped: true };

    const definition = definitions.get(keyword);
    if (!definition) return { heading, problem: describeUnknownHeading(keyword, depots) };
    if (headingsByDefinition.has(definition)) {
      return {
        heading,
        problem: `duplicate of column ${quoteValue(headingsByDefinition.get(definition))}. Keep one of them`,
      };
    }
    headingsByDefinition.set(definition, heading);
    return { heading, definition };
  });
}
