import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompactChip, CompactChipGroup } from '../../components/CompactChip.js';
import { CompareTray } from '../compare/CompareTray.js';
import { listActiveFilters } from './filters/filters.js';
import { FilterSheet } from './filters/FilterSheet.js';
import { SortControl } from './filters/SortControl.js';

/** Filter, sort and the compare tray for the list of the request `scope`. `onChange` takes `{ filters }` or `{ sort }`. */
export function ListToolbar({ scope, filters, sort, status, onChange }) {
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const filterCount = listActiveFilters(filters).length;
  return (
    <CompactChipGroup>
      <CompactChip
        label="Filter"
        count={filterCount || undefined}
        icon="options-outline"
        variant={filterCount > 0 ? 'selected' : 'plain'}
        onPress={() => setIsFilterOpen(true)}
      />
      <SortControl sort={sort} onChange={(newSort) => onChange({ sort: newSort })} />
      <CompareTray />
      <View style={styles.status}>{status}</View>
      {isFilterOpen && (
        <FilterSheet
          scope={scope}
          filters={filters}
          onChange={(newFilters) => onChange({ filters: newFilters })}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </CompactChipGroup>
  );
}

const styles = StyleSheet.create({ status: { flexGrow: 1, alignItems: 'flex-end' } });
