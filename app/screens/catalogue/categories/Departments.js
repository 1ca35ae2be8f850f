import { listLargestCategories, listSubcategories } from '@hobandhatch/domain/catalogue/categories.js';
import { formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useCategoriesQuery } from '../../../api/catalogue.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { ProductImage } from '../../../components/ProductImage.js';
import { QueryState } from '../../../components/QueryState.js';
import { Section } from '../../../components/Section.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { spacing } from '../../../theme/metrics.js';
import { createStyles } from '../../../theme/theme.js';
import { useColumns } from './useColumns.js';
import { useOpenCategory } from './useOpenCategory.js';

const DEPARTMENT_COUNT = 8;
const TILE_GAP = spacing.sm;
const IMAGE_WIDTH_RATIO = 0.29;

function DepartmentTiles({ departments }) {
  const styles = useStyles();
  const openCategory = useOpenCategory();
  const { columnWidth: width } = useColumns(TILE_GAP);
  if (departments.length === 0) {
    return <EmptyState icon="grid-outline" title="No products yet" message="Please look again later." />;
  }
  const hasImages = departments.some(({ imageUrl }) => imageUrl);
  const imageWidth = Math.round(width * IMAGE_WIDTH_RATIO);
  return (
    <View style={styles.grid}>
      {departments.map(({ id, name, imageUrl, productCount }) => (
        <Touchable
          key={id}
          aria-label={name}
          onPress={() => openCategory(id)}
          style={[styles.tile, { width }]}
        >
          {hasImages && (
            <ProductImage
              url={imageUrl}
              style={[styles.image, { width: imageWidth, minHeight: imageWidth }]}
            />
          )}
          <Text variant="captionStrong" style={hasImages ? styles.name : styles.plainName}>
            {name}
            {!hasImages && productCount > 0 && (
              <Text variant="caption" color="secondary">{`\n${formatProductCount(productCount)}`}</Text>
            )}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** The largest departments, and a link to all categories. */
export const Departments = memo(function DepartmentSection({ title }) {
  const navigation = useNavigation();
  return (
    <Section
      title={title}
      link={{ label: 'All categories', onPress: () => navigation.navigate('AllCategories') }}
    >
      <QueryState query={useCategoriesQuery()} offlineTitle="Categories need a connection">
        {(categories) => (
          <DepartmentTiles
            departments={listLargestCategories(listSubcategories(categories, null), DEPARTMENT_COUNT)}
          />
        )}
      </QueryState>
    </Section>
  );
});

const useStyles = createStyles(({ colors, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: { alignSelf: 'stretch', borderRadius: 0 },
  name: { padding: spacing.xs, paddingLeft: spacing.sm, paddingRight: spacing.xxs },
  plainName: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
