/** The rows of the comparison table. A column is the `{ id, product }` of an item in the compare tray. */
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton.js';
import { Price } from '../../components/Price.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useOpenProduct } from '../../hooks/useOpenProduct.js';
import { removeComparedProduct } from '../../stores/compareStore.js';
import { spacing } from '../../theme/metrics.js';
import { createStyles } from '../../theme/theme.js';
import { BuyButton } from './BuyButton.js';

export const COLUMN_GAP = spacing.lg;

export function NameRow({ columns }) {
  const styles = useStyles();
  const openProduct = useOpenProduct();
  const { isShort } = useLayout();
  return (
    <View role="row" style={[styles.cells, styles.nameRow]}>
      {columns.map(({ id, product }) => (
        <View key={id} role="columnheader" style={styles.cell}>
          <Touchable onPress={() => openProduct(product)} style={styles.name}>
            <Text
              variant="captionStrong"
              color="primary"
              numberOfLines={isShort ? 2 : 5}
              maxFontSizeMultiplier={1.3}
            >
              {product.title}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

export function ImageRow({ columns }) {
  const styles = useStyles();
  const { isTablet } = useLayout();
  return (
    <View role="row" style={[styles.cells, styles.imageRow]}>
      {columns.map(({ id, product }) => (
        <View key={id} role="cell" style={styles.cell}>
          <ProductImage
            url={product.imageUrl}
            size="card"
            style={isTablet ? styles.largeImage : styles.image}
          />
          <Text variant="caption" color="secondary">
            {product.sku}
          </Text>
          <IconButton
            icon="close"
            label={`Remove ${product.title}`}
            color="brand"
            isPlain
            onPress={() => removeComparedProduct(id)}
            style={styles.removeButton}
          />
        </View>
      ))}
    </View>
  );
}

/** A View that stays at the left edge while the columns scroll by `scrollOffset`. */
export function PinnedView({ scrollOffset, style, ...props }) {
  const pinnedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, scrollOffset.get()) }],
  }));
  return <Animated.View {...props} style={[useStyles().pinned, style, pinnedStyle]} />;
}

function FactCell({ cell: { value, detail, priceProps, isUnknown }, title, isDifferent }) {
  return (
    <View
      role="cell"
      accessible
      aria-label={[title, value, detail].filter(Boolean).join(', ')}
      style={useStyles().cell}
    >
      {priceProps ? (
        <Price {...priceProps} />
      ) : (
        <Text
          variant={isDifferent && !isUnknown ? 'bodyStrong' : 'body'}
          color={isUnknown ? 'secondary' : 'text'}
        >
          {value}
        </Text>
      )}
      {Boolean(detail) && (
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function ComparisonRow({ row: { label, cells, isDifferent }, columns, scrollOffset }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.factRow, isDifferent && styles.differentRow]}>
      <PinnedView role="rowheader" scrollOffset={scrollOffset}>
        <Text variant="caption" color="secondary">
          {label}
          {isDifferent && (
            <Text variant="captionStrong" color="warning">
              {' · Differs'}
            </Text>
          )}
        </Text>
      </PinnedView>
      <View style={styles.cells}>
        {columns.map(({ id, product }, index) => (
          <FactCell key={id} cell={cells[index]} title={product.title} isDifferent={isDifferent} />
        ))}
      </View>
    </View>
  );
}

export function BuyRow({ columns, bottomInset }) {
  const styles = useStyles();
  return (
    <View role="row" style={[styles.cells, styles.buyRow, { paddingBottom: spacing.md + bottomInset }]}>
      {columns.map(({ id, product }) => (
        <View key={id} role="cell" style={styles.cell}>
          <BuyButton product={product} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cells: { flexDirection: 'row', paddingRight: COLUMN_GAP },
  cell: { flex: 1, paddingLeft: COLUMN_GAP },
  pinned: { alignSelf: 'flex-start', paddingHorizontal: COLUMN_GAP },
  nameRow: { borderBottomWidth: 1, borderColor: colors.border },
  name: { flexGrow: 1, paddingVertical: spacing.sm },
  imageRow: { paddingVertical: spacing.sm },
  image: { height: 88, marginBottom: spacing.xs },
  largeImage: { height: 160, marginBottom: spacing.xs },
  removeButton: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
  factRow: { gap: spacing.xxs, paddingVertical: spacing.sm, borderTopWidth: 1, borderColor: colors.border },
  differentRow: { backgroundColor: colors.background },
  buyRow: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
}));
