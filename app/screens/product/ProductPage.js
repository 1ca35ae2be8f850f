import { useNavigation, useRoute } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { AfterFirstFrame } from '../../components/AfterFirstFrame.js';
import { BasketButton } from '../../components/BasketButton.js';
import { getLowestPriceProps } from '../../components/Price.js';
import { Screen } from '../../components/Screen.js';
import { buildProductParams, useEditOptions } from '../../hooks/useEditOptions.js';
import { sizes, spacing } from '../../theme/metrics.js';
import { BuyingPanel } from './BuyingPanel.js';
import { ItemGallery } from './information/ItemGallery.js';
import { ItemInformation } from './information/ItemInformation.js';
import { CurrentItem, DeferredItem, ItemProvider } from './item/ItemContext.js';
import { useCheckedSite } from './kitchen/useCheckedSite.js';
import { useOptionEditor } from './options/useOptionEditor.js';
import { ProductLayout } from './ProductLayout.js';
import { ShareButton, WishlistButton } from './purchase/ItemActions.js';
import { getItemPriceProps } from './purchase/PriceCard.js';
import { PurchaseBar } from './purchase/PurchaseBar.js';
import { PurchaseNotices } from './purchase/PurchaseNotices.js';
import { useItemPurchase } from './purchase/useItemPurchase.js';
import { usePageInput } from './usePageInput.js';

const PENDING_ACTION = { label: 'Add to basket', isDisabled: true };

function getBarActions({ purchase, build }, isPlaceholder) {
  if (build) return { action: { label: 'Configure', onPress: build.openConfigurator } };
  if (isPlaceholder) return { action: PENDING_ACTION };
  return { action: purchase.mainAction, secondaryAction: purchase.buyNowAction };
}

/** Their width is reserved from the first frame, so that the title does not move. */
function HeaderActions({ isDisabled, hasBasketButton }) {
  const width = (hasBasketButton ? 3 : 2) * (sizes.touchTarget + spacing.sm) - spacing.sm;
  return (
    <AfterFirstFrame fallback={<View style={{ width }} />}>
      <WishlistButton isDisabled={isDisabled} />
      <ShareButton isDisabled={isDisabled} />
      {hasBasketButton && <BasketButton />}
    </AfterFirstFrame>
  );
}

const PageScreen = memo(({ product, preset, isPlaceholder, scrollRef }) => {
  const kitchenCheckRef = useRef(null);
  // The first frame holds only the image, title and price.
  const hasDetails = useDeferredValue(!isPlaceholder, false) && !isPlaceholder;
  const isBasketEdit = Boolean(preset?.lineKey);
  const typeName = product.type === 'spare' ? 'Spare' : 'Product';

  const renderFooter = (page) => (
    <>
      {hasDetails && <PurchaseNotices purchase={page.purchase} kitchenCheckRef={kitchenCheckRef} />}
      <PurchaseBar
        purchase={page.purchase}
        price={page.price}
        {...getBarActions(page, isPlaceholder)}
        isWide={!isBasketEdit}
      />
    </>
  );
  const buyingPanel = <BuyingPanel {...{ product, preset, isPlaceholder, hasDetails, kitchenCheckRef }} />;
  return (
    <Screen
      isWide={!isBasketEdit}
      title={isBasketEdit ? 'Edit item' : typeName}
      scrollRef={scrollRef}
      actions={<HeaderActions isDisabled={isPlaceholder} hasBasketButton={!isBasketEdit} />}
      footer={
        <AfterFirstFrame>
          <CurrentItem>{renderFooter}</CurrentItem>
        </AfterFirstFrame>
      }
    >
      {isBasketEdit ? (
        buyingPanel
      ) : (
        <ProductLayout
          gallery={
            <DeferredItem>
              {({ editor }) => <ItemGallery product={editor.product} item={editor.item} />}
            </DeferredItem>
          }
          buyingPanel={buyingPanel}
          information={
            hasDetails && (
              <DeferredItem>{({ purchase }) => <ItemInformation purchase={purchase} />}</DeferredItem>
            )
          }
        />
      )}
    </Screen>
  );
});

/** For a product that is bought through the configurator, returns the `source` of its choices and how to open it. */
function useBuild(product, { draft, selections }, isRequested) {
  const navigation = useNavigation();
  const editOptions = useEditOptions();
  const target = { productId: product.id, wishlistItemId: useRoute().params.wishlistItemId };
  if (!product.configurable || product.isDiscontinued) return undefined;
  if (isRequested)
    return { source: 'request', openConfigurator: () => editOptions({ ...target, selections }) };
  return {
    source: draft && 'draft',
    openConfigurator: () => navigation.navigate('Configurator', buildProductParams(target)),
  };
}

/** With `isPlaceholder`, `product` is a list's summary: enough for the image, title and price, but not to buy. */
export function ProductPage({ product, preset, requestedSelections, isPlaceholder }) {
  const scrollRef = useRef(null);
  const input = usePageInput(product, { requestedSelections, initialQty: preset?.qty });
  const build = useBuild(product, input, Boolean(requestedSelections));
  const site = useCheckedSite(input.draft?.wallLengthMm);
  const editor = useOptionEditor({ ...input, product, site, scrollRef });
  const purchase = useItemPurchase(editor, {
    ...input,
    preset,
    isDraftSaved: Boolean(input.draft),
    onProblems: build ? build.openConfigurator : editor.actions.reportProblems,
  });
  const price = useMemo(
    () => (isPlaceholder ? getLowestPriceProps(product) : getItemPriceProps(product, editor.item)),
    [isPlaceholder, product, editor.item],
  );
  return (
    <ItemProvider value={{ editor, purchase, price, build }}>
      <PageScreen product={product} preset={preset} isPlaceholder={isPlaceholder} scrollRef={scrollRef} />
    </ItemProvider>
  );
}
