import { formatKeyFacts, formatShortWarranty } from '@hobandhatch/domain/catalogue/summaryFacts.js';
import { memo } from 'react';
import { View } from 'react-native';
import { getLowestPriceProps, Price, Saving } from '../../components/Price.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Rating } from '../../components/Rating.js';
import { describeStock } from '../../components/StockPill.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useOpenProduct } from '../../hooks/useOpenProduct.js';
import { createStyles } from '../../theme/theme.js';

const ROW_IMAGE_SIZE = 76;
const MAX_LINE_COUNTS = { row: 2, narrowRow: 3, inline: 3, tile: 4 };

/**
 * Opens `product`, a summary. `layout` is row, narrowRow (with the stock below the price), inline (a narrow row
 * inside a card) or tile. Long lists render many of these, so it has few nested views and no subscription.
 */
export const ProductCard = memo(function ProductCardContent({ product, layout, style }) {
  const styles = useStyles();
  const openProduct = useOpenProduct();
  const [isRow, isTile] = [layout === 'row', layout === 'tile'];
  const stock = describeStock(product);
  const hasPrice = !product.isDiscontinued;
  const { regularExVatPence, ...priceProps } = getLowestPriceProps(product);
  const rating = product.ratingCount > 0 && (
    <Rating average={product.ratingAvg} count={product.ratingCount} isCompact />
  );
  return (
    <Touchable testID="product-card" onPress={() => openProduct(product)} style={[styles[layout], style]}>
      <View style={isTile ? styles.tileDetails : styles.rowDetails}>
        <Text variant="listTitle" numberOfLines={MAX_LINE_COUNTS[layout]}>
          {product.title}
        </Text>
        {isTile && rating}
        <Text
          variant="caption"
          color="secondary"
          numberOfLines={MAX_LINE_COUNTS[layout]}
          style={styles.facts}
        >
          {formatKeyFacts(product)}
        </Text>
        {hasPrice && regularExVatPence > 0 && (
          <Saving pence={priceProps.exVatPence} regularPence={regularExVatPence} />
        )}
        <View style={isRow ? styles.spreadTerms : styles.stackedTerms}>
          {hasPrice && <Price {...priceProps} />}
          <Text variant="captionStrong" color={stock.tone} style={isRow && styles.trailingText}>
            {stock.label}
            {product.warrantyMonths > 0 && (
              <Text variant="caption" color="secondary">
                {`${isRow ? '\n' : ' · '}${formatShortWarranty(product.warrantyMonths)}`}
              </Text>
            )}
          </Text>
        </View>
      </View>
      {isTile ? (
        <ProductImage url={product.imageUrl} size="card" style={styles.tileImage} />
      ) : (
        <View style={styles.rowMedia}>
          <ProductImage url={product.imageUrl} size="card" style={styles.rowImage} />
          {rating}
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => {
  // The directions are reversed so that a screen reader starts with the title.
  const inline = { flexDirection: 'row-reverse', gap: spacing.md, paddingVertical: spacing.sm };
  const surface = { borderColor: colors.border, backgroundColor: colors.surface };
  const row = { ...inline, ...surface, paddingHorizontal: spacing.lg, borderTopWidth: 1 };
  return {
    inline,
    row,
    narrowRow: row,
    rowDetails: { flex: 1, paddingTop: spacing.xxs },
    rowMedia: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.xxs },
    rowImage: { width: ROW_IMAGE_SIZE, height: ROW_IMAGE_SIZE, borderRadius: radii.md },
    tile: {
      ...surface,
      flexGrow: 1,
      flexDirection: 'column-reverse',
      overflow: 'hidden',
      borderWidth: 1,
      borderRadius: radii.card,
      boxShadow: shadows.card,
    },
    tileDetails: { flexGrow: 1, padding: spacing.md },
    tileImage: { width: '100%', aspectRatio: 1.7, borderRadius: 0 },
    facts: { marginBottom: 'auto', lineHeight: 16, marginTop: spacing.xxs },
    trailingText: { flexGrow: 1, textAlign: 'right' },
    stackedTerms: { paddingTop: spacing.xs },
    spreadTerms: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'flex-end',
      columnGap: spacing.xs,
      paddingTop: spacing.xs,
    },
  };
});
