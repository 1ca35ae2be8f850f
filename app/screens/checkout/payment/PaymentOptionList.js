import { formatCardName } from '@hobandhatch/domain/payments/cards.js';
import { Fragment } from 'react';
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

/**
 * Lists the options of `usePaymentChoice`, and then the cards that have to be replaced.
 * In a Card, `isInline` drops the rows' borders, and `newCardDetails` follows the New card row.
 */
export function PaymentOptionList({
  choice: { options, selectedOption, selectOption },
  isInline,
  newCardDetails,
}) {
  const styles = useStyles();
  const unchargeableOptions = options.filter(({ card, isDisabled }) => card && isDisabled);
  const renderOption = (option) => {
    const { id, card, method, label, description, isDisabled } = option;
    const rowProps = {
      isSelected: option === selectedOption,
      isDisabled,
      onPress: () => selectOption(id),
      style: isInline && styles.inlineRow,
    };
    if (card) return <SavedCardRow key={id} card={card} {...rowProps} />;
    return (
      <Fragment key={id}>
        <RadioRow
          label={label}
          description={description}
          leading={<MethodMark method={method} />}
          {...rowProps}
        />
        {id === 'card' && newCardDetails && <Stack style={styles.details}>{newCardDetails}</Stack>}
      </Fragment>
    );
  };
  return (
    <>
      <Stack role="radiogroup" aria-label="Ways to pay" gap={isInline ? 'xs' : 'sm'}>
        {options.filter((option) => !unchargeableOptions.includes(option)).map(renderOption)}
      </Stack>
      {unchargeableOptions.map(({ card }) => (
        <UnchargeableCardRow key={card.id} card={card} onReplaced={selectOption} />
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  inlineRow: { marginHorizontal: -spacing.sm, padding: spacing.sm, borderWidth: 0 },
  details: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  unchargeableCard: { paddingLeft: spacing.md },
}));
