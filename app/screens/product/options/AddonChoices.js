import { Checkbox } from '../../../components/Checkbox.js';
import { Stack } from '../../../components/Stack.js';
import { PriceDelta } from './PriceDelta.js';
import { UnavailableReason } from './UnavailableReason.js';

export function AddonChoices({ field }) {
  const { product, option, selectedChoices, unavailableChoices, actions } = field;
  return (
    <Stack role="group" aria-label={option.name} gap="xs">
      {option.choices.map((choice) => {
        const isAvailable = !unavailableChoices.includes(choice);
        return (
          <Stack key={choice.id} gap="xs">
            <Checkbox
              label={choice.label}
              description={choice.description}
              trailing={
                <PriceDelta product={product} deltaPence={choice.priceDeltaPence} isMuted={!isAvailable} />
              }
              isChecked={selectedChoices.includes(choice)}
              isDisabled={!isAvailable}
              onChange={() => actions.toggleChoice(option, choice)}
            />
            {!isAvailable && <UnavailableReason field={field} choice={choice} />}
          </Stack>
        );
      })}
    </Stack>
  );
}
