import { formatDecimalPounds, parsePounds } from '@hobandhatch/domain/platform/money.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SheetTextInput } from '../../../components/SheetTextInput.js';
import { Row } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { FilterChips, FilterSection } from './FilterSection.js';

const POUNDS = {
  inputMode: 'decimal',
  formatValue: (pence) => formatDecimalPounds(pence).replace('.00', ''),
  // Accepts an amount that is still being typed, such as "12." or "1,2".
  parseText: (text) => parsePounds(text.replace(/,|\.$/g, '')) ?? undefined,
  invalidMessage: 'Enter an amount, such as 250.',
};

const MILLIMETRES = {
  inputMode: 'numeric',
  formatValue: String,
  parseText: (text) => Number(/^(\d{1,6})(m{0,2})$/i.exec(text.replace(/[,\s]/g, ''))?.[1]) || undefined,
  invalidMessage: 'Enter whole millimetres.',
};

const STANDARD_WIDTHS = [400, 600, 900].map((value) => ({
  name: 'maxWidthMm',
  value,
  label: `${value} wide`,
}));

function LimitField({ name, label, unit, error, filters, onChange }) {
  const [input, setInput] = useState({ text: '' });
  const value = filters[name];
  const formattedText = value === undefined ? '' : unit.formatValue(value);
  // The typed text shows until another control changes the filter.
  const text = input.value === value ? input.text : formattedText;
  const changeText = (newText) => {
    const newValue = unit.parseText(newText);
    setInput({ text: newText, value: newValue });
    onChange({ ...filters, [name]: newValue });
  };
  return (
    <TextField
      Input={SheetTextInput}
      label={label}
      placeholder="Any"
      inputMode={unit.inputMode}
      value={text}
      error={text.trim() && value === undefined ? unit.invalidMessage : error}
      onChangeText={changeText}
      style={styles.field}
    />
  );
}

export function SizeFields(filterProps) {
  return (
    <FilterSection title="Maximum size in mm">
      <Row gap="sm" style={styles.row}>
        <LimitField name="maxWidthMm" label="Width" unit={MILLIMETRES} {...filterProps} />
        <LimitField name="maxDepthMm" label="Depth" unit={MILLIMETRES} {...filterProps} />
        <LimitField name="maxHeightMm" label="Height" unit={MILLIMETRES} {...filterProps} />
      </Row>
      <FilterChips entries={STANDARD_WIDTHS} {...filterProps} />
    </FilterSection>
  );
}

export function PriceFields(filterProps) {
  const { minPricePence, maxPricePence } = filterProps.filters;
  const rangeError = minPricePence > maxPricePence ? 'This is below the lowest price.' : undefined;
  return (
    <FilterSection title="Price ex VAT">
      <Row gap="sm" style={styles.row}>
        <LimitField name="minPricePence" label="From (£)" unit={POUNDS} {...filterProps} />
        <LimitField
          name="maxPricePence"
          label="Up to (£)"
          unit={POUNDS}
          error={rangeError}
          {...filterProps}
        />
      </Row>
    </FilterSection>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, field: { flex: 1 } });
