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

/** Opens `product`, a summary. `layout` is row, tile (for grids and rails) or inline (a row inside a card). */
export const ProductCard = memo(function ProductCardContent({ product, layout }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const Container = layout === 'inline' ? Touchable : Card;
  return (
    <Container
      testID="product-card"
      onPress={() => navigation.push('Product', { productId: product.id })}
      style={styles[layout]}
    >
      <ProductImage
        url={product.imageUrl}
        size={layout === 'tile' ? 'card' : 'thumbnail'}
        style={styles[`${layout}Image`]}
      />
      <View style={layout === 'tile' ? styles.tileDetails : styles.rowDetails}>
        <View style={styles.names}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {product.title}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {product.sku}
          </Text>
        </View>
        <Price exVatPence={product.priceExVatPence} vatRate={product.vatRate} />
        <View style={styles.status}>
          <StockPill product={product} />
          <Rating average={product.ratingAvg} count={product.ratingCount} isCompact />
        </View>
      </View>
    </Container>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', padding: spacing.md },
  rowImage: { width: '31%', maxWidth: 132 },
  inline: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  inlineImage: { width: 72, height: 72 },
  tile: { flexGrow: 1, padding: spacing.md },
  tileImage: { width: '100%', aspectRatio: 1.15 },
  rowDetails: { flex: 1, gap: spacing.xs },
  tileDetails: { flexGrow: 1, gap: spacing.sm },
  names: { flexGrow: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
