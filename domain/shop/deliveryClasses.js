/** In ascending order: an order takes the last class that one of its items has. */
export const DELIVERY_CLASSES = ['parcel', 'pallet', 'quote'];

/** From this ex-VAT price, most items weigh too much for a parcel. */
const MIN_UNWEIGHED_PALLET_PENCE = 50_000;

function getHighestClass(deliveryClasses) {
  return DELIVERY_CLASSES[Math.max(0, ...deliveryClasses.map((name) => DELIVERY_CLASSES.indexOf(name)))];
}

function classifyItem({ deliveryClass, weightKg, priceExVatPence }, maxParcelWeightKg) {
  if (deliveryClass) return deliveryClass;
  const isPallet = weightKg ? weightKg > maxParcelWeightKg : priceExVatPence >= MIN_UNWEIGHED_PALLET_PENCE;
  return isPallet ? 'pallet' : 'parcel';
}

/**
 * Returns the fields of a line that `classifyOrder` reads besides its weight and price.
 * `stockItems` is a list of `{ product, qty }`: the product or its variant, then the linked products.
 */
export function getLineDeliveryFields([{ product }, ...components]) {
  const ownClass = product.deliveryClass ?? null;
  if (components.length === 0) return { deliveryClass: ownClass };
  // The weight limit is a setting, so `classifyLine` compares the weights.
  const componentClass = getHighestClass(components.map((item) => classifyItem(item.product, Infinity)));
  const weights = components.map((item) => (item.product.deliveryClass ? 0 : (item.product.weightKg ?? 0)));
  return {
    deliveryClass: componentClass === 'parcel' ? ownClass : getHighestClass([ownClass, componentClass]),
    maxComponentWeightKg: Math.max(...weights),
  };
}

function classifyLine(line, maxParcelWeightKg) {
  // A discount does not make an item lighter.
  const priceExVatPence = line.regularUnitExVatPence ?? line.listUnitExVatPence ?? line.unitExVatPence;
  const { deliveryClass, weightKg, maxComponentWeightKg } = line;
  const lineClass = classifyItem({ deliveryClass, weightKg, priceExVatPence }, maxParcelWeightKg);
  return lineClass === 'parcel' && maxComponentWeightKg > maxParcelWeightKg ? 'pallet' : lineClass;
}

/** Returns the one of DELIVERY_CLASSES by which `lines` are delivered together. */
export function classifyOrder({ maxParcelWeightKg, maxParcelOrderWeightKg }, lines) {
  // Whole grams sum without binary rounding errors.
  const weightGrams = lines.reduce(
    (sum, line) => sum + Math.round((line.weightKg ?? 0) * 1000) * line.qty,
    0,
  );
  return getHighestClass([
    weightGrams / 1000 > maxParcelOrderWeightKg ? 'pallet' : 'parcel',
    ...lines.map((line) => classifyLine(line, maxParcelWeightKg)),
  ]);
}
