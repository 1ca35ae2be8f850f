import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { Button } from '../../../components/Button.js';
import { RadioRow } from '../../../components/RadioRow.js';
import { RowLabel } from '../../../components/RowLabel.js';
import { Row, Stack } from '../../../components/Stack.js';
import { useSaveCardMutation } from '../../../purchase/addCard.js';
import { showError } from '../../../stores/feedbackStore.js';
import { createStyles } from '../../../theme/theme.js';
import { CardBrandMark, MethodMark } from '../../cards/PaymentMarks.js';
import { CardStatusPill, describeCard, SavedCardRow } from '../../cards/SavedCardRow.js';

function UnchargeableCardRow({ card, onReplaced }) {
  const mutation = useSaveCardMutation();
  const replaceCard = () =>
    mutation.mutateAsync(card.id).then(
      (newCard) => newCard && onReplaced(newCard.id),
      (error) => showError("We couldn't replace that card", error),
    );
  return (
    <Row role="group" aria-label={formatCardName(card)} style={useStyles().unchargeableCard}>
      <CardBrandMark brand={card.brand} />
      <RowLabel {...describeCard(card)} isDisabled>
        <CardStatusPill card={card} />
      </RowLabel>
      <Button
        label="Replace"
        variant="tinted"
        isCompact
        isBusy={mutation.isPending}
        requiresConnection
        onPress={replaceCard}
      />
    </Row>
  );
}

/** Lists the options of `usePaymentChoice`, and then the cards that have to be replaced. */
export function PaymentOptionList({ choice: { options, selectedOption, selectOption } }) {
  const unchargeableOptions = options.filter(({ card, isDisabled }) => card && isDisabled);
  const renderOption = (option) => {
    const { id, card, method, label, description, isDisabled } = option;
    const rowProps = { isSelected: option === selectedOption, isDisabled, onPress: () => selectOption(id) };
    if (card) return <SavedCardRow key={id} card={card} {...rowProps} />;
    return (
      <RadioRow
        key={id}
        label={label}
        description={description}
        leading={<MethodMark method={method} />}
        {...rowProps}
      />
    );
  };
  return (
    <>
      <Stack role="radiogroup" aria-label="Ways to pay" gap="sm">
        {options.filter((option) => !unchargeableOptions.includes(option)).map(renderOption)}
      </Stack>
      {unchargeableOptions.map(({ card }) => (
        <UnchargeableCardRow key={card.id} card={card} onReplaced={selectOption} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ unchargeableCard: { paddingLeft: spacing.md } }));
