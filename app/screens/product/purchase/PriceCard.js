import { calculateStartingPrice } from '@hobandhatch/domain/catalogue/options/priceRange.js';
import { calculateLineNet } from '@hobandhatch/domain/platform/money.js';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card.js';
import { LeaseCost } from '../../../components/LeaseCost.js';
import { Price, Saving } from '../../../components/Price.js';
import { QuantityStepper } from '../../../components/QuantityStepper.js';
import { Divider, Row } from '../../../components/Stack.js';
import { createStyles } from '../../../theme/theme.js';
import { ItemAvailability } from '../availability/ItemAvailability.js';
import { CurrentItem, DeferredItem } from '../item/ItemContext.js';
import { ItemFacts } from '../item/ItemFacts.js';

const LEASE_HINT = 'To apply, add this to your basket and choose Lease this basket.';

const MemoizedPrice = memo(Price);
const MemoizedStepper = memo(QuantityStepper);

/** Returns the props of Price for `item`. With choices left to make, it is the lowest that they can come to. */
export function getItemPriceProps(product, item) {
  const isUnfinished = item.problems.some(({ code }) => code === 'missing');
  const price = isUnfinished ? calculateStartingPrice(product, item) : item;
  return {
    exVatPence: price.unitExVatPence,
    regularExVatPence: price.regularUnitExVatPence,
    saleEndsOn: price.saleEndsOn,
    vatRate: product.vatRate,
    isStartingPrice: isUnfinished && product.hasPriceRange,
  };
}

function PriceRow({
  purchase: { line, saleState, setQty },
  price: { regularExVatPence, saleEndsOn, ...price },
  hasQuantity,
}) {
  if (saleState === 'discontinued') return null;
  return (
    <View>
      <Row gap="xs" isSpread isWrapping>
        <MemoizedPrice testID="unit-price" {...price} variant="title" />
        {hasQuantity && <MemoizedStepper value={line.qty} onChange={setQty} />}
      </Row>
      <Saving pence={price.exVatPence} regularPence={regularExVatPence} endsOn={saleEndsOn} />
    </View>
  );
}

function PurchaseFacts({ purchase, price }) {
  const { product, item, line, saleState } = purchase;
  const isSold = saleState !== 'discontinued';
  return (
    <>
      {isSold && <Divider />}
      <ItemAvailability purchase={purchase} />
      <ItemFacts product={product} item={item} />
      {isSold && saleState !== 'outOfStock' && price.exVatPence !== null && (
        <LeaseCost
          netPence={calculateLineNet({ unitExVatPence: price.exVatPence, qty: line.qty })}
          hint={LEASE_HINT}
        />
      )}
    </>
  );
}

/**
 * The unit price of the provided item and, with `hasQuantity`, its stepper. Below them are its delivery, collection,
 * size, supply, warranty and lease cost, unless `children` replace those.
 */
export function PriceCard({ hasQuantity, children }) {
  return (
    <Card testID="price-card" style={useStyles().card}>
      <CurrentItem>
        {({ purchase, price }) => <PriceRow purchase={purchase} price={price} hasQuantity={hasQuantity} />}
      </CurrentItem>
      {children || (
        <DeferredItem>
          {({ purchase, price }) => price && <PurchaseFacts purchase={purchase} price={price} />}
        </DeferredItem>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
}));
