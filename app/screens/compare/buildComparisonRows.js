import { summarizeSelections } from '@hobandhatch/domain/catalogue/options/selectionLines.js';
import { formatSizeRanges } from '@hobandhatch/domain/catalogue/options/sizeRanges.js';
import { formatDimensions } from '@hobandhatch/domain/catalogue/options/specification.js';
import { formatWarranty } from '@hobandhatch/domain/catalogue/options/specificationRows.js';
import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { calculateYearlyCostPence, formatYearlyCost } from '@hobandhatch/domain/catalogue/runningCost.js';
import { listSupplyLabels } from '@hobandhatch/domain/catalogue/summaryFacts.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { getLowestPriceProps } from '../../components/Price.js';
import { formatReviewCount } from '../../components/Rating.js';
import { describeStock } from '../../components/StockPill.js';

const UNKNOWN_CELL = { value: 'Not given', isUnknown: true };

function describePrice(product) {
  const { line, vatRate, isDiscontinued } = product;
  if (isDiscontinued) return { value: 'Discontinued' };
  const priceProps = line
    ? { exVatPence: line.unitExVatPence, regularExVatPence: line.regularUnitExVatPence, vatRate }
    : getLowestPriceProps(product);
  if (priceProps.exVatPence === null) return { value: 'Price on request' };
  return {
    priceProps,
    value: `${priceProps.isStartingPrice ? 'From ' : ''}${formatPence(priceProps.exVatPence)} ex VAT`,
    detail: line?.selections.length > 0 && `Options: ${summarizeSelections(line)}`,
  };
}

function describeDimensions({ sizeRanges }) {
  // One measurement to a line keeps them level across the columns.
  return { value: formatDimensions(formatSizeRanges(sizeRanges))?.replaceAll(' × ', ' mm\n') };
}

function describePower({ powerKw, gasKw }) {
  return {
    value: [powerKw && `${powerKw} kW electric`, gasKw && `${gasKw} kW gas`].filter(Boolean).join('\n'),
  };
}

function describeYearlyCost(product, kwhPricePence) {
  const costPence = calculateYearlyCostPence(product, kwhPricePence);
  return (
    costPence !== null && {
      value: formatYearlyCost(costPence),
      detail: `At ${product.dutyHoursPerDay} h a day`,
    }
  );
}

function describeRating({ ratingAvg, ratingCount }) {
  if (ratingCount === 0) return { value: 'No reviews yet', isUnknown: true };
  return { value: `${ratingAvg.toFixed(1)} out of 5`, detail: formatReviewCount(ratingCount) };
}

/** Returns `[label, describeProduct]` for each specification of any of `products`. Names match in any case. */
function listSpecificationDescribers(products) {
  const findByName = (specifications, name) =>
    specifications.find((other) => other.name.toLowerCase() === name.toLowerCase());
  return products
    .flatMap((product) => product.specifications)
    .filter((specification, _, all) => findByName(all, specification.name) === specification)
    .map(({ name }) => [name, (product) => findByName(product.specifications, name)]);
}

/**
 * Returns `{ label, cells: [{ value, detail?, priceProps?, isUnknown? }], isDifferent }` for each fact that is known of
 * any of `products`, results of `buildComparedProduct`. The yearly cost needs `kwhPricePence`.
 */
export function buildComparisonRows(products, kwhPricePence) {
  return [
    ['Price', describePrice],
    ['Availability', (product) => ({ value: describeStock(product).label })],
    ['Dimensions', describeDimensions],
    [
      'Supply',
      (product) => ({ value: listSupplyLabels(product).join('\n') || POWER_TYPE_LABELS[product.powerType] }),
    ],
    ['Power', describePower],
    ['Yearly electricity cost', (product) => describeYearlyCost(product, kwhPricePence)],
    ...listSpecificationDescribers(products),
    ['Warranty', (product) => ({ value: formatWarranty(product.warrantyMonths) })],
    ['Rating', describeRating],
  ].flatMap(([label, describeProduct]) => {
    const cells = products.map(describeProduct).map((cell) => (cell?.value ? cell : UNKNOWN_CELL));
    if (cells.every((cell) => cell.isUnknown)) return [];
    return { label, cells, isDifferent: cells.some((cell) => cell.value !== cells[0].value) };
  });
}
