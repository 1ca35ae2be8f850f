import { describeItem } from '@hobandhatch/domain/catalogue/options/describeItem.js';
import { listSpecificationRows } from '@hobandhatch/domain/catalogue/options/specificationRows.js';
import { memo } from 'react';
import { FactRow } from './FactRow.js';

const FACT_FORMATS = {
  Size: { icon: 'resize-outline', formatLabel: (value) => value },
  Gas: { icon: 'flame-outline', formatLabel: (value) => `Gas: ${value}` },
  Electricity: { icon: 'flash-outline', formatLabel: (value) => `Electric: ${value}` },
  Warranty: { icon: 'shield-checkmark-outline', formatLabel: (value) => `Warranty: ${value}` },
};

/** The size, supplies, loads and warranty of `item`, a configuration of `product`. */
export const ItemFacts = memo(({ product, item }) => {
  return listSpecificationRows(describeItem(product, item)).map(({ name, value }) => {
    const { icon, formatLabel } = FACT_FORMATS[name];
    return <FactRow key={name} icon={icon} label={formatLabel(value)} />;
  });
});
