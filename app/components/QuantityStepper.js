import { MAX_LINE_QUANTITY } from '@hobandhatch/domain/platform/limits.js';
import { announceText } from '../hooks/useAnnouncement.js';
import { createStyles } from '../theme/theme.js';
import { IconButton } from './IconButton.js';
import { Row } from './Stack.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';
import { withStablePress } from './withStablePress.js';

const StepButton = withStablePress(IconButton);

/** With `onPressValue`, the number is a button too. */
export function QuantityStepper({ value, max = MAX_LINE_QUANTITY, onChange, onPressValue }) {
  const styles = useStyles();
  const changeValue = (newValue) => {
    announceText(`Quantity ${newValue}`);
    onChange(newValue);
  };
  const valueText = (
    <Text testID="quantity" aria-live="polite" variant="subheading" isCentered style={styles.value}>
      {value}
    </Text>
  );
  return (
    <Row gap="xxs" style={styles.stepper}>
      <StepButton
        isPlain
        icon="remove"
        label="Decrease quantity"
        color="primary"
        isDisabled={value <= 1}
        onPress={() => changeValue(value - 1)}
      />
      {onPressValue ? (
        <Touchable
          aria-label={`Quantity ${value}, type a number`}
          onPress={onPressValue}
          style={styles.valueButton}
        >
          {valueText}
        </Touchable>
      ) : (
        valueText
      )}
      <StepButton
        isPlain
        icon="add"
        label="Increase quantity"
        color="primary"
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  stepper: { borderRadius: radii.pill, backgroundColor: colors.primaryFill },
  valueButton: { justifyContent: 'center' },
  value: { minWidth: 20 },
}));
