import { isOptionRequired } from '@hobandhatch/domain/options/selections.js';
import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { Text } from '../../../components/Text.js';
import { PickerField } from './PickerField.js';
import { formatPriceDelta, PriceDelta } from './PriceDelta.js';
import { UnavailableReason } from './UnavailableReason.js';

const MAX_UNFOLDED_REASONS = 2;

function buildPickerItem({ product, unavailableChoices }, choice) {
  const isEnabled = !unavailableChoices.includes(choice);
  const note = isEnabled ? formatPriceDelta(product, choice.priceDeltaPence) : 'not available';
  return { value: choice.id, label: note ? `${choice.label} (${note})` : choice.label, isEnabled };
}

/** A picker, with the reason for each unavailable choice below it, since no platform's picker has room for one. */
export function SelectChoices({ field }) {
  const { product, option, selectedChoices, unavailableChoices, actions } = field;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const [selectedChoice] = selectedChoices;
  const emptyLabel = isOptionRequired(option) ? 'Choose…' : 'None';

  const changeChoice = (choiceId) => {
    const choice = option.choices.find(({ id }) => id === choiceId);
    if (!choice) actions.removeSelection({ optionId: option.id });
    // The iOS wheel stops on any item, and turns back when its value does not change.
    else if (unavailableChoices.includes(choice)) actions.setSwitchTarget({ option, choice });
    else if (choice !== selectedChoice) actions.toggleChoice(option, choice);
  };

  return (
    <>
      <PickerField
        label={option.name}
        items={[
          { value: '', label: emptyLabel, isEnabled: true },
          ...option.choices.map((choice) => buildPickerItem(field, choice)),
        ]}
        value={selectedChoice?.id ?? ''}
        valueLabel={selectedChoice?.label ?? emptyLabel}
        trailing={<PriceDelta product={product} deltaPence={selectedChoice?.priceDeltaPence} />}
        isInvalid={field.isReported && field.problems.length > 0}
        onChange={changeChoice}
      />
      {Boolean(selectedChoice?.description) && (
        <Text variant="caption" color="secondary">
          {selectedChoice.description}
        </Text>
      )}
      {isUnfolded || unavailableChoices.length <= MAX_UNFOLDED_REASONS ? (
        unavailableChoices.map((choice) => (
          <UnavailableReason key={choice.id} field={field} choice={choice} isNamed />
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
