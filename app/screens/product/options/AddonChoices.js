import { Checkbox } from '../../../components/Checkbox.js';
import { Stack } from '../../../components/Stack.js';
import { PriceDelta } from './PriceDelta.js';
import { UnavailableReason } from './UnavailableReason.js';

export function AddonChoices({ editor, option }) {
  return (
    <Stack role="group" aria-label={option.name} gap="xs">
      {option.choices.map((choice) => {
        const isAvailable = editor.isAvailable(choice);
        return (
          <Stack key={choice.id} gap="xs">
            <Checkbox
              label={choice.label}
              description={choice.description}
              trailing={
                <PriceDelta
                  product={editor.product}
                  deltaPence={choice.priceDeltaPence}
                  isMuted={!isAvailable}
                />
              }
              isChecked={editor.isSelected(choice)}
              isDisabled={!isAvailable}
              onChange={() => editor.toggleChoice(option, choice)}
            />
            {!isAvailable && <UnavailableReason editor={editor} option={option} choice={choice} />}
          </Stack>
        );
      })}
    </Stack>
  );
}
