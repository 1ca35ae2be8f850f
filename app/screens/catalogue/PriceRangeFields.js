import { formatDecimalPounds, parsePounds } from '@hobandhatch/domain/platform/money.js';
import { useState } from 'react';
import { SheetTextInput } from '../../components/SheetTextInput.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading } from '../../components/Text.js';
import { TextField } from '../../components/TextField.js';

const FIELD_LABELS = { minPricePence: 'From (£)', maxPricePence: 'Up to (£)' };

const formatLimit = (pence) => (pence === undefined ? '' : formatDecimalPounds(pence).replace('.00', ''));

/** Accepts an amount that is still being typed, such as "12." or "1,2". */
const parseLimit = (text) => parsePounds(text.replace(/,|\.$/g, '')) ?? undefined;

export function PriceRangeFields({ filters, onChange }) {
  const [typedTexts, setTypedTexts] = useState({});
  const getError = (name) => {
    if (typedTexts[name]?.trim() && parseLimit(typedTexts[name]) === undefined)
      return 'Enter an amount, such as 250.';
    if (name === 'maxPricePence' && filters.minPricePence > filters.maxPricePence)
      return 'This is below the lowest price.';
  };
  const changeLimit = (name, text) => {
    setTypedTexts({ ...typedTexts, [name]: text });
    onChange({ [name]: parseLimit(text) });
  };
  return (
    <Stack gap="xs">
      <Heading level={3} variant="overline" color="secondary">
        Price ex VAT
      </Heading>
      <Row style={{ alignItems: 'flex-start' }}>
        {Object.entries(FIELD_LABELS).map(([name, label]) => (
          <TextField
            key={name}
            Input={SheetTextInput}
            label={label}
            placeholder="Any"
            inputMode="decimal"
            value={typedTexts[name] ?? formatLimit(filters[name])}
            error={getError(name)}
            onChangeText={(text) => changeLimit(name, text)}
            style={{ flex: 1 }}
          />
        ))}
      </Row>
    </Stack>
  );
}
