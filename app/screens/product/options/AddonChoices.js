import { Checkbox } from '../../../components/Checkbox.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { Stack } from '../../../components/Stack.js';
import { createStyles } from '../../../theme/theme.js';
import { listChoiceNotes, renderChoiceCaption } from './ChoiceNotes.js';
import { PriceDelta } from './PriceDelta.js';
import { ProblemNotices } from './ProblemNotices.js';
import { UnavailableReason } from './UnavailableReason.js';

const AddonChoice = memoizeByValue(({ product, option, actions, state }) => {
  const styles = useStyles();
  const { choice, priceDeltaPence, isSelected, isAvailable, problems } = state;
  return (
    <>
      <Checkbox
        label={choice.label}
        description={renderChoiceCaption(listChoiceNotes(product, state), choice.description)}
        trailing={<PriceDelta product={product} deltaPence={priceDeltaPence} isMuted={!isAvailable} />}
        isChecked={isSelected}
        isDisabled={!isAvailable}
        onChange={() => actions.toggleChoice(option, choice)}
      />
      <ProblemNotices product={product} problems={problems} actions={actions} />
      {!isAvailable && (
        <UnavailableReason option={option} choice={choice} actions={actions} style={styles.reason} />
      )}
    </>
  );
});

export function AddonChoices({ product, option, actions, choiceStates }) {
  return (
    <Stack role="group" aria-label={option.name} gap="sm">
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

// The reason lines up with the checkbox's label.
const useStyles = createStyles(({ spacing }) => ({
  reason: { marginLeft: spacing.xl + spacing.md, marginTop: -spacing.sm },
}));
