import { getDefaultSelections } from '@hobandhatch/domain/options/selections.js';
import { useCallback, useMemo, useRef, useState } from 'react';
import { BasketButton } from '../../components/BasketButton.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Stack } from '../../components/Stack.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';
import { CompareButton } from '../compare/CompareButton.js';
import { ProductGallery } from '../productInformation/ProductGallery.js';
import { ProductInformation } from '../productInformation/ProductInformation.js';
import { ConfigureCard, useConfigureAction } from './ConfigureCard.js';
import { OptionField } from './options/OptionField.js';
import { WithdrawnNotices } from './options/WithdrawnNotices.js';
import { SwitchSheet } from './options/SwitchSheet.js';
import { useOptionEditor } from './options/useOptionEditor.js';
import { ProductSummary } from './ProductSummary.js';
import { ActionRow, QuoteButton, ShareButton, WishlistButton } from './purchase/ItemActions.js';
import { PriceCard } from './purchase/PriceCard.js';
import { PurchaseBar } from './purchase/PurchaseBar.js';
import { usePurchase } from './purchase/usePurchase.js';
import { SpecificationCard } from './SpecificationCard.js';

function PendingDetails() {
  if (useIsOnline()) return <Spinner size="large" />;
  return (
    <Notice icon="cloud-offline-outline" message="Options and details will load when you're back online." />
  );
}

function OptionsCard({ editor }) {
  if (editor.product.options.length === 0) return null;
  return (
    <Card title="Choose your options">
      <Stack gap="xl">
        {editor.product.options.map((option) => (
          <OptionField key={option.id} editor={editor} option={option} />
        ))}
      </Stack>
    </Card>
  );
}

function ProductLayout({ gallery, buyingPanel, information }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  // One tree serves both layouts, so a rotation keeps typed text and the gallery's position.
  return (
    <Stack gap={isTablet ? 'xl' : 'md'} style={isTablet && styles.columns}>
      <Stack isFlexible={isTablet}>
        {gallery}
        {isTablet && information}
      </Stack>
      <Stack isFlexible={isTablet}>
        {buyingPanel}
        {!isTablet && information}
      </Stack>
    </Stack>
  );
}

/** With `isPlaceholder`, `product` is a list's summary: enough for the picture, title and price, but not to buy. */
export function ProductPage({ product, preset, isPlaceholder }) {
  const scrollRef = useRef(null);
  const defaultSelections = useMemo(() => getDefaultSelections(product), [product]);
  const [editedSelections, setSelections] = useState(preset?.selections);
  const updateSelections = useCallback(
    (update) => setSelections((current) => update(current ?? defaultSelections)),
    [defaultSelections],
  );
  const editor = useOptionEditor({
    product,
    selections: editedSelections ?? defaultSelections,
    updateSelections,
    scrollRef,
  });
  const purchase = usePurchase(editor, { preset, onProblems: editor.actions.reportProblems });
  const configureAction = useConfigureAction(product);
  const { imageUrl } = editor.item;
  // These stay out of the render that follows each change of option.
  const gallery = useMemo(() => {
    const images = [...new Set([imageUrl, ...product.images])].filter(Boolean);
    return <ProductGallery images={images} title={product.title} />;
  }, [imageUrl, product]);
  const information = useMemo(() => <ProductInformation product={product} />, [product]);

  const needsConfigurator = product.configurable && !product.isDiscontinued;
  const hasBuyingOptions = !isPlaceholder && !product.isDiscontinued && !needsConfigurator;
  const mainAction = isPlaceholder ? { ...purchase.mainAction, isDisabled: true } : purchase.mainAction;

  const buyingPanel = (
    <>
      <ProductSummary product={product} sku={editor.item.sku} />
      <WithdrawnNotices editor={editor} />
      <PriceCard editor={editor} purchase={purchase} isStartingPrice={needsConfigurator} />
      {isPlaceholder ? (
        <PendingDetails />
      ) : (
        <>
          {needsConfigurator && <ConfigureCard product={product} onPress={configureAction.onPress} />}
          {hasBuyingOptions && <OptionsCard editor={editor} />}
          <ActionRow>
            <CompareButton product={product} />
            {hasBuyingOptions && purchase.quoteAction && <QuoteButton purchase={purchase} />}
          </ActionRow>
          <SpecificationCard editor={editor} />
        </>
      )}
    </>
  );
  return (
    <Screen
      isWide
      title={product.type === 'spare' ? 'Spare' : 'Product'}
      scrollRef={scrollRef}
      actions={
        <>
          <WishlistButton purchase={purchase} isIconOnly isDisabled={isPlaceholder} />
          <ShareButton purchase={purchase} isIconOnly />
          <BasketButton />
        </>
      }
      footer={<PurchaseBar purchase={purchase} action={needsConfigurator ? configureAction : mainAction} />}
    >
      <ProductLayout gallery={gallery} buyingPanel={buyingPanel} information={information} />
      <SwitchSheet editor={editor} />
    </Screen>
  );
}

const useStyles = createStyles(() => ({ columns: { flexDirection: 'row', alignItems: 'flex-start' } }));
