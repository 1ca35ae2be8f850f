import { findNegativePrice } from './priceRange.js';
import { checkConfigurations } from './validation/checkConfigurations.js';
import { checkStructure } from './validation/checkStructure.js';

/** Returns a message for each reason to refuse the options of a product without variants, sets or links. */
export function validateOptionRules(product) {
  const messages = [...checkStructure(product)];
  if (messages.length > 0 || product.options.length === 0) return messages;
  return [
    ...checkConfigurations(product),
    ...(findNegativePrice(product) ? ['a negative unit price is possible'] : []),
  ];
}
