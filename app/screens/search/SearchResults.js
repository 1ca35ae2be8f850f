import { useSearchQuery } from '../../api/catalogue.js';
import { Text } from '../../components/Text.js';
import { ProductList } from '../catalogue/ProductList.js';
import { NoResults } from './NoResults.js';

/** The matches of one `type`. Those of the previous text stay until the new ones arrive. */
export function SearchResults({ q, type, onChangeType }) {
  const query = useSearchQuery({ q, type });
  const { typeCounts, correctedQuery } = query.data ?? {};
  const correction = correctedQuery && (
    <Text color="secondary" aria-live="polite">
      No exact match. Showing results for <Text variant="bodyStrong">{`“${correctedQuery}”`}</Text>
    </Text>
  );
  const empty = !query.isPlaceholderData && (
    <NoResults text={q} type={type} typeCounts={typeCounts} onChangeType={onChangeType} />
  );
  return <ProductList query={query} isTab scrollResetKey={q} header={correction} empty={empty} />;
}
