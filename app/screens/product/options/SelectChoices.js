import { isOptionRequired } from '@hobandhatch/domain/options/selections.js';
import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { Text } from '../../../components/Text.js';
import { PickerField } from './PickerField.js';
import { formatPriceDelta, PriceDelta } from './PriceDelta.js';
import { UnavailableReason } from './UnavailableReason.js';

const MAX_UNFOLDED_REASONS = 2;

function buildPickerItem(editor, choice) {
  const isEnabled = editor.isAvailable(choice);
  const note = isEnabled ? formatPriceDelta(editor.product, choice.priceDeltaPence) : 'not available';
  return { value: choice.id, label: note ? `${choice.label} (${note})` : choice.label, isEnabled };
}

/** A picker, with the reason for each unavailable choice below it, since no platform's picker has room for one. */
export function SelectChoices({ editor, option, isInvalid }) {
  const [isUnfolded, setIsUnfolded] = useState(false);
  const selectedChoice = option.choices.find(editor.isSelected);
  const unavailableChoices = option.choices.filter((choice) => !editor.isAvailable(choice));
  const emptyLabel = isOptionRequired(option) ? 'Choose…' : 'None';

  const changeChoice = (choiceId) => {
    const choice = option.choices.find(({ id }) => id === choiceId);
    if (!choice) editor.removeSelection({ optionId: option.id });
    // The iOS wheel stops on any item, and turns back when its value does not change.
    else if (!editor.isAvailable(choice)) editor.setSwitchTarget({ option, choice });
    else if (choice !== selectedChoice) editor.toggleChoice(option, choice);
  };

  return (
    <>
      <PickerField
        label={option.name}
        items={[
          { value: '', label: emptyLabel, isEnabled: true },
          ...option.choices.map((choice) => buildPickerItem(editor, choice)),
        ]}
        value={selectedChoice?.id ?? ''}
        valueLabel={selectedChoice?.label ?? emptyLabel}
        trailing={<PriceDelta product={editor.product} deltaPence={selectedChoice?.priceDeltaPence} />}
        isInvalid={isInvalid}
        onChange={changeChoice}
      />
      {Boolean(selectedChoice?.description) && (
        <Text variant="caption" color="secondary">
          {selectedChoice.description}
        </Text>
      )}
      {isUnfolded || unavailableChoices.length <= MAX_UNFOLDED_REASONS ? (
        unavailableChoices.map((choice) => (
          <UnavailableReason key={choice.id} editor={editor} option={option} choice={choice} isNamed />
        ))
      ) : (
        <Button
          label={`See why ${unavailableChoices.length} choices aren’t available`}
          variant="text"
          isCompact
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </>
  );
}
