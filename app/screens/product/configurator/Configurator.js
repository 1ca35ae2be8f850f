import { isCustomisation } from '@hobandhatch/domain/catalogue/options/model/customisations.js';
import { memo, useRef } from 'react';
import { useLayout } from '../../../hooks/useLayout.js';
import { CurrentItem, DeferredItem, ItemProvider } from '../item/ItemContext.js';
import { ItemKitchenCheck } from '../kitchen/ItemKitchenCheck.js';
import { WallLength } from '../kitchen/WallLength.js';
import { ShareButton, WishlistButton } from '../purchase/ItemActions.js';
import { ItemIconButton } from '../purchase/itemButtons.js';
import { PurchaseBar } from '../purchase/PurchaseBar.js';
import { PurchaseNotices } from '../purchase/PurchaseNotices.js';
import { PhoneLayout, TabletLayout } from './ConfiguratorLayout.js';
import { StepContent } from './StepContent.js';
import { StepRail } from './StepRail.js';
import { useConfigurator } from './useConfigurator.js';

function renderRestartButton({ confirmRestart }) {
  return <ItemIconButton icon="refresh-outline" label="Start again" onPress={confirmRestart} />;
}

const ConfiguratorScreenLayout = memo(({ preset, ...layoutProps }) => {
  const kitchenCheckRef = useRef(null);
  const Layout = useLayout().isTablet ? TabletLayout : PhoneLayout;
  const renderKitchenCheck = ({ editor, purchase, setWallLength }) => (
    <ItemKitchenCheck ref={kitchenCheckRef} editor={editor} purchase={purchase}>
      <WallLength lengthMm={purchase.site.wallLengthMm} onChange={setWallLength} />
    </ItemKitchenCheck>
  );
  const renderFooter = ({ purchase, mainAction, previousAction }) => (
    <>
      <PurchaseNotices purchase={purchase} kitchenCheckRef={kitchenCheckRef} />
      <PurchaseBar purchase={purchase} action={mainAction} secondaryAction={previousAction} isWide />
    </>
  );
  return (
    <Layout
      {...layoutProps}
      title={preset?.lineKey ? 'Edit' : 'Build'}
      actions={
        <>
          <WishlistButton />
          <ShareButton />
          <CurrentItem>{renderRestartButton}</CurrentItem>
        </>
      }
      rail={
        <CurrentItem>{({ steps, openStep }) => <StepRail steps={steps} onOpenStep={openStep} />}</CurrentItem>
      }
      kitchenCheck={<DeferredItem>{renderKitchenCheck}</DeferredItem>}
      footer={<CurrentItem>{renderFooter}</CurrentItem>}
    >
      <CurrentItem>
        {(configurator) => <StepContent configurator={configurator} preset={preset} />}
      </CurrentItem>
    </Layout>
  );
});

export function Configurator({ product, preset }) {
  const scrollRef = useRef(null);
  const configurator = useConfigurator(product, preset, scrollRef);
  return (
    <ItemProvider value={configurator}>
      <ConfiguratorScreenLayout
        preset={preset}
        scrollRef={scrollRef}
        isReview={configurator.isReview}
        hasTextFields={configurator.step.options.some(isCustomisation)}
      />
    </ItemProvider>
  );
}
