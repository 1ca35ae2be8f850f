import { useSearchQuery } from '../../api/catalogue.js';
import { LiveText } from '../../components/LiveText.js';
import { Text } from '../../components/Text.js';
import { ProductList } from '../catalogue/ProductList.js';
import { NoResults } from './NoResults.js';

/** The matches of one `type`. Those of the previous text stay until the new ones arrive. */
export function SearchResults({ q, type, onChangeType }) {
  const query = useSearchQuery({ q, type });
  const { typeCounts, correctedQuery } = query.data ?? {};
  const correction = correctedQuery && (
    <LiveText color="secondary" announcement={`Showing results for ${correctedQuery}`}>
      No exact match. Showing results for <Text variant="bodyStrong">{`“${correctedQuery}”`}</Text>
    </LiveText>
  );
  const empty = !query.isPlaceholderData && (
    <NoResults text={q} type={type} typeCounts={typeCounts} onChangeType={onChangeType} />
  );
  return <ProductList query={query} isTab scrollResetKey={q} header={correction} empty={empty} />;
}
