import { Card } from '../../../components/Card.js';
import { Checkbox } from '../../../components/Checkbox.js';
import { Notice } from '../../../components/Notice.js';
import { QueryState } from '../../../components/QueryState.js';
import { Sheet } from '../../../components/Sheet.js';
import { Divider } from '../../../components/Stack.js';
import { Text } from '../../../components/Text.js';
import { TextField } from '../../../components/TextField.js';
import { MethodMark } from '../../cards/PaymentMarks.js';
import { summarizeCard } from '../../cards/SavedCardRow.js';
import { ChoiceSummary } from '../fulfilment/ChoiceSummary.js';
import { PaymentOptionList } from './PaymentOptionList.js';

const CAPTION = 'Pay with';

function summarizeOption(option) {
  if (!option) return { title: 'Not chosen yet' };
  const { card, method, label, description } = option;
  return card
    ? summarizeCard(card)
    : { title: label, note: description, leading: <MethodMark method={method} /> };
}

/** A customer without a saved card sees every option at once, so that a first purchase takes no extra step. */
function PaymentMethod({ choice }) {
  const { options, selectedOption } = choice;
  const saveCardField = selectedOption?.id === 'card' && (
    <Checkbox
      label="Save this card"
      description="Pay in two taps next time"
      isChecked={choice.shouldSaveCard}
      onChange={choice.setShouldSaveCard}
    />
  );
  if (options.length === 0) {
    return (
      <Notice
        tone="warning"
        message="We can't take payments in the app just now. Please contact us to order."
      />
    );
  }
  if (selectedOption && !options.some(({ card }) => card)) {
    return (
      <>
        <Text variant="overline" color="secondary">
          {CAPTION}
        </Text>
        <PaymentOptionList choice={choice} isInline newCardDetails={saveCardField} />
      </>
    );
  }
  return (
    <>
      <ChoiceSummary
        caption={CAPTION}
        {...summarizeOption(selectedOption)}
        changeLabel="Change payment method"
        onChange={() => choice.setIsSheetOpen(true)}
      />
      {saveCardField}
    </>
  );
}

/** Shows and changes the result of `usePaymentChoice`, above the `fields` of `useReferenceFields`. */
export function PaymentSection({ choice, fields }) {
  return (
    <Card>
      <QueryState query={choice.query} offlineTitle="Paying needs a connection">
        {() => <PaymentMethod choice={choice} />}
      </QueryState>
      <Divider />
      {fields.map((fieldProps) => (
        <TextField key={fieldProps.label} {...fieldProps} />
      ))}
      <Sheet isOpen={choice.isSheetOpen} title="Payment method" onClose={() => choice.setIsSheetOpen(false)}>
        <PaymentOptionList choice={choice} />
      </Sheet>
    </Card>
  );
}
