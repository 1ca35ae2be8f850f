import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { isNamedAfterOption } from '@hobandhatch/domain/catalogue/options/steps.js';
import { memo, useRef } from 'react';
import { Button } from '../../../components/Button.js';
import { IconButton } from '../../../components/IconButton.js';
import { Row, Stack } from '../../../components/Stack.js';
import { Heading, Text } from '../../../components/Text.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { OptionField } from '../options/OptionField.js';
import { SwitchSheet } from '../options/SwitchSheet.js';
import { WithdrawnNotices } from '../options/WithdrawnNotices.js';
import { PresetNotice } from '../item/PresetNotice.js';
import { PurchaseBar } from '../purchase/PurchaseBar.js';
import { ChoiceCards } from './ChoiceCards.js';
import { PhoneLayout, TabletLayout } from './ConfiguratorLayout.js';
import { ReviewActions, ReviewStep } from './ReviewStep.js';
import { StepRail } from './StepRail.js';
import { useConfigurator } from './useConfigurator.js';

// These replace the name of a step's only option, which would repeat the step's title.
const CHOICE_PROMPTS = { select: 'Choose one', addon: 'Choose any' };

const StepHeading = memo(({ title, stepIndex, stepCount, onOpenStep }) => {
  const position = `Step ${stepIndex + 1} of ${stepCount}`;
  useAnnouncement(`${position}, ${title}`);
  return (
    <Row isSpread>
      <Stack gap="xxs" isFlexible>
        <Text variant="overline" color="primary">
          {position}
        </Text>
        <Heading variant="title">{title}</Heading>
      </Stack>
      {stepIndex > 0 && (
        <Button
          label="Previous"
          icon="arrow-back"
          variant="tinted"
          isCompact
          onPress={() => onOpenStep(stepIndex - 1)}
        />
      )}
    </Row>
  );
});

function OptionStep({ editor, step }) {
  return (
    <Stack gap="xl">
      {step.options.map((option) => (
        <OptionField
          key={option.id}
          editor={editor}
          option={option}
          title={isNamedAfterOption(step) ? CHOICE_PROMPTS[option.kind] : option.name}
          Choices={ChoiceCards}
          isClearable={option.kind === 'select' && isOptionRequired(option)}
        />
      ))}
    </Stack>
  );
}

export function Configurator({ product, preset }) {
  const scrollRef = useRef(null);
  const { isTablet } = useLayout();
  const configurator = useConfigurator(product, preset, scrollRef);
  const { editor, purchase, steps, stepIndex, isReview, openStep } = configurator;
  const step = steps[stepIndex];
  const Layout = isTablet ? TabletLayout : PhoneLayout;
  return (
    <Layout
      title={preset?.lineKey ? 'Edit item' : 'Configure'}
      editor={editor}
      options={step.options}
      scrollRef={scrollRef}
      actions={
        <IconButton icon="refresh-outline" label="Start again" onPress={configurator.confirmRestart} />
      }
      rail={<StepRail steps={steps} onOpenStep={openStep} />}
      reviewActions={isReview && <ReviewActions purchase={purchase} />}
      footer={<PurchaseBar purchase={purchase} action={configurator.mainAction} isWide />}
    >
      <StepHeading title={step.title} stepIndex={stepIndex} stepCount={steps.length} onOpenStep={openStep} />
      {isReview && <PresetNotice preset={preset} />}
      <WithdrawnNotices editor={editor} />
      {isReview ? (
        <ReviewStep
          editor={editor}
          steps={steps.slice(0, -1)}
          hasProductLink={Boolean(preset)}
          onEditStep={(index) => openStep(index, { isFromReview: true })}
        />
      ) : (
        <OptionStep editor={editor} step={step} />
      )}
      <SwitchSheet editor={editor} />
    </Layout>
  );
}
