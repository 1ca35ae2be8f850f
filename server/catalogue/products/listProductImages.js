/** A family without images shows those of its first variant with any. */
export function listProductImages({ images, variants }) {
  return images.length > 0 ? images : (variants.find((variant) => variant.images)?.images ?? []);
}
