import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { useCategoriesQuery } from '../../api/catalogue.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ProductImage } from '../../components/ProductImage.js';
import { QueryState } from '../../components/QueryState.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { createStyles } from '../../theme/theme.js';
import { listSubcategories } from './filters.js';

const MIN_TILE_WIDTH = 140;

/** Uses the fewest rows that fit, then the fewest columns for those rows, so that the last row is well filled. */
function calculateColumnCount(tileCount, width) {
  const maxColumnCount = Math.max(1, Math.floor(width / MIN_TILE_WIDTH));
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
  const hasPictures = categories.some((category) => category.imageUrl);
  const width = `${100 / calculateColumnCount(categories.length, contentWidth / Math.max(1, fontScale))}%`;
  return (
    <View style={styles.grid}>
      {categories.map(({ id, name, imageUrl }) => (
        <View key={id} style={[styles.cell, { width }]}>
          <Card
            onPress={() => navigation.navigate('Category', { categoryId: id })}
            style={hasPictures ? styles.tile : styles.textTile}
          >
            {hasPictures && <ProductImage url={imageUrl} size="card" style={styles.image} />}
            <Text variant="bodyStrong" isCentered>
              {name}
            </Text>
          </Card>
        </View>
      ))}
    </View>
  );
}

/** An illustrated tile for each top-level category. */
export function CategoryGrid() {
  return (
    <QueryState query={useCategoriesQuery()} offlineTitle="Categories need a connection">
      {(categories) => <CategoryTiles categories={listSubcategories(categories, null)} />}
    </QueryState>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  tile: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
  textTile: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.sm },
  image: { height: 116 },
}));
