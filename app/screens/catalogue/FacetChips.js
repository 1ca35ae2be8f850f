import { useState } from 'react';
import { Button } from '../../components/Button.js';
import { Chip } from '../../components/Chip.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading } from '../../components/Text.js';

const COLLAPSED_CHIP_COUNT = 10;

/** One chip per `{ value, count }` of `facet`. A selected value stays listed when nothing has it any more. */
export function FacetChips({ title, facet, selectedValues, getLabel = String, onToggle }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isSelected = (value) => selectedValues.includes(value);
  const absentValues = selectedValues.filter((value) => !facet.some((entry) => entry.value === value));
  const entries = [...facet, ...absentValues.map((value) => ({ value, count: 0 }))];
  if (entries.length === 0) return null;

  const visibleEntries = entries.filter(
    ({ value }, index) => isExpanded || index < COLLAPSED_CHIP_COUNT || isSelected(value),
  );
  return (
    <Stack gap="sm">
      <Heading level={3} variant="overline" color="secondary">
        {title}
      </Heading>
      <Row gap="sm" isWrapping>
        {visibleEntries.map(({ value, count }) => (
          <Chip
            key={value}
            label={getLabel(value)}
            count={count}
            icon={isSelected(value) ? 'checkmark' : undefined}
            isSelected={isSelected(value)}
            onPress={() => onToggle(value)}
            style={{ maxWidth: '100%' }}
          />
        ))}
        {visibleEntries.length < entries.length && (
          <Button
            label={`Show all ${entries.length}`}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Stack>
  );
}
