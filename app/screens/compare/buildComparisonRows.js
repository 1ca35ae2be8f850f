import { addVat, formatPence } from '@hobandhatch/domain/money.js';
import { formatDimensions } from '@hobandhatch/domain/options/specification.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/powerTypes.js';
import { calculateYearlyCostPence, formatYearlyCost } from '@hobandhatch/domain/runningCost.js';
import { formatReviewCount } from '../../components/Rating.js';

const NOT_GIVEN = 'Not given';

function describePrice({ priceExVatPence, vatRate }) {
  if (priceExVatPence === null) return { value: 'Price on request' };
  return {
    value: `${formatPence(priceExVatPence)} ex\u00A0VAT`,
    detail: `${formatPence(addVat(priceExVatPence, vatRate))} inc\u00A0VAT`,
  };
}

function describeDimensions({ dimensionsMm }) {
  // A narrow column may wrap only between two measurements.
  return { value: dimensionsMm ? formatDimensions(dimensionsMm).replace(/ (?!×)/g, '\u00A0') : NOT_GIVEN };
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
  };
  return Object.entries(describers).map(([label, describeProduct]) => {
    const cells = products.map((product) => describeProduct(product, kwhPricePence));
    return { label, cells, isDifferent: cells.some((cell) => cell.value !== cells[0].value) };
  });
}
