/** Screens that open a product with a preset: `{ selections, qty?, lineKey?, configurationId? }`. */
import { selectVariant } from '@hobandhatch/domain/catalogue/options/model/variants.js';
import { MAX_LINE_QUANTITY } from '@hobandhatch/domain/platform/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useProductQuery } from '../../api/catalogue.js';
import { useConfigurationQuery } from '../../api/configurations.js';
import { Screen } from '../../components/Screen.js';
import { Configurator } from './configurator/Configurator.js';
import { ItemQueryScreen, omitPlaceholder, UnavailableItem } from './item/ItemQueryScreen.js';
import { parseSelections } from './item/parseSelections.js';
import { ProductPage } from './ProductPage.js';

function UnavailableScreen(props) {
  return (
    <Screen title="Product">
      <UnavailableItem {...props} />
    </Screen>
  );
}

/** A line that was stored before its product joined a family has a variant's `productId`. */
function PresetEditor({ product, productId, preset: storedPreset }) {
  const navigation = useNavigation();
  const preset = useMemo(
    () =>
      storedPreset && {
        ...storedPreset,
        selections: selectVariant(product, productId, storedPreset.selections),
      },
    [product, productId, storedPreset],
  );
  if (preset?.configurationId && product.isDiscontinued) {
    return (
      <UnavailableScreen
        message={`We no longer sell ${product.title}.`}
        action={{
          label: 'See its manuals and spares',
          onPress: () => navigation.replace('Product', { productId }),
        }}
      />
    );
  }
  if (product.configurable) return <Configurator product={product} preset={preset} />;
  return <ProductPage product={product} preset={preset} requestedSelections={preset?.selections} />;
}

function PresetProduct({ productId, preset }) {
  return (
    <ItemQueryScreen query={omitPlaceholder(useProductQuery(productId))}>
      {(product) => <PresetEditor product={product} productId={productId} preset={preset} />}
    </ItemQueryScreen>
  );
}

/** Reads the params that `useEditOptions` wrote. Invalid selections give no preset. */
function parsePreset({ selections: json, qty, lineKey }) {
  const selections = parseSelections(json);
  return (
    selections && {
      selections,
      lineKey,
      qty: Math.min(Math.max(parseInt(qty, 10) || 1, 1), MAX_LINE_QUANTITY),
    }
  );
}

export function EditOptionsScreen({ route: { params } }) {
  const preset = useMemo(() => parsePreset(params), [params]);
  return <PresetProduct key={JSON.stringify(params)} productId={params.productId} preset={preset} />;
}

function SharedConfiguration({ shareCode }) {
  return (
    <ItemQueryScreen query={useConfigurationQuery(shareCode)}>
      {({ id, productId, selections }) => (
        <PresetProduct key={id} productId={productId} preset={{ selections, configurationId: id }} />
      )}
    </ItemQueryScreen>
  );
}

/** A link that was cut short has no `shareCode`. */
export function SharedConfigurationScreen({ route }) {
  const shareCode = route.params?.shareCode;
  return shareCode ? <SharedConfiguration shareCode={shareCode} /> : <UnavailableScreen />;
}
