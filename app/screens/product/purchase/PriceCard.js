import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { Icon } from '../../../components/Icon.js';
import { Notice } from '../../../components/Notice.js';
import { Price } from '../../../components/Price.js';
import { QuantityStepper } from '../../../components/QuantityStepper.js';
import { Row, Stack } from '../../../components/Stack.js';
import { StockPill } from '../../../components/StockPill.js';
import { Text } from '../../../components/Text.js';
import { createStyles } from '../../../theme/theme.js';
import { memoizeByValue } from '../../../components/memoizeByValue.js';

const SALE_NOTICES = {
  discontinued: {
    tone: 'secondary',
    message: 'We no longer sell this. Its manuals and spares are still here.',
  },
  quoteOnly: { message: 'We price this for each kitchen. Request a quote, with no obligation.' },
  outOfStock: {
    tone: 'warning',
    message: 'Save it to your wishlist, or request a quote and we’ll tell you when we can supply it.',
  },
  collectionOnly: {
    icon: 'storefront-outline',
    message: 'There are none for delivery, but you can collect it from a depot.',
  },
};

const MemoizedStepper = memo(QuantityStepper);

function listSupplyNotes({ product, line: { leadTimeDays, qty }, saleState, isDeliveryOnly }) {
  if (saleState === 'discontinued') return [];
  const leadTime = `Lead time ${leadTimeDays} working ${leadTimeDays === 1 ? 'day' : 'days'}`;
  const exceedsStock = saleState === 'available' && !product.isMadeToOrder && qty > product.stock;
  return [
    leadTimeDays > 0 && { icon: 'time-outline', text: leadTime },
    isDeliveryOnly && { icon: 'cube-outline', text: 'Delivery only' },
    exceedsStock && {
      icon: 'warning-outline',
      color: 'warning',
      text: `We can deliver ${product.stock} now`,
    },
  ].filter(Boolean);
}

const Supply = memoizeByValue(({ product, notes }) => {
  return (
    <Row isWrapping>
      <View>
        <StockPill product={product} />
      </View>
      <Stack gap="xxs" style={useStyles().notes}>
        {notes.map(({ icon, text, color = 'secondary' }) => (
          <Row key={icon} gap="xs">
            <Icon name={icon} size={16} color={color} />
            <Text variant="caption" color={color}>
              {text}
            </Text>
          </Row>
        ))}
      </Stack>
    </Row>
  );
});

/** The unit price as configured, the quantity, and when and how the item can be supplied. */
export function PriceCard({ purchase, isStartingPrice, priceVariant = 'display' }) {
  const { product, line, saleState } = purchase;
  return (
    <Card>
      {saleState !== 'discontinued' && (
        <Row isSpread isWrapping>
          <Stack testID="unit-price" gap="xxs">
            {isStartingPrice && line.unitExVatPence !== null && (
              <Text variant="caption" color="secondary">
                Starting price
              </Text>
            )}
            <Price exVatPence={line.unitExVatPence} vatRate={product.vatRate} variant={priceVariant} />
          </Stack>
          {!isStartingPrice && <MemoizedStepper value={line.qty} onChange={purchase.setQty} />}
        </Row>
      )}
      <Supply product={product} notes={listSupplyNotes(purchase)} />
      {SALE_NOTICES[saleState] && <Notice {...SALE_NOTICES[saleState]} />}
    </Card>
  );
}

const useStyles = createStyles(() => ({ notes: { flexShrink: 1 } }));
