const NO_VARIANTS = [];

/** Caches `compute(product)` for as long as the product keeps the same `options` and `variants` arrays. */
export function memoizeByProduct(compute) {
  const entriesByOptions = new WeakMap();
  return (product) => {
    const variants = product.variants?.length > 0 ? product.variants : NO_VARIANTS;
    let entry = entriesByOptions.get(product.options);
    if (entry?.variants !== variants) {
      entry = { variants, value: compute(product) };
      entriesByOptions.set(product.options, entry);
    }
    return entry.value;
  };
}
