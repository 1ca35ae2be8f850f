import { getDefaultSelections } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { BasketButton } from '../../components/BasketButton.js';
import { Screen } from '../../components/Screen.js';
import { ProductGallery } from './information/ProductGallery.js';
import { ProductInformation } from './information/ProductInformation.js';
import { memoizeByValue } from '../../components/memoizeByValue.js';
import { SwitchSheet } from './options/SwitchSheet.js';
import { useOptionEditor } from './options/useOptionEditor.js';
import { WithdrawnNotices } from './options/WithdrawnNotices.js';
import { PresetNotice } from './item/PresetNotice.js';
import { PendingDetails, ProductDetails } from './ProductDetails.js';
import { ProductLayout } from './ProductLayout.js';
import { ProductSummary } from './item/ProductSummary.js';
import { ShareButton, WishlistButton } from './purchase/ItemActions.js';
import { PriceCard } from './purchase/PriceCard.js';
import { PurchaseBar } from './purchase/PurchaseBar.js';
import { useItemPurchase } from './purchase/useItemPurchase.js';

const MemoizedGallery = memoizeByValue(ProductGallery);
const MemoizedInformation = memo(ProductInformation);
const MemoizedBasketButton = memo(BasketButton);

/** The defaults arrive after the placeholder, so they apply for as long as the customer has changed nothing. */
function usePageSelections(product, preset) {
  const defaultSelections = useMemo(() => getDefaultSelections(product), [product]);
  const [selections = defaultSelections, setSelections] = useState(preset?.selections);
  const updateSelections = useCallback(
    (update) => setSelections((current) => update(current ?? defaultSelections)),
    [defaultSelections],
  );
  return { selections, updateSelections };
}

/** With `isPlaceholder`, `product` is a list's summary: enough for the image, title and price, but not to buy. */
export function ProductPage({ product, preset, isPlaceholder }) {
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const editor = useOptionEditor({ product, scrollRef, ...usePageSelections(product, preset) });
  const purchase = useItemPurchase(editor, { preset, onProblems: editor.actions.reportProblems });
  // The first frame holds only the image, title and price.
  const hasDetails = useDeferredValue(!isPlaceholder, false);

  const needsConfigurator = product.configurable && !product.isDiscontinued;
  const openConfigurator = () => navigation.navigate('Configurator', { productId: product.id });
  const mainAction = needsConfigurator
    ? { label: 'Configure', onPress: openConfigurator }
    : { ...purchase.mainAction, isDisabled: isPlaceholder };
  const images = [...new Set([editor.item.imageUrl, ...product.images])].filter(Boolean);
  const isBasketEdit = Boolean(preset?.lineKey);
  const typeName = product.type === 'spare' ? 'Spare' : 'Product';

  const buyingPanel = (
    <>
      <ProductSummary product={product} sku={editor.item.sku} />
      <PresetNotice preset={preset} />
      <WithdrawnNotices editor={editor} />
      <PriceCard purchase={purchase} isStartingPrice={needsConfigurator} />
      {isPlaceholder && <PendingDetails />}
      {hasDetails && (
        <ProductDetails
          editor={editor}
          purchase={purchase}
          onConfigure={needsConfigurator && openConfigurator}
        />
      )}
    </>
  );
  const headerActions = (
    <>
      <WishlistButton purchase={purchase} isIconOnly isDisabled={isPlaceholder} />
      <ShareButton purchase={purchase} isIconOnly />
      {!isBasketEdit && <MemoizedBasketButton />}
    </>
  );
  return (
    <Screen
      isWide={!isBasketEdit}
      title={isBasketEdit ? 'Edit item' : typeName}
      scrollRef={scrollRef}
      actions={headerActions}
      footer={<PurchaseBar purchase={purchase} action={mainAction} isWide={!isBasketEdit} />}
    >
      {isBasketEdit ? (
        buyingPanel
      ) : (
        <ProductLayout
          gallery={<MemoizedGallery images={images} title={product.title} />}
          buyingPanel={buyingPanel}
          information={hasDetails && <MemoizedInformation product={product} />}
        />
      )}
      <SwitchSheet editor={editor} />
    </Screen>
  );
}
