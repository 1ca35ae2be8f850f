import { Checkbox } from '../../../components/Checkbox.js';
import { Stack } from '../../../components/Stack.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { PriceDelta } from './PriceDelta.js';
import { ProblemNotices } from './ProblemNotices.js';
import { UnavailableReason } from './UnavailableReason.js';

const AddonChoice = memoizeByValue(({ product, option, actions, state }) => {
  const { choice, isSelected, isAvailable, problems } = state;
  return (
    <>
      <Checkbox
        label={choice.label}
        description={choice.description}
        trailing={<PriceDelta product={product} deltaPence={choice.priceDeltaPence} isMuted={!isAvailable} />}
        isChecked={isSelected}
        isDisabled={!isAvailable}
        onChange={() => actions.toggleChoice(option, choice)}
      />
      <ProblemNotices product={product} problems={problems} actions={actions} />
      {!isAvailable && <UnavailableReason option={option} choice={choice} actions={actions} />}
    </>
  );
});

export function AddonChoices({ product, option, actions, choiceStates }) {
  return (
    <Stack role="group" aria-label={option.name} gap="xs">
      {choiceStates.map((state) => (
        <AddonChoice
          key={state.choice.id}
          product={product}
          option={option}
          actions={actions}
          state={state}
        />
      ))}
    </Stack>
  );
}
