import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { isNamedAfterOption } from '@hobandhatch/domain/catalogue/options/steps.js';
import { memo } from 'react';
import { Row, Stack } from '../../../components/Stack.js';
import { Heading, Text } from '../../../components/Text.js';
import { useAnnouncement } from '../../../hooks/useAnnouncement.js';
import { PresetNotice } from '../item/PresetNotice.js';
import { OptionField } from '../options/OptionField.js';
import { SwitchSheet } from '../options/SwitchSheet.js';
import { WithdrawnNotices } from '../options/WithdrawnNotices.js';
import { ChoiceCards } from './ChoiceCards.js';
import { ReviewStep } from './ReviewStep.js';

// These replace the name of a step's only option, which would repeat the step's title.
const CHOICE_PROMPTS = { select: 'Choose one', addon: 'Choose any' };

const StepHeading = memo(({ title, stepIndex, stepCount }) => {
  const position = `Step ${stepIndex + 1} of ${stepCount}`;
  useAnnouncement(`${position}, ${title}`);
  return (
    <Row gap="xs" isSpread isWrapping>
      <Heading variant="title">{title}</Heading>
      <Text variant="captionStrong" color="secondary">
        {position}
      </Text>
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

/** The current step of `configurator`, a result of `useConfigurator`. */
export function StepContent({ configurator, preset }) {
  const { editor, purchase, steps, step, stepIndex, isReview, openStep } = configurator;
  return (
    <>
      <StepHeading title={step.title} stepIndex={stepIndex} stepCount={steps.length} />
      {isReview && <PresetNotice preset={preset} purchase={purchase} />}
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
    </>
  );
}
