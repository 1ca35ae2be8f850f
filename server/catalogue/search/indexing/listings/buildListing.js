/**
 * Puts equipment before spares and discontinued products last. Within those it orders by the mean rating after
 * adding five ratings of 3.5, so that one good review does not outrank many.
 */
function calculateDefaultRank({ type, isDiscontinued, ratingAvg, ratingCount }) {
  const weightedRating = (ratingAvg * ratingCount + 17.5) / (ratingCount + 5);
  return isDiscontinued * 20_000 + (type === 'spare') * 10_000 + 5000 - Math.round(1000 * weightedRating);
}

const serializeMembers = (object) => JSON.stringify(object).slice(1, -1);

function toBuildColumns({ stockItemId, powerType, electricalSupplies, size }) {
  return {
    stock_item_id: stockItemId,
    power_types: powerType ? [powerType] : [],
    electrical_supplies: electricalSupplies,
    smallest_sizes: [size],
  };
}

/**
 * Returns the input of `upsertListings` for a product. `summary` is what a list shows of it on any date, and
 * `pricePeriods` has the rest.
 */
export function buildListing({
  summary,
  pricePeriods,
  priceChangeDates,
  categorySetId,
  stockItemIds,
  smallestSizes,
  powerTypes,
  builds,
}) {
  const summaryMembers = serializeMembers(summary);
  return {
    product_id: summary.id,
    category_set_id: categorySetId,
    rating_rank: -(Math.round(summary.ratingAvg * 1e6) * 1e6 + summary.ratingCount),
    default_rank: calculateDefaultRank(summary),
    type: summary.type,
    sku: summary.sku,
    brand: summary.brand,
    power_types: powerTypes,
    price_change_dates: priceChangeDates,
    min_prices_pence: pricePeriods.map(({ minPriceExVatPence }) => minPriceExVatPence),
    sale_flags: pricePeriods.map(({ isOnSale }) => isOnSale),
    electrical_supplies: summary.electricalSupplies,
    smallest_sizes: smallestSizes,
    builds: builds?.map(toBuildColumns),
    is_discontinued: summary.isDiscontinued,
    stock_item_ids: stockItemIds,
    json_members: pricePeriods.map((prices) => `${summaryMembers},${serializeMembers(prices)}`),
  };
}
