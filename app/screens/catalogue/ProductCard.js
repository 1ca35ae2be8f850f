import { POWER_TYPE_LABELS } from '@hobandhatch/domain/catalogue/powerTypes.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card.js';
import { Price } from '../../components/Price.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Rating } from '../../components/Rating.js';
import { StockPill } from '../../components/StockPill.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { createStyles } from '../../theme/theme.js';

function formatSubtitle({ sku, powerType }) {
  return powerType && powerType !== 'none' ? `${sku} · ${POWER_TYPE_LABELS[powerType]}` : sku;
}

/** Opens `product`, a summary. `layout` is row, tile (for grids and rails) or inline (a row inside a card). */
export const ProductCard = memo(function ProductCardContent({ product, layout }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const Container = layout === 'inline' ? Touchable : Card;
  return (
    <Container
      testID="product-card"
      // The focus check stops a double tap from opening the product twice.
      onPress={() => navigation.isFocused() && navigation.push('Product', { productId: product.id })}
      style={styles[layout]}
    >
      <ProductImage url={product.imageUrl} size="card" style={styles[`${layout}Image`]} />
      <View style={styles[`${layout}Details`]}>
        <Text variant="bodyStrong" numberOfLines={3}>
          {product.title}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1} style={styles.subtitle}>
          {formatSubtitle(product)}
        </Text>
        {!product.isDiscontinued && (
          <Price
            exVatPence={product.priceExVatPence}
            vatRate={product.vatRate}
            isStartingPrice={product.configurable}
          />
        )}
        <View style={styles.status}>
          <StockPill product={product} />
          <Rating average={product.ratingAvg} count={product.ratingCount} isCompact />
        </View>
      </View>
    </Container>
  );
});

const useStyles = createStyles(({ spacing }) => {
  const flushCard = { gap: 0, padding: 0, overflow: 'hidden' };
  return {
    row: { ...flushCard, flexDirection: 'row' },
    rowImage: { width: '36%', maxWidth: 168, borderRadius: 0 },
    rowDetails: { flex: 1, padding: spacing.md },
    tile: { ...flushCard, flexGrow: 1 },
    tileImage: { width: '100%', aspectRatio: 1.25, borderRadius: 0 },
    tileDetails: { flexGrow: 1, padding: spacing.lg, paddingTop: spacing.md },
    inline: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
    inlineImage: { width: 80, height: 80 },
    inlineDetails: { flex: 1 },
    subtitle: { flexGrow: 1, marginBottom: spacing.sm },
    status: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: spacing.xs,
      marginTop: spacing.sm,
    },
  };
});
