import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useState } from 'react';
import { InlineAction } from '../../../components/InlineAction.js';
import { listChoiceNotes, renderChoiceCaption } from './ChoiceNotes.js';
import { HelpText } from './HelpText.js';
import { OtherChoices } from './OtherChoices.js';
import { PickerField } from './PickerField.js';
import { formatPriceDelta, PriceDelta } from './PriceDelta.js';
import { ProblemNotices } from './ProblemNotices.js';
import { UnavailableReason } from './UnavailableReason.js';

const MAX_UNCOLLAPSED_REASONS = 2;

function listPickerItems(product, choiceStates) {
  const hasPricedChoice = choiceStates.some(({ priceDeltaPence }) => priceDeltaPence);
  return choiceStates.map((state) => {
    const { choice, priceDeltaPence, isAvailable } = state;
    const price =
      hasPricedChoice && priceDeltaPence === 0 ? 'No extra cost' : formatPriceDelta(product, priceDeltaPence);
    const notes = [
      isAvailable ? price : 'Not available',
      ...listChoiceNotes(product, state).map(({ text }) => text),
    ];
    const summary = notes.filter(Boolean).join(' · ');
    return {
      value: choice.id,
      label: summary ? `${choice.label} (${summary})` : choice.label,
      isEnabled: isAvailable,
    };
  });
}

function UnavailableReasons({ option, actions, choiceStates }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const unavailableStates = choiceStates.filter(({ isAvailable }) => !isAvailable);
  if (!isExpanded && unavailableStates.length > MAX_UNCOLLAPSED_REASONS) {
    return (
      <InlineAction
        icon="help-circle-outline"
        label={`See why ${unavailableStates.length} choices aren’t available`}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return unavailableStates.map(({ choice }) => (
    <UnavailableReason key={choice.id} option={option} choice={choice} actions={actions} isNamed />
  ));
}

/** A picker over the facts of its value, its other choices, and the reason for each one that is unavailable. */
export function SelectChoices({ product, option, actions, choiceStates, isInvalid, onClear }) {
  const selectedState = choiceStates.find(({ isSelected }) => isSelected);
  const selectedChoice = selectedState?.choice;
  const emptyLabel = isOptionRequired(option) ? 'Choose…' : 'None';

  const changeChoice = (choiceId) => {
    const state = choiceStates.find(({ choice }) => choice.id === choiceId);
    if (!state) onClear();
    else if (state.isAvailable) actions.selectChoice(option, state.choice);
    // The iOS wheel cannot disable an item.
    else actions.setSwitchTarget({ option, choice: state.choice });
  };

  return (
    <>
      <PickerField
        label={option.name}
        items={[{ value: '', label: emptyLabel, isEnabled: true }, ...listPickerItems(product, choiceStates)]}
        value={selectedChoice?.id ?? ''}
        valueLabel={selectedChoice?.label ?? emptyLabel}
        trailing={<PriceDelta product={product} deltaPence={selectedState?.priceDeltaPence} />}
        isInvalid={isInvalid}
        onChange={changeChoice}
      />
      {selectedState && (
        <HelpText
          text={renderChoiceCaption(listChoiceNotes(product, selectedState), selectedChoice.description)}
        />
      )}
      <ProblemNotices
        product={product}
        problems={choiceStates.flatMap(({ problems }) => problems)}
        actions={actions}
      />
      <OtherChoices product={product} choiceStates={choiceStates} />
      <UnavailableReasons option={option} actions={actions} choiceStates={choiceStates} />
    </>
  );
}
