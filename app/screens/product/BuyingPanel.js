import { memo } from 'react';
import { Card } from '../../components/Card.js';
import { memoizeByValue } from '../../components/memoizeByValue.js';
import { Notice } from '../../components/Notice.js';
import { Spinner } from '../../components/Spinner.js';
import { Stack } from '../../components/Stack.js';
import { StockPill } from '../../components/StockPill.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { CompareButton } from '../compare/CompareButton.js';
import { BuildCard, ConfigureCard } from './ConfigureCard.js';
import { CurrentItem, DeferredItem } from './item/ItemContext.js';
import { PresetNotice } from './item/PresetNotice.js';
import { ProductSummary } from './item/ProductSummary.js';
import { ItemKitchenCheck } from './kitchen/ItemKitchenCheck.js';
import { OptionFields } from './options/OptionFields.js';
import { SwitchSheet } from './options/SwitchSheet.js';
import { WithdrawnNotices } from './options/WithdrawnNotices.js';
import { ActionRow, QuoteButton } from './purchase/ItemActions.js';
import { PriceCard } from './purchase/PriceCard.js';

const MemoizedCompareButton = memoizeByValue(CompareButton);

function PendingDetails() {
  if (useIsOnline()) return <Spinner size="large" />;
  return (
    <Notice icon="cloud-offline-outline" message="Options and details will load when you’re back online." />
  );
}

const OptionsCard = memo(() => (
  <Card title="Choose your options">
    <Stack gap="xl">
      <OptionFields />
    </Stack>
  </Card>
));

function ItemOptions({ editor }) {
  const { options, isDiscontinued } = editor.product;
  return (
    <>
      <WithdrawnNotices editor={editor} />
      {options.length > 0 && !isDiscontinued && <OptionsCard />}
      <SwitchSheet editor={editor} />
    </>
  );
}

function renderChoices({ editor, purchase, build }) {
  if (!build) return <ItemOptions editor={editor} />;
  if (!build.source) return <ConfigureCard product={editor.product} onPress={build.openConfigurator} />;
  return (
    <>
      <WithdrawnNotices editor={editor} />
      <BuildCard line={purchase.line} isDraft={build.source === 'draft'} onPress={build.openConfigurator} />
    </>
  );
}

const renderCompareButton = ({ purchase: { product, item } }) => (
  <MemoizedCompareButton product={product} variant={item.variant} />
);
const renderQuoteButton = ({ purchase }) => <QuoteButton action={purchase.quoteAction} />;

const SecondaryActions = memo(({ hasQuoteButton }) => (
  <ActionRow>
    <CurrentItem>{renderCompareButton}</CurrentItem>
    {hasQuoteButton && <CurrentItem>{renderQuoteButton}</CurrentItem>}
  </ActionRow>
));

function renderActions({ purchase, build }) {
  return <SecondaryActions hasQuoteButton={Boolean(purchase.quoteAction) && !build} />;
}

/** Everything that leads to a purchase of the provided item. Without `hasDetails`, only its names, price and stock. */
export function BuyingPanel({ product, preset, isPlaceholder, hasDetails, kitchenCheckRef }) {
  return (
    <>
      <DeferredItem>
        {({ editor }) => (
          <ProductSummary product={editor.product} item={editor.item} hasSparesLink={hasDetails} />
        )}
      </DeferredItem>
      {preset && (
        <CurrentItem>{({ purchase }) => <PresetNotice preset={preset} purchase={purchase} />}</CurrentItem>
      )}
      <PriceCard hasQuantity={hasDetails && !product.configurable}>
        {!hasDetails && <StockPill product={product} isPlain />}
      </PriceCard>
      {isPlaceholder && <PendingDetails />}
      {hasDetails && (
        <>
          <CurrentItem>{renderChoices}</CurrentItem>
          <DeferredItem>
            {({ editor, purchase }) => (
              <ItemKitchenCheck ref={kitchenCheckRef} editor={editor} purchase={purchase} />
            )}
          </DeferredItem>
          <CurrentItem>{renderActions}</CurrentItem>
        </>
      )}
    </>
  );
}
