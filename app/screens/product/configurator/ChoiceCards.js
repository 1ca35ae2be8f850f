import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { Stack } from '../../../components/Stack.js';
import { createStyles } from '../../../theme/theme.js';
import { ProblemNotices } from '../options/ProblemNotices.js';
import { UnavailableReason } from '../options/UnavailableReason.js';
import { ChoiceCard } from './ChoiceCard.js';

const NO_CHOICE_STATE = { choice: { label: 'None' }, isAvailable: true };

/** Among alternatives with images, the one without is the product as its own image shows it. */
function getImageUrl(product, option, choice) {
  const hasImages = option.kind === 'select' && option.choices.some(({ imageUrl }) => imageUrl);
  return choice.imageUrl ?? (hasImages ? product.images[0] : undefined);
}

const CatalogueChoice = memoizeByValue(({ product, option, actions, state }) => {
  const styles = useStyles();
  const { choice, isAvailable, problems } = state;
  const applyChoice = option.kind === 'select' ? actions.selectChoice : actions.toggleChoice;
  return (
    <ChoiceCard
      product={product}
      kind={option.kind}
      state={state}
      imageUrl={getImageUrl(product, option, choice)}
      onPress={() => applyChoice(option, choice)}
    >
      {problems.length > 0 && (
        <Stack gap="sm" style={styles.note}>
          <ProblemNotices product={product} problems={problems} actions={actions} />
        </Stack>
      )}
      {!isAvailable && (
        <UnavailableReason option={option} choice={choice} actions={actions} style={styles.note} />
      )}
    </ChoiceCard>
  );
});

/** The choices of a select or add-on as cards. They omit `priceDifferencePence`, which every tap changes for all. */
export function ChoiceCards({ product, option, actions, choiceStates, onClear }) {
  const isSelect = option.kind === 'select';
  return (
    <Stack role={isSelect ? 'radiogroup' : 'group'} aria-label={option.name} gap="sm">
      {isSelect && !isOptionRequired(option) && (
        <ChoiceCard
          product={product}
          kind="select"
          state={{ ...NO_CHOICE_STATE, isSelected: !choiceStates.some(({ isSelected }) => isSelected) }}
          onPress={onClear}
        />
      )}
      {choiceStates.map(({ priceDifferencePence, ...state }) => (
        <CatalogueChoice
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

const useStyles = createStyles(({ spacing }) => ({ note: { padding: spacing.md, paddingTop: 0 } }));
