import { Fragment } from 'react';
import { Card } from '../../../components/Card.js';
import { Checkbox } from '../../../components/Checkbox.js';
import { Notice } from '../../../components/Notice.js';
import { QueryState } from '../../../components/QueryState.js';
import { RadioRow } from '../../../components/RadioRow.js';
import { Stack } from '../../../components/Stack.js';
import { createStyles } from '../../../theme/theme.js';
import { MethodMark } from '../../cards/PaymentMarks.js';
import { SavedCardRow } from '../../cards/SavedCardRow.js';

/** Lists the options of `usePaymentChoice`. `purchaseOrderField` shows below that option once it is selected. */
export function PaymentSection({ choice, purchaseOrderField }) {
  const styles = useStyles();
  const detailsByOptionId = {
    purchaseOrder: purchaseOrderField,
    card: (
      <Checkbox
        label="Save this card"
        description="Pay in two taps next time"
        isChecked={choice.shouldSaveCard}
        onChange={choice.setShouldSaveCard}
      />
    ),
  };
  const renderOption = (option) => {
    const { id, card, method, label, description, isDisabled } = option;
    const isSelected = option === choice.selectedOption;
    const rowProps = { isSelected, isDisabled, onPress: () => choice.selectOption(id) };
    if (card) return <SavedCardRow key={id} card={card} {...rowProps} />;
    return (
      <Fragment key={id}>
        <RadioRow
          label={label}
          description={description}
          leading={<MethodMark method={method} />}
          {...rowProps}
        />
        {isSelected && detailsByOptionId[id] && <Stack style={styles.details}>{detailsByOptionId[id]}</Stack>}
      </Fragment>
    );
  };
  return (
    <Card title="Payment">
      <QueryState query={choice.query} offlineTitle="Paying needs a connection">
        {() =>
          choice.options.length === 0 ? (
            <Notice
              tone="warning"
              message="We can't take payments in the app just now. Please contact us to order."
            />
          ) : (
            <Stack role="radiogroup" aria-label="Ways to pay" gap="sm">
              {choice.options.map(renderOption)}
            </Stack>
          )
        }
      </QueryState>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  details: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
