import { useState } from 'react';
import { CompactChip } from '../../../components/CompactChip.js';
import { RadioRow } from '../../../components/RadioRow.js';
import { Sheet } from '../../../components/Sheet.js';
import { Stack } from '../../../components/Stack.js';

// An undefined sort is the API's default, so an unsorted list has one cache entry.
const SORT_ORDERS = [
  { value: undefined, label: 'Relevance' },
  { value: 'priceAsc', label: 'Lowest price' },
  { value: 'priceDesc', label: 'Highest price' },
  { value: 'rating', label: 'Top rated' },
];

export function SortControl({ sort, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const currentLabel = SORT_ORDERS.find(({ value }) => value === sort).label;
  const selectSort = (value) => {
    setIsOpen(false);
    onChange(value);
  };
  return (
    <>
      <CompactChip
        label={currentLabel}
        aria-label={`Sort by: ${currentLabel}`}
        icon="swap-vertical-outline"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Sort by" onClose={() => setIsOpen(false)}>
        <Stack gap="sm" role="radiogroup" aria-label="Sort by">
          {SORT_ORDERS.map(({ value, label }) => (
            <RadioRow
              key={label}
              label={label}
              isSelected={value === sort}
              onPress={() => selectSort(value)}
            />
          ))}
        </Stack>
      </Sheet>
    </>
  );
}
