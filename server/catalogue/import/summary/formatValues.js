import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { formatCell } from '../spreadsheets/columns/definitions.js';
import { findProductColumn } from '../spreadsheets/columns/productColumns.js';
import { formatCategoryPath } from '../spreadsheets/columns/references.js';

export const NO_VALUE = 'none';
const INHERITED_VALUE = 'as its family';

export const formatList = (names) => names?.join(', ') || NO_VALUE;

/** Formats the value of `item` in a column as its cell has it, but with a pound sign on an amount. */
export function formatColumnValue(definition, item) {
  if (definition.field.endsWith('Pence')) return formatPence(item[definition.field] ?? 0);
  return String(formatCell(definition, item) ?? NO_VALUE);
}

function formatSale({ priceExVatPence, startsOn, endsOn }) {
  const dates = [startsOn && `from ${formatDate(startsOn)}`, endsOn && `to ${formatDate(endsOn)}`];
  return [formatPence(priceExVatPence), ...dates.filter(Boolean)].join(' ');
}

const FORMATTERS = {
  priceExVatPence: formatPence,
  sale: formatSale,
  dimensionsMm: ({ w, d, h }) => `${w} × ${d} × ${h} mm`,
  barcodes: formatList,
  compatibleWith: formatList,
  categoryId: (id, { categoriesById }) => formatCategoryPath(id, categoriesById),
  additionalCategoryIds: (ids, plan) => formatList(ids.map((id) => FORMATTERS.categoryId(id, plan))),
  optionSetIds: (ids, { setNamesById }) => formatList(ids.map((id) => setNamesById.get(id))),
};

/** Formats the `value` of a product's `field` for staff. */
export function formatProductValue(field, value, plan) {
  if (value === undefined) return INHERITED_VALUE;
  if (value === null || value.length === 0)
    return { priceExVatPence: 'POA', title: INHERITED_VALUE, categoryId: INHERITED_VALUE }[field] ?? NO_VALUE;
  return FORMATTERS[field]?.(value, plan) ?? formatColumnValue(findProductColumn(field), { [field]: value });
}
