/** Screens that open a product with a preset: `{ selections, qty?, lineKey?, configurationId? }`. */
import { MAX_LINE_QUANTITY } from '@hobandhatch/domain/platform/limits.js';
import { isSelectionList } from '@hobandhatch/domain/catalogue/options/savedSelections.js';
import { useMemo } from 'react';
import { useProductQuery } from '../../api/catalogue.js';
import { useConfigurationQuery } from '../../api/configurations.js';
import { Configurator } from './configurator/Configurator.js';
import { ItemQueryScreen, omitPlaceholder } from './item/ItemQueryScreen.js';
import { ProductPage } from './ProductPage.js';

function PresetProduct({ productId, preset }) {
  return (
    <ItemQueryScreen query={omitPlaceholder(useProductQuery(productId))}>
      {(product) => {
        const Editor = product.configurable ? Configurator : ProductPage;
        return <Editor product={product} preset={preset} />;
      }}
    </ItemQueryScreen>
  );
}

/** Reads the params that `useEditOptions` wrote. A link can hold anything, so invalid ones give no preset. */
function parsePreset({ selections: json, qty, lineKey }) {
  try {
    const selections = JSON.parse(json);
    const preset = {
      selections,
      lineKey,
      qty: Math.min(Math.max(parseInt(qty, 10) || 1, 1), MAX_LINE_QUANTITY),
    };
    return isSelectionList(selections) ? preset : undefined;
  } catch {
    return undefined;
  }
}

export function EditOptionsScreen({ route: { params } }) {
  const preset = useMemo(() => parsePreset(params), [params]);
  return <PresetProduct key={JSON.stringify(params)} productId={params.productId} preset={preset} />;
}

export function SharedConfigurationScreen({ route }) {
  return (
    <ItemQueryScreen query={useConfigurationQuery(route.params.shareCode)}>
      {({ id, productId, selections }) => (
        <PresetProduct key={id} productId={productId} preset={{ selections, configurationId: id }} />
      )}
    </ItemQueryScreen>
  );
}
