import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { formatExamples, quoteValue } from '../../../../platform/dataFiles/problems.js';
import { isLocaleDependentDate } from '../cells/dateCells.js';
import { getCell, hasCell, readCell } from '../tables/rows.js';

/** The fields whose empty cells are pointed out, with what an empty cell gives a new product. */
const REPORTED_DEFAULTS = { priceExVatPence: 'POA', vatRate: '20%', stock: '0', depotStock: '0' };

/** Returns a Map from each row of `families` to the reported fields that it is expected to leave empty. */
function mapInheritedFields(families) {
  return new Map(
    families.flatMap(({ product, stored, ownRow, members }) => {
      const hasPrice = Boolean(product.priceExVatPence ?? stored?.priceExVatPence);
      return [
        [ownRow, Object.keys(REPORTED_DEFAULTS)],
        ...members.map(({ row, isNew }) => [
          row,
          hasPrice || !isNew ? ['vatRate', 'priceExVatPence'] : ['vatRate'],
        ]),
      ];
    }),
  );
}

function describeEmptyCells(rows, definition, inheritedFieldsByRow) {
  const { field } = definition;
  const rowNumbers = rows
    .filter((row) => !hasCell(row, definition) && !inheritedFieldsByRow.get(row)?.includes(field))
    .map(({ rowNumber }) => rowNumber);
  if (rowNumbers.length === 0) return undefined;
  const rowList = `${rowNumbers.length > 1 ? 'rows' : 'row'} ${formatExamples(rowNumbers)}`;
  return `has no value in ${rowList}. An existing product keeps its value, and a new one gets ${REPORTED_DEFAULTS[field]}`;
}

function describeDateOrder(rows, definition) {
  const row = rows.find((candidate) => isLocaleDependentDate(getCell(candidate, definition)));
  const date = row && readCell(row, definition);
  return date && `is read with the day first: ${quoteValue(getCell(row, definition))} is ${formatDate(date)}`;
}

function describeColumn({ definition, isSkipped }, rows, inheritedFieldsByRow) {
  if (isSkipped) return 'is not imported';
  if (definition?.isDate) return describeDateOrder(rows, definition);
  return REPORTED_DEFAULTS[definition?.field] && describeEmptyCells(rows, definition, inheritedFieldsByRow);
}

/** A mistyped SKU in the Set column makes a set that nothing uses. */
function listUnusedSetNotes({ input, storedSetsById }) {
  const usedIds = new Set(input.products.flatMap(({ optionSetIds }) => optionSetIds ?? []));
  const names = input.optionSets
    .filter(({ id, name }) => name && !storedSetsById.has(id) && !usedIds.has(id))
    .map(({ name }) => quoteValue(name));
  if (names.length === 0) return [];
  return [
    `No product has these new sets in its "Option sets" column, or as its SKU: ${formatExamples(names)}.`,
  ];
}

/** Returns remarks for staff on what `tables` leave out or leave open. */
export function listSheetNotes(conversion, tables, families) {
  const inheritedFieldsByRow = mapInheritedFields(families);
  const tableNotes = tables.flatMap(({ table: { name, kind, columns }, rows }) => {
    if (!kind) return `Sheet ${quoteValue(name)} is not imported.`;
    return columns.flatMap((column) => {
      const remark = describeColumn(column, rows, inheritedFieldsByRow);
      return remark
        ? `Column ${quoteValue(column.heading)}${name ? ` of sheet ${quoteValue(name)}` : ''} ${remark}.`
        : [];
    });
  });
  return [...tableNotes, ...listUnusedSetNotes(conversion)];
}
