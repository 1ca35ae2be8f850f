/** Filters are held under the names of the GET /products parameters. An unset filter is undefined. */
import { findCategory } from '@hobandhatch/domain/catalogue/categories.js';
import { ELECTRICAL_SUPPLY_LABELS } from '@hobandhatch/domain/catalogue/options/model/supplies.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';

export const NO_FILTERS = {};

const REPEATABLE_FILTERS = ['brand', 'powerType', 'electricalSupply'];

const formatPriceLimit = (pence) => formatPence(pence).replace('.00', '');

/** Maps each filter to a function of one value and the `{ categories, depots }` that it may name. */
const FILTER_FORMATTERS = {
  subcategoryId: (id, { categories }) => findCategory(categories, id)?.name ?? 'Category',
  maxWidthMm: (millimetres) => `Up to ${millimetres} mm wide`,
  maxDepthMm: (millimetres) => `Up to ${millimetres} mm deep`,
  maxHeightMm: (millimetres) => `Up to ${millimetres} mm high`,
  electricalSupply: (supply) => ELECTRICAL_SUPPLY_LABELS[supply],
  powerType: (powerType) => POWER_TYPE_LABELS[powerType],
  inStock: () => 'In stock',
  depotId: (depotId, { depots }) => `At ${depots.find(({ id }) => id === depotId)?.name ?? 'a depot'}`,
  onSale: () => 'On sale',
  minPricePence: (pence) => `From ${formatPriceLimit(pence)}`,
  maxPricePence: (pence) => `Up to ${formatPriceLimit(pence)}`,
  brand: (brand) => brand,
};

const listValues = (filters, name) => [filters[name] ?? []].flat();

export function formatFilter({ name, value }, references) {
  return FILTER_FORMATTERS[name](value, references);
}

/** Returns `{ name, value }` for each value of each filter that is set. */
export function listActiveFilters(filters) {
  return Object.keys(FILTER_FORMATTERS).flatMap((name) =>
    listValues(filters, name).map((value) => ({ name, value })),
  );
}

export function isFilterActive(filters, { name, value }) {
  return listValues(filters, name).includes(value);
}

/** Returns `filters` without the `value` of the filter `name` if it is active, else with it. */
export function toggleFilter(filters, { name, value }) {
  const isActive = isFilterActive(filters, { name, value });
  if (!REPEATABLE_FILTERS.includes(name)) return { ...filters, [name]: isActive ? undefined : value };
  const otherValues = listValues(filters, name).filter((other) => other !== value);
  const values = isActive ? otherValues : [...otherValues, value];
  return { ...filters, [name]: values.length > 0 ? values : undefined };
}
