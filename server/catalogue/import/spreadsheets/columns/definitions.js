import { normalizeLineBreaks } from '../cells/textCells.js';

/**
 * `path` is a field, or `[field, key]` for one entry of an object, and `type` is a cell type.
 * The first heading is the documented one.
 */
export function defineColumn(path, type, ...headings) {
  const [field, key] = [path].flat();
  return { ...type, field, key, headings };
}

/** Returns the cell that the export writes for `record` in a column, or undefined for an empty one. */
export function formatCell({ field, key, formatValue, nullText }, record) {
  const value = key ? record[field]?.[key] : record[field];
  if (value === null) return nullText;
  if (value === undefined || value.length === 0) return undefined;
  const cell = formatValue ? formatValue(value) : value;
  return typeof cell === 'string' ? normalizeLineBreaks(cell) : cell;
}

/**
 * Returns whether `cell` is what the export writes for the `stored` record. Such a cell is never parsed, so a value
 * that a cell cannot express exactly, such as a brand named "N/A", survives a round trip.
 */
export function isExportedCell(cell, definition, stored) {
  const exportedCell = stored && formatCell(definition, stored);
  if (exportedCell === undefined) return false;
  return cell === exportedCell || (typeof cell === 'string' && normalizeLineBreaks(cell) === exportedCell);
}
