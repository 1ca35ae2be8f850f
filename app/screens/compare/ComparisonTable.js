import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { Card } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { Pill } from '../../components/Pill.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { removeComparedProduct } from '../../stores/compareStore.js';
import { createStyles } from '../../theme/theme.js';

// Two columns fit the narrowest phone. On a wider one, part of the third shows that the table scrolls.
const MIN_COLUMN_WIDTH = 142;

function ProductHeader({ product }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View role="columnheader" style={styles.cell}>
      <Touchable onPress={() => navigation.push('Product', { productId: product.id })} style={styles.product}>
        <ProductImage url={product.imageUrl} size="card" style={styles.image} />
        <Text variant="bodyStrong" numberOfLines={6}>
          {product.title}
        </Text>
        <Text variant="caption" color="secondary">
          {product.sku}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        label={`Remove ${product.title}`}
        color="brand"
        isPlain
        onPress={() => removeComparedProduct(product.id)}
        style={styles.removeButton}
      />
    </View>
  );
}

function ComparisonRow({ row: { label, cells, isDifferent }, products, scrollOffset }) {
  const styles = useStyles();
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, scrollOffset.get()) }],
  }));
  return (
    <View role="row" style={[styles.row, isDifferent && styles.differentRow]}>
      <Animated.View role="rowheader" style={[styles.rowHeader, pinnedStyle]}>
        <Text variant="overline" color="secondary">
          {label}
        </Text>
        {isDifferent && <Pill label="Differs" icon="swap-horizontal" tone="warning" />}
      </Animated.View>
      <View style={styles.cells}>
        {cells.map(({ value, detail }, index) => (
          <View
            key={products[index].id}
            role="cell"
            accessible
            aria-label={[products[index].title, value, detail].filter(Boolean).join(', ')}
            style={styles.cell}
          >
            <Text variant={isDifferent ? 'bodyStrong' : 'body'}>{value}</Text>
            {Boolean(detail) && (
              <Text variant="caption" color="secondary">
                {detail}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Shows `products` side by side. The label of each row stays in view while the columns scroll. */
export function ComparisonTable({ products, rows }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const scrollOffset = useSharedValue(0);
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.x));
  return (
    <Card style={styles.card}>
      <Animated.ScrollView horizontal onScroll={trackScroll} contentContainerStyle={styles.table}>
        <View
          role="table"
          aria-label="Comparison"
          style={[styles.table, { width: products.length * MIN_COLUMN_WIDTH * fontScale }]}
        >
          <View role="row" style={[styles.cells, styles.headerRow]}>
            {products.map((product) => (
              <ProductHeader key={product.id} product={product} />
            ))}
          </View>
          {rows.map((row) => (
            <ComparisonRow key={row.label} row={row} products={products} scrollOffset={scrollOffset} />
          ))}
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { padding: 0, overflow: 'hidden' },
  table: { flexGrow: 1, overflow: 'hidden' },
  headerRow: { paddingVertical: spacing.md },
  row: { gap: spacing.xs, paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  differentRow: { backgroundColor: colors.background },
  rowHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  cells: { flexDirection: 'row', paddingRight: spacing.md },
  cell: { flex: 1, paddingLeft: spacing.md },
  product: { gap: spacing.xs },
  image: { width: '100%', height: 140, marginBottom: spacing.xs },
  removeButton: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
