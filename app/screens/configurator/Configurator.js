import { isCustomisation } from '@hobandhatch/domain/options/customisations.js';
import { useRef } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { SelectionList } from '../../components/SelectionList.js';
import { Divider, Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { OptionField } from '../product/options/OptionField.js';
import { SwitchSheet } from '../product/options/SwitchSheet.js';
import { WithdrawnNotices } from '../product/options/WithdrawnNotices.js';
import { PurchaseBar } from '../product/purchase/PurchaseBar.js';
import { ChoiceCards } from './ChoiceCards.js';
import { PreviewCard } from './PreviewCard.js';
import { ReviewStep } from './ReviewStep.js';
import { StepRail } from './StepRail.js';
import { useConfigurator } from './useConfigurator.js';

const MIN_PINNED_WINDOW_HEIGHT = 760;
const MIN_PREVIEW_HEIGHT = 136;
const PREVIEW_HEIGHT_RATIOS = { phone: 0.16, tablet: 0.22 };

function StepHeading({ steps, stepIndex, openStep }) {
  return (
    <Row isSpread>
      <Stack gap="xxs" isFlexible aria-live="polite">
        <Text variant="overline" color="primary">{`Step ${stepIndex + 1} of ${steps.length}`}</Text>
        <Heading variant="title">{steps[stepIndex].title}</Heading>
      </Stack>
      {stepIndex > 0 && (
        <Button
          label="Previous"
          icon="arrow-back"
          variant="text"
          isCompact
          onPress={() => openStep(stepIndex - 1)}
        />
      )}
    </Row>
  );
}

function SummaryCard({ editor: { product, item }, purchaseBar }) {
  return (
    <Card title={product.title}>
      {purchaseBar}
      {item.selections.length > 0 && <Divider />}
      <SelectionList selections={item.selections} />
    </Card>
  );
}

export function Configurator({ product, preset }) {
  const scrollRef = useRef(null);
  const { isTablet } = useLayout();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const configurator = useConfigurator(product, preset, scrollRef);
  const { editor, purchase, steps, stepIndex, isReview, openStep } = configurator;
  const { options } = steps[stepIndex];

  const previewHeight = Math.max(
    MIN_PREVIEW_HEIGHT,
    windowHeight * PREVIEW_HEIGHT_RATIOS[isTablet ? 'tablet' : 'phone'],
  );
  const preview = <PreviewCard editor={editor} height={previewHeight} activeOptions={options} />;
  // The preview stays in sight while the choices scroll, where that leaves room for them and for a keyboard.
  const isPreviewPinned =
    windowHeight / fontScale >= MIN_PINNED_WINDOW_HEIGHT && !isReview && !options.some(isCustomisation);
  const purchaseBar = <PurchaseBar purchase={purchase} action={configurator.mainAction} />;

  return (
    <Screen
      title="Configure"
      scrollRef={scrollRef}
      actions={
        <IconButton icon="refresh-outline" label="Start again" onPress={configurator.confirmRestart} />
      }
      toolbar={
        <Stack gap="xs">
          <StepRail steps={steps} onOpenStep={openStep} />
          {isPreviewPinned && preview}
        </Stack>
      }
      sidebar={isTablet && <SummaryCard editor={editor} purchaseBar={purchaseBar} />}
      footer={!isTablet && purchaseBar}
    >
      {!isPreviewPinned && preview}
      <StepHeading {...configurator} />
      <WithdrawnNotices editor={editor} />
      {isReview ? (
        <ReviewStep
          editor={editor}
          purchase={purchase}
          steps={steps.slice(0, -1)}
          onEditStep={(index) => openStep(index, { isFromReview: true })}
        />
      ) : (
        <Stack gap="xl">
          {options.map((option) => (
            <OptionField key={option.id} editor={editor} option={option} Choices={ChoiceCards} />
          ))}
        </Stack>
      )}
      <SwitchSheet editor={editor} />
    </Screen>
  );
}
