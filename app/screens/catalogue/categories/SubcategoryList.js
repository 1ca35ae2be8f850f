import { listLargestCategories } from '@hobandhatch/domain/catalogue/categories.js';
import { formatCount, formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon.js';
import { Text } from '../../../components/Text.js';
import { Touchable } from '../../../components/Touchable.js';
import { spacing } from '../../../theme/metrics.js';
import { createStyles } from '../../../theme/theme.js';
import { useColumns } from './useColumns.js';
import { useOpenCategory } from './useOpenCategory.js';

const COLUMN_GAP = spacing.lg;
const COLLAPSED_ROW_COUNT = 3;

/** Names and counts in columns. A long list starts with its largest entries, so that products stay in view. */
export function SubcategoryList({ subcategories }) {
  const styles = useStyles();
  const openCategory = useOpenCategory();
  const { columnCount, columnWidth: width } = useColumns(COLUMN_GAP);
  const [isExpanded, setIsExpanded] = useState(false);
  if (subcategories.length === 0) return null;

  const cellCount = COLLAPSED_ROW_COUNT * columnCount;
  const isCollapsible = subcategories.length > cellCount;
  const entries =
    isCollapsible && !isExpanded ? listLargestCategories(subcategories, cellCount - 1) : subcategories;
  return (
    <View role="group" aria-label="Subcategories" style={styles.list}>
      {entries.map(({ id, name, productCount }) => (
        <Touchable
          key={id}
          aria-label={productCount ? `${name}, ${formatProductCount(productCount)}` : name}
          onPress={() => openCategory(id)}
          style={[styles.entry, { width }]}
        >
          <Text variant="captionStrong">{name}</Text>
          <Text variant="caption" color="secondary" style={styles.count}>
            {productCount && formatCount(productCount)}
          </Text>
        </Touchable>
      ))}
      {isCollapsible && (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.entry, { width }]}
        >
          <Text variant="captionStrong" color="primary">
            {isExpanded ? 'Show fewer' : `Show all ${subcategories.length}`}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="primary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.xxs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  count: { flexShrink: 0 },
}));
