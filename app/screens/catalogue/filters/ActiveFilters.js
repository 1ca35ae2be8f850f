import { formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { CompactChip, CompactChipGroup } from '../../../components/CompactChip.js';
import { LiveText } from '../../../components/LiveText.js';
import { spacing } from '../../../theme/metrics.js';
import { listActiveFilters, toggleFilter } from './filters.js';
import { useFilterFormatter } from './useFilterFormatter.js';

export function UnknownSizeNote({ count }) {
  if (!count) return null;
  return (
    <LiveText variant="caption" color="secondary" style={{ paddingVertical: spacing.xs }}>
      {`We left out ${formatProductCount(count)} of unknown size.`}
    </LiveText>
  );
}

function RemovableChips({ activeFilters, onRemove }) {
  const formatLabel = useFilterFormatter();
  return (
    <CompactChipGroup role="group" aria-label="Active filters">
      {activeFilters.map((filter) => (
        <CompactChip
          key={`${filter.name} ${filter.value}`}
          label={formatLabel(filter)}
          aria-label={`Remove filter: ${formatLabel(filter)}`}
          trailingIcon="close"
          variant="tinted"
          onPress={() => onRemove(filter)}
        />
      ))}
    </CompactChipGroup>
  );
}

/** A chip for each active filter, which removes it. Another control shows the filter `omittedName`. */
export function ActiveFilters({ filters, omittedName, onChange }) {
  const activeFilters = listActiveFilters(filters).filter(({ name }) => name !== omittedName);
  if (activeFilters.length === 0) return null;
  return (
    <RemovableChips
      activeFilters={activeFilters}
      onRemove={(filter) => onChange(toggleFilter(filters, filter))}
    />
  );
}
