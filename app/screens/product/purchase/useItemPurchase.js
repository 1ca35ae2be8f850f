import { buildLine } from '@hobandhatch/domain/catalogue/basketPricing.js';
import { getSelectionsKey } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { getItemStockStatus, getSaleFields } from '@hobandhatch/domain/catalogue/options/stockStatus.js';
import { getSaleState } from '@hobandhatch/domain/catalogue/saleState.js';
import { checkSite } from '@hobandhatch/domain/catalogue/siteCheck/listSiteMismatches.js';
import { usePurchaseActions } from './usePurchaseActions.js';
import { useUnsavedInput } from './useUnsavedInput.js';

/** A line records its saved configuration only while it still has that configuration's selections. */
function getConfigurationId(preset, selections) {
  if (!preset?.configurationId) return null;
  return getSelectionsKey(preset.selections) === getSelectionsKey(selections) ? preset.configurationId : null;
}

/**
 * Describes `qty` of the editor's item: its `line`, stock and `siteChecks`, with the results of `useUnsavedInput`
 * and `usePurchaseActions`, whose parameters it takes too.
 */
export function useItemPurchase(
  { product, selections, item, site },
  { qty, setQty, preset, initialSelections, isDraftSaved, onProblems, leaveAfterAdding },
) {
  const unsavedInput = useUnsavedInput({
    productId: product.id,
    input: { selections, qty },
    initialInput: { selections: initialSelections, qty: preset?.qty ?? 1 },
    preset,
    isDraftSaved,
  });
  const line = buildLine(product, item, { qty, configurationId: getConfigurationId(preset, selections) });
  const saleFields = getSaleFields(product, item);
  const purchase = {
    ...unsavedInput,
    product,
    item,
    line,
    setQty,
    saleFields,
    saleState: getSaleState(saleFields),
    stockStatus: getItemStockStatus(product, item.selections, qty),
    site,
    siteChecks: product.isDiscontinued ? [] : checkSite(line.specification, site),
  };
  const actions = usePurchaseActions(purchase, {
    editedLineKey: preset?.lineKey,
    onProblems,
    leaveAfterAdding,
  });
  return { ...purchase, ...actions };
}
