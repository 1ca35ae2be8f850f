import { pluralizeNoun } from '@hobandhatch/domain/platform/wording.js';
import { EmptyState } from '../../components/EmptyState.js';
import { navigateToTab } from '../../services/rootNavigation.js';

/** Offers the other side of the products/spares toggle when that side has results. */
export function NoResults({ text, type, typeCounts, onChangeType }) {
  const otherType = type === 'product' ? 'spare' : 'product';
  const otherCount = typeCounts?.[otherType];
  if (otherCount) {
    return (
      <EmptyState
        icon="swap-horizontal"
        title={`No ${type}s for “${text}”`}
        action={{
          label: `Show ${otherCount} matching ${pluralizeNoun(otherType, otherCount)}`,
          onPress: () => onChangeType(otherType),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={`Nothing found for “${text}”`}
      message="Try fewer words, or the code on the rating plate."
      action={{ label: 'Scan a barcode', variant: 'tinted', onPress: () => navigateToTab('Scan') }}
    />
  );
}
