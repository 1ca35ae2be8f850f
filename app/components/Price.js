import { addVat, formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDeliveryDate } from '@hobandhatch/domain/shop/describeDeliveryEstimate.js';
import { View } from 'react-native';
import { createStyles } from '../theme/theme.js';
import { Text } from './Text.js';

// React skips a constant element when a list recycles its row.
const STARTING_PRICE_PREFIX = (
  <Text variant="caption" color="secondary">
    {'From '}
  </Text>
);
const EX_VAT_SUFFIX = (
  <Text variant="caption" color="secondary">
    {' ex\u00A0VAT'}
  </Text>
);

/**
 * The saving on `regularPence`, and nothing unless `pence` is below it.
 * `label` names the higher price, and `endsOn` is the last date of a sale.
 */
export function Saving({ pence, regularPence, label = 'Was', endsOn }) {
  const styles = useStyles();
  if (!(regularPence > pence)) return null;
  return (
    <View style={styles.saving}>
      <Text variant="captionStrong" color="onAccent" style={styles.badge}>
        {`Save ${formatPence(regularPence - pence)}`}
      </Text>
      <Text variant="caption" color="secondary">
        {`${label} ${formatPence(regularPence)}${endsOn ? ` · Ends ${formatDeliveryDate(endsOn)}` : ''}`}
      </Text>
    </View>
  );
}

/**
 * A unit price ex VAT over its price inc VAT. A null `exVatPence` means quote-only.
 * `isStartingPrice` adds "From". `regularExVatPence` adds the saving of a sale.
 */
export function Price({
  exVatPence,
  regularExVatPence,
  vatRate,
  variant = 'heading',
  isStartingPrice,
  ...viewProps
}) {
  if (exVatPence === null) {
    return (
      <Text {...viewProps} variant="heading" color="primary">
        Price on request
      </Text>
    );
  }
  return (
    <View {...viewProps}>
      <Text variant={variant} color="primary">
        {isStartingPrice && STARTING_PRICE_PREFIX}
        {formatPence(exVatPence)}
        {EX_VAT_SUFFIX}
      </Text>
      <Text variant="caption" color="secondary">
        {`${formatPence(addVat(exVatPence, vatRate))} inc\u00A0VAT`}
      </Text>
      {Boolean(regularExVatPence) && <Saving pence={exVatPence} regularPence={regularExVatPence} />}
    </View>
  );
}

/** Returns the props of Price for the lowest price at which `product`, or its summary, can be ordered. */
export function getLowestPriceProps(product) {
  return {
    exVatPence: product.minPriceExVatPence,
    regularExVatPence: product.regularMinPriceExVatPence,
    vatRate: product.vatRate,
    isStartingPrice: product.hasPriceRange,
  };
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  saving: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xxs,
  },
  badge: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.accent,
  },
}));
