import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { RadioRow } from '../../components/RadioRow.js';
import { Sheet } from '../../components/Sheet.js';
import { Stack } from '../../components/Stack.js';

const SORT_LABELS = {
  relevance: 'Relevance',
  priceAsc: 'Lowest price',
  priceDesc: 'Highest price',
  rating: 'Top rated',
};

export function SortControl({ sort, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectSort = (value) => {
    setIsOpen(false);
    onChange(value);
  };
  return (
    <>
      <Button
        label={SORT_LABELS[sort]}
        aria-label={`Sort by: ${SORT_LABELS[sort]}`}
        icon="swap-vertical-outline"
        variant="text"
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title="Sort by" onClose={() => setIsOpen(false)}>
        <Stack gap="sm" role="radiogroup" aria-label="Sort by">
          {Object.entries(SORT_LABELS).map(([value, label]) => (
            <RadioRow
              key={value}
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
