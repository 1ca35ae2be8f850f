import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useState } from 'react';
import { InlineAction } from '../../../components/InlineAction.js';
import { HelpText } from './HelpText.js';
import { PickerField } from './PickerField.js';
import { formatPriceDelta, PriceDelta } from './PriceDelta.js';
import { ProblemNotices } from './ProblemNotices.js';
import { UnavailableReason } from './UnavailableReason.js';

const MAX_UNCOLLAPSED_REASONS = 2;

function buildPickerItem(product, { choice, isAvailable }) {
  const note = isAvailable ? formatPriceDelta(product, choice.priceDeltaPence) : 'not available';
  return {
    value: choice.id,
    label: note ? `${choice.label} (${note})` : choice.label,
    isEnabled: isAvailable,
  };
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

/** A picker, with the reason for each unavailable choice below it, since no platform's picker has room for one. */
export function SelectChoices({ product, option, actions, choiceStates, isInvalid, onClear }) {
  const selectedChoice = choiceStates.find(({ isSelected }) => isSelected)?.choice;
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
        items={[
          { value: '', label: emptyLabel, isEnabled: true },
          ...choiceStates.map((state) => buildPickerItem(product, state)),
        ]}
        value={selectedChoice?.id ?? ''}
        valueLabel={selectedChoice?.label ?? emptyLabel}
        trailing={<PriceDelta product={product} deltaPence={selectedChoice?.priceDeltaPence} />}
        isInvalid={isInvalid}
        onChange={changeChoice}
      />
      <HelpText text={selectedChoice?.description} />
      <ProblemNotices
        product={product}
        problems={choiceStates.flatMap(({ problems }) => problems)}
        actions={actions}
      />
      <UnavailableReasons option={option} actions={actions} choiceStates={choiceStates} />
    </>
  );
}
