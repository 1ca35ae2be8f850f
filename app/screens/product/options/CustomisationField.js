import {
  describeNumberRange,
  stepNumber,
} from '@hobandhatch/domain/catalogue/options/model/customisations.js';
import { isOptionRequired } from '@hobandhatch/domain/catalogue/options/model/selections.js';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';
import { Row, Stack } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { createStyles } from '../../../theme/theme.js';
import { HelpText } from './HelpText.js';
import { parseDecimal } from './parseDecimal.js';
import { formatPriceDelta, PriceDelta } from './PriceDelta.js';

const MAX_NUMBER_LENGTH = 12;

/** Text that is not a number stays text, so that validation names it and it is never taken for no value. */
function parseNumberValue(text) {
  const number = parseDecimal(text);
  return Number.isNaN(number) ? text.trim() : number;
}

/** Returns a price for use in a sentence, where a line could break after a plus sign. */
function formatCharge(product, deltaPence) {
  return formatPriceDelta(product, deltaPence)?.replace('+', '');
}

function NumberInput({ product, option, value, price, onChange, ...fieldProps }) {
  const [typedText, setTypedText] = useState('');
  const stepPrice = formatCharge(product, option.pricePerStepPence);
  // Without a value the product keeps its catalogue size.
  const standardValue = (!isOptionRequired(option) && product.dimensionsMm?.[option.dimension]) || '';
  const renderStepButton = (direction, icon, verb) => (
    <IconButton
      isPlain
      icon={icon}
      label={`${verb} ${option.name}`}
      color="primary"
      isDisabled={stepNumber(option, value, direction) === value}
      onPress={() => onChange(stepNumber(option, value === '' ? standardValue : value, direction))}
    />
  );
  return (
    <TextField
      {...fieldProps}
      hint={`${describeNumberRange(option)}${stepPrice ? ` at ${stepPrice} each` : ''}.`}
      placeholder={String(standardValue)}
      inputMode={option.min < 0 ? 'text' : 'decimal'}
      maxLength={MAX_NUMBER_LENGTH}
      // "12." and "12" are one value, and the field keeps whichever was typed.
      value={parseNumberValue(typedText) === value ? typedText : String(value)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseNumberValue(text));
      }}
      suffix={
        <Row gap="xxs">
          {price}
          {renderStepButton(-1, 'remove', 'Decrease')}
          {renderStepButton(1, 'add', 'Increase')}
        </Row>
      }
    />
  );
}

function TextValueInput({ product, option, value, price, onChange, ...fieldProps }) {
  const styles = useStyles();
  const text = String(value);
  const listPrice = formatCharge(product, option.priceDeltaPence);
  return (
    <TextField
      {...fieldProps}
      hint={
        text
          ? `${[...text].length} of ${option.maxLength} characters, made exactly as typed.`
          : `Up to ${option.maxLength} characters${listPrice ? `, for ${listPrice}` : ''}.`
      }
      autoCorrect={false}
      autoCapitalize="none"
      value={text}
      onChangeText={onChange}
      suffix={<Row style={styles.price}>{price}</Row>}
    />
  );
}

/** A `text` or `number` option. Its problem waits while the customer types, unless it stopped an action. */
export const CustomisationField = memoizeByValue(
  ({ product, option, actions, problems: [problem], value, priceDeltaPence, viewRef }) => {
    const [isTyping, setIsTyping] = useState(false);
    const Input = option.kind === 'number' ? NumberInput : TextValueInput;
    const notes = [option.unit, !isOptionRequired(option) && 'optional'].filter(Boolean);
    return (
      <Stack ref={viewRef} collapsable={false} gap="xxs">
        <Input
          product={product}
          option={option}
          label={notes.length > 0 ? `${option.name} (${notes.join(', ')})` : option.name}
          value={value}
          price={<PriceDelta product={product} deltaPence={priceDeltaPence} />}
          error={isTyping && !problem?.isReported ? undefined : problem?.message}
          returnKeyType="done"
          onFocus={() => setIsTyping(true)}
          onBlur={() => setIsTyping(false)}
          onChange={(nextValue) => actions.setCustomValue(option, nextValue)}
        />
        <HelpText text={option.helpText} />
      </Stack>
    );
  },
);

const useStyles = createStyles(({ spacing }) => ({ price: { paddingRight: spacing.sm } }));
