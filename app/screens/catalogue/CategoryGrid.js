import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCategoriesQuery } from '../../api/catalogue.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Icon } from '../../components/Icon.js';
import { ProductImage } from '../../components/ProductImage.js';
import { QueryState } from '../../components/QueryState.js';
import { Row } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';
import { listSubcategories } from './filters.js';

const MIN_TILE_WIDTH = 140;
const MIN_PLAIN_TILE_WIDTH = 240;

/** Uses the fewest rows that fit, then the fewest columns for those rows, so that the last row is well filled. */
function calculateColumnCount(tileCount, width, minTileWidth) {
  const maxColumnCount = Math.max(1, Math.floor(width / minTileWidth));
  return tileCount < maxColumnCount
    ? maxColumnCount
    : Math.ceil(tileCount / Math.ceil(tileCount / maxColumnCount));
}

function CategoryTiles({ categories }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { contentWidth } = useLayout();
  const { fontScale } = useWindowDimensions();
  if (categories.length === 0) {
    return <EmptyState icon="grid-outline" title="No products yet" message="Please look again later." />;
  }
  const hasImages = categories.some((category) => category.imageUrl);
  const minTileWidth = (hasImages ? MIN_TILE_WIDTH : MIN_PLAIN_TILE_WIDTH) * Math.max(1, fontScale);
  const width = `${100 / calculateColumnCount(categories.length, contentWidth, minTileWidth)}%`;
  return (
    <View style={styles.grid}>
      {categories.map(({ id, name, imageUrl }) => (
        <View key={id} style={[styles.cell, { width }]}>
          <Card onPress={() => navigation.navigate('Category', { categoryId: id })} style={styles.tile}>
            {hasImages && <ProductImage url={imageUrl} size="card" style={styles.image} />}
            <Row gap="xs" style={hasImages ? styles.label : styles.plainLabel}>
              <Text variant="bodyStrong" isCentered={hasImages}>
                {name}
              </Text>
              {!hasImages && <Icon name="chevron-forward" size={18} color="primary" />}
            </Row>
          </Card>
        </View>
      ))}
    </View>
  );
}

/** An illustrated tile for each top-level category. */
export const CategoryGrid = memo(function CategoryGridContent() {
  return (
    <QueryState query={useCategoriesQuery()} offlineTitle="Categories need a connection">
      {(categories) => <CategoryTiles categories={listSubcategories(categories, null)} />}
    </QueryState>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  tile: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  image: { height: 120, borderRadius: 0 },
  plainLabel: { flexGrow: 1, justifyContent: 'space-between', padding: spacing.lg },
  label: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
}));
