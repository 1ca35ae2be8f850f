import { addVat, formatPence } from '@hobandhatch/domain/platform/money.js';
import { View } from 'react-native';
import { Text } from './Text.js';

/** A unit price ex VAT over its price inc VAT. A null `exVatPence` means quote-only. */
export function Price({ exVatPence, vatRate, variant = 'heading', isStartingPrice }) {
  if (exVatPence === null) {
    return (
      <Text variant="heading" color="primary">
        Price on request
      </Text>
    );
  }
  return (
    <View>
      <Text variant={variant} color="primary">
        {isStartingPrice && (
          <Text variant="caption" color="secondary">
            {'From '}
          </Text>
        )}
        {formatPence(exVatPence)}
        <Text variant="caption" color="secondary">
          {' ex\u00A0VAT'}
        </Text>
      </Text>
      <Text
        variant="caption"
        color="secondary"
      >{`${formatPence(addVat(exVatPence, vatRate))} inc\u00A0VAT`}</Text>
    </View>
  );
}
