import { useState } from 'react';
import { Button } from '../../../components/Button.js';
import { CompactChip, CompactChipGroup } from '../../../components/CompactChip.js';
import { Stack } from '../../../components/Stack.js';
import { Heading } from '../../../components/Text.js';
import { isFilterActive, toggleFilter } from './filters.js';

const COLLAPSED_CHIP_COUNT = 8;

export function FilterSection({ title, children }) {
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Heading level={3} variant="overline" color="secondary">
        {title}
      </Heading>
      {children}
    </Stack>
  );
}

/** A toggle for each `{ name, value, label, count? }` of `entries`. */
export function FilterChips({ entries, filters, onChange }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEntries = entries.filter(
    (entry, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || isFilterActive(filters, entry),
  );
  return (
    <CompactChipGroup>
      {visibleEntries.map(({ name, value, ...chipProps }) => {
        const isSelected = isFilterActive(filters, { name, value });
        return (
          <CompactChip
            key={`${name} ${value}`}
            {...chipProps}
            icon={isSelected ? 'checkmark' : undefined}
            isSelected={isSelected}
            disabled={chipProps.count === 0 && !isSelected}
            onPress={() => onChange(toggleFilter(filters, { name, value }))}
          />
        );
      })}
      {visibleEntries.length < entries.length && (
        <Button
          label={`Show all ${entries.length}`}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
    </CompactChipGroup>
  );
}
