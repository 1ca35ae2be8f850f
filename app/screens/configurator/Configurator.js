import { useRef } from 'react';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { OptionField } from '../product/options/OptionField.js';
import { SwitchSheet } from '../product/options/SwitchSheet.js';
import { WithdrawnNotices } from '../product/options/WithdrawnNotices.js';
import { PurchaseBar } from '../product/purchase/PurchaseBar.js';
import { ChoiceCards } from './ChoiceCards.js';
import { PhoneLayout, TabletLayout } from './ConfiguratorLayout.js';
import { ReviewActions, ReviewStep } from './ReviewStep.js';
import { StepRail } from './StepRail.js';
import { useConfigurator } from './useConfigurator.js';

// These replace an option's name where it would repeat the step's title.
const CHOICE_PROMPTS = { select: 'Choose one', addon: 'Choose any' };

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

export function Configurator({ product, preset }) {
  const scrollRef = useRef(null);
  const { isTablet } = useLayout();
  const configurator = useConfigurator(product, preset, scrollRef);
  const { editor, purchase, steps, stepIndex, isReview, openStep } = configurator;
  const { title, options } = steps[stepIndex];
  const Layout = isTablet ? TabletLayout : PhoneLayout;
  return (
    <Layout
      title="Configure"
      editor={editor}
      options={options}
      scrollRef={scrollRef}
      actions={
        <IconButton icon="refresh-outline" label="Start again" onPress={configurator.confirmRestart} />
      }
      rail={<StepRail steps={steps} onOpenStep={openStep} />}
      reviewActions={isReview && <ReviewActions editor={editor} purchase={purchase} />}
      footer={<PurchaseBar purchase={purchase} action={configurator.mainAction} />}
    >
      <StepHeading {...configurator} />
      <WithdrawnNotices editor={editor} />
      {isReview ? (
        <ReviewStep
          editor={editor}
          steps={steps.slice(0, -1)}
          onEditStep={(index) => openStep(index, { isFromReview: true })}
        />
      ) : (
        <Stack gap="xl">
          {options.map((option) => (
            <OptionField
              key={option.id}
              editor={editor}
              option={option}
              title={option.name === title ? CHOICE_PROMPTS[option.kind] : option.name}
              Choices={ChoiceCards}
            />
          ))}
        </Stack>
      )}
      <SwitchSheet editor={editor} />
    </Layout>
  );
}
