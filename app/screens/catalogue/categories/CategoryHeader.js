import { listSubcategories } from '@hobandhatch/domain/catalogue/categories.js';
import { useCachedCategories } from '../../../api/catalogue.js';
import { ChipRow } from '../../../components/ChipRow.js';
import { CompactChip } from '../../../components/CompactChip.js';
import { ActiveFilters } from '../filters/ActiveFilters.js';
import { listActiveFilters } from '../filters/filters.js';
import { SubcategoryList } from './SubcategoryList.js';

const MAX_CHIP_COUNT = 4;

function SubcategoryChips({ subcategories, filters, onChange }) {
  return (
    <ChipRow>
      {[{ name: 'All' }, ...subcategories].map(({ id, name }) => (
        <CompactChip
          key={id ?? ''}
          label={name}
          isSelected={id === filters.subcategoryId}
          onPress={() => onChange({ ...filters, subcategoryId: id })}
        />
      ))}
    </ChipRow>
  );
}

/** The active filters and the subcategories: a few as chips that narrow the list, and more as a list of their own. */
export function CategoryHeader({ scope: { categoryId }, filters, onChange }) {
  const categories = useCachedCategories();
  const children = listSubcategories(categories, categoryId);
  const hasChips = children.length > 0 && children.length <= MAX_CHIP_COUNT;
  const listedParentId = filters.subcategoryId ?? (hasChips ? undefined : categoryId);
  // The counts of the list are those of whole categories. The filter sheet has the filtered ones.
  const isWholeCategory = listActiveFilters(filters).every(({ name }) => name === 'subcategoryId');
  return (
    <>
      {hasChips && <SubcategoryChips subcategories={children} filters={filters} onChange={onChange} />}
      <ActiveFilters filters={filters} omittedName={hasChips && 'subcategoryId'} onChange={onChange} />
      {listedParentId !== undefined && isWholeCategory && (
        <SubcategoryList subcategories={listSubcategories(categories, listedParentId)} />
      )}
    </>
  );
}
