import { formatPenceDelta } from '@hobandhatch/domain/platform/money.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';

/** Returns "+£60.00", or null when `deltaPence` is nothing or `product` is priced by quote. */
export function formatPriceDelta(product, deltaPence) {
  return deltaPence && product.priceExVatPence !== null ? formatPenceDelta(deltaPence) : null;
}

export function PriceDelta({ product, deltaPence, isMuted }) {
  const styles = useStyles();
  const text = formatPriceDelta(product, deltaPence);
  if (!text) return null;
  return (
    <Text variant="bodyStrong" color={isMuted ? 'secondary' : 'primary'} style={styles.text}>
      {text}
    </Text>
  );
}

const useStyles = createStyles(() => ({ text: { flexShrink: 0 } }));
