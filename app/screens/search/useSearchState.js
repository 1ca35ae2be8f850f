import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { NO_FILTERS } from '../catalogue/filters/filters.js';

function parseSearchParams(params) {
  return {
    params,
    text: String(params?.q ?? '').slice(0, MAX_SEARCH_LENGTH),
    chosenType: params?.type === 'spare' ? 'spare' : undefined,
    filters: NO_FILTERS,
  };
}

/** Returns `{ text, chosenType, filters, sort }` and its updater. A navigation with a `q` param starts a new search. */
export function useSearchState(params) {
  const navigation = useNavigation();
  const [search, setSearch] = useState(() => parseSearchParams(params));
  if (params?.q !== undefined && params !== search.params) setSearch(parseSearchParams(params));
  useEffect(() => {
    // The route keeps its params, and the tab bar would apply them again.
    if (params?.q !== undefined) navigation.setParams({ q: undefined, type: undefined });
  }, [navigation, params]);
  return [search, (changes) => setSearch((current) => ({ ...current, ...changes }))];
}
