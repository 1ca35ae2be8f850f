import { addVat, formatPence } from '@hobandhatch/domain/platform/money.js';
import { resolveSelections } from '@hobandhatch/domain/catalogue/options/resolveSelections.js';
import { getDefaultSelections } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import {
  calculateSpecification,
  formatDimensions,
} from '@hobandhatch/domain/catalogue/options/specification.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { calculateYearlyCostPence, formatYearlyCost } from '@hobandhatch/domain/catalogue/runningCost.js';
import { formatReviewCount } from '../../components/Rating.js';
import { describeStock } from '../../components/StockPill.js';

const NOT_GIVEN = 'Not given';

/** Returns `product` with the price and figures of its default options, as its own page first shows them. */
function applyDefaultOptions(product) {
  const { selections, unitExVatPence } = resolveSelections(product, getDefaultSelections(product));
  return { ...product, ...calculateSpecification(product, selections), priceExVatPence: unitExVatPence };
}

function describePrice({ priceExVatPence, vatRate, isDiscontinued, configurable }) {
  if (isDiscontinued) return { value: 'Discontinued' };
  if (priceExVatPence === null) return { value: 'Price on request' };
  return {
    value: `${configurable ? 'From ' : ''}${formatPence(priceExVatPence)} ex\u00A0VAT`,
    detail: `${formatPence(addVat(priceExVatPence, vatRate))} inc\u00A0VAT`,
  };
}

function describeDimensions({ dimensionsMm }) {
  // One measurement to a line keeps them level across the columns.
  return { value: formatDimensions(dimensionsMm)?.replaceAll(' × ', ' mm\n') ?? NOT_GIVEN };
}

function describePower({ powerKw, gasKw, powerType }) {
  const loads = [powerKw && `${powerKw} kW electric`, gasKw && `${gasKw} kW gas`].filter(Boolean);
  return { value: loads.join('\n') || POWER_TYPE_LABELS[powerType] || NOT_GIVEN };
}

function describeYearlyCost(product, kwhPricePence) {
  const costPence = calculateYearlyCostPence(product, kwhPricePence);
  if (costPence === null) return { value: 'No figures' };
  return { value: formatYearlyCost(costPence), detail: `At ${product.dutyHoursPerDay} h a day` };
}

function describeRating({ ratingAvg, ratingCount }) {
  if (ratingCount === 0) return { value: 'No reviews yet' };
  return { value: `${ratingAvg.toFixed(1)} out of 5`, detail: formatReviewCount(ratingCount) };
}

/** Returns `{ label, cells: [{ value, detail? }], isDifferent }` for each row. The cost needs `kwhPricePence`. */
export function buildComparisonRows(products, kwhPricePence) {
  const describers = {
    Price: describePrice,
    Dimensions: describeDimensions,
    Power: describePower,
    ...(kwhPricePence && { 'Yearly electricity cost': describeYearlyCost }),
    Rating: describeRating,
    Availability: (item) => ({ value: describeStock(item).label }),
  };
  const items = products.map(applyDefaultOptions);
  return Object.entries(describers).map(([label, describeProduct]) => {
    const cells = items.map((item) => describeProduct(item, kwhPricePence));
    return { label, cells, isDifferent: cells.some((cell) => cell.value !== cells[0].value) };
  });
}
