/**
 * A product may gain variants, and a choice a linked product, after a line was ordered. These functions find the
 * stock items that such a line now stands for. `products` are assembled, and include the line's.
 */
import { listLinkedItems } from '../catalogue/options/buildItem.js';
import { listChoices } from '../catalogue/options/model/selections.js';
import { hasVariants, isVariantOption } from '../catalogue/options/model/variantMatching.js';
import { inheritFields, selectVariant } from '../catalogue/options/model/variants.js';
import { getLineItemId } from '../catalogue/stockAllocation.js';

const isSameText = (left, right) => left?.toLowerCase() === right.toLowerCase();

/** Returns the `{ option, choice }` entries that `selections` name, by their ids or else by their wording. */
function listOrderedChoices(product, selections) {
  const entries = listChoices(product);
  return selections.flatMap(
    ({ optionId, choiceId, optionName, label }) =>
      entries.find(({ option, choice }) => option.id === optionId && choice.id === choiceId) ??
      entries.find(
        ({ option, choice }) => isSameText(optionName, option.name) && isSameText(label, choice.label),
      ) ??
      [],
  );
}

function findOrderedVariant({ variants }, chosen) {
  const isChosen = (choiceId) => chosen.some(({ choice }) => choice.id === choiceId);
  return variants.find(({ choiceIds }) => choiceIds.every(isChosen));
}

function assignVariant(line, { product, chosen }, variant) {
  if (!variant || variant.id === getLineItemId(line)) return line;
  const suffixes = chosen.map(({ option, choice }) =>
    isVariantOption(product, option) ? '' : choice.skuSuffix,
  );
  return {
    ...line,
    variantId: variant.id,
    sku: variant.sku + suffixes.join(''),
    isMadeToOrder: Boolean(line.isMadeToOrder || inheritFields(product, variant).isMadeToOrder),
  };
}

/** A line keeps its components as ordered once any of them has been unlinked, since a new link may be its replacement. */
function addComponents(line, chosen) {
  const { components = [] } = line;
  const linkedItems = listLinkedItems(chosen);
  const isLinked = ({ productId }) => linkedItems.some(({ product }) => product.id === productId);
  const newComponents = linkedItems
    .filter(({ product }) => !components.some(({ productId }) => productId === product.id))
    .map(({ product: { id, sku, title, isMadeToOrder }, qty }) => ({
      productId: id,
      sku,
      title,
      qty: qty * line.qty,
      ...(isMadeToOrder && { isMadeToOrder }),
    }));
  if (newComponents.length === 0 || !components.every(isLinked)) return line;
  return { ...line, components: [...components, ...newComponents] };
}

/**
 * Returns `line` with the variant and components that its selections now name, or `line` itself when it has them.
 * The optional `variantId` overrides the selections. The price, title and selections never change.
 */
export function resolveLineGoods(line, products, variantId = line.variantId) {
  const itemId = getLineItemId(line);
  const product = products.find((listed) => [listed, ...listed.variants].some(({ id }) => id === itemId));
  const chosen = listOrderedChoices(product, selectVariant(product, itemId, line.selections));
  const variant = product.variants.find(({ id }) => id === variantId) ?? findOrderedVariant(product, chosen);
  return addComponents(assignVariant(line, { product, chosen }, variant), chosen);
}

/** Returns `{ id, label }` for each variant that staff choose from while `line` takes its stock from a family. */
export function listVariantCandidates(line, products) {
  const family = products.find((product) => product.id === getLineItemId(line) && hasVariants(product));
  if (!family || line.isMadeToOrder) return [];
  return family.variants.map(({ id, sku }) => {
    const labels = selectVariant(family, id).map(({ label }) => label);
    return { id, label: `${labels.join(', ')} (${sku})` };
  });
}
