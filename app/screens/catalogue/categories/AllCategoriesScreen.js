import { findCategory, listSubcategories } from '@hobandhatch/domain/catalogue/categories.js';
import { formatCount } from '@hobandhatch/domain/platform/wording.js';
import { useState } from 'react';
import { View } from 'react-native';
import { useCategoriesQuery } from '../../../api/catalogue.js';
import { BasketButton } from '../../../components/BasketButton.js';
import { EmptyState } from '../../../components/EmptyState.js';
import { Icon } from '../../../components/Icon.js';
import { PagedList } from '../../../components/PagedList.js';
import { ProductImage } from '../../../components/ProductImage.js';
import { Screen } from '../../../components/Screen.js';
import { SearchField } from '../../../components/SearchField.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { useLayout } from '../../../hooks/useLayout.js';
import { navigateToTab } from '../../../services/rootNavigation.js';
import { createStyles } from '../../../theme/theme.js';
import { useOpenCategory } from './useOpenCategory.js';

/** Returns the departments, or the categories of any depth whose name has every word of `text`, from A to Z. */
function listMatches(categories, text) {
  const words = text.toLowerCase().split(/\s+/).filter(Boolean);
  const hasAllWords = ({ name }) => words.every((word) => name.toLowerCase().includes(word));
  const matches =
    words.length === 0
      ? listSubcategories(categories, null)
      : categories.filter((category) => category.productCount !== 0 && hasAllWords(category));
  return matches.sort((left, right) => left.name.localeCompare(right.name));
}

function describeCategory({ id, parentId }, categories) {
  if (parentId) return `In ${findCategory(categories, parentId).name}`;
  return listSubcategories(categories, id)
    .map(({ name }) => name)
    .join(' · ');
}

function CategoryRow({ category, description, hasImage, isCard }) {
  const styles = useStyles();
  const openCategory = useOpenCategory();
  return (
    <Touchable onPress={() => openCategory(category.id)} style={[styles.row, isCard && styles.card]}>
      {hasImage && <ProductImage url={category.imageUrl} style={styles.image} />}
      <View style={styles.names}>
        <Text variant="bodyStrong">{category.name}</Text>
        {Boolean(description) && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {description}
          </Text>
        )}
      </View>
      <Text variant="caption" color="secondary">
        {category.productCount && formatCount(category.productCount)}
      </Text>
      <Icon name="chevron-forward" size={16} color="secondary" />
    </Touchable>
  );
}

export function AllCategoriesScreen() {
  const { isTablet } = useLayout();
  const query = useCategoriesQuery();
  const [text, setText] = useState('');
  const hasImages = query.data?.some(({ imageUrl }) => imageUrl);
  const toolbar = (
    <SearchField label="Find a category" placeholder="Find a category" value={text} onChangeText={setText} />
  );
  return (
    <Screen title="All categories" actions={<BasketButton />} toolbar={toolbar} isWide isScrollable={false}>
      <PagedList
        query={query}
        getItems={(categories) => listMatches(categories, text)}
        renderItem={({ item }) => (
          <CategoryRow
            category={item}
            description={describeCategory(item, query.data)}
            hasImage={hasImages}
            isCard={isTablet}
          />
        )}
        columnCount={isTablet ? 2 : 1}
        isFlush={!isTablet}
        scrollResetKey={text}
        empty={
          <EmptyState
            icon="grid-outline"
            title="No category matches"
            message="We may list it under another name."
            action={{ label: 'Search products', onPress: () => navigateToTab('Search', { q: text }) }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.field,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  card: { flexGrow: 1, borderWidth: 1, borderRadius: radii.tile },
  image: { width: sizes.button, height: sizes.button, marginRight: spacing.xs, borderRadius: radii.md },
  names: { flex: 1 },
}));
