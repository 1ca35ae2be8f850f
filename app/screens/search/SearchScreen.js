import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { MIN_SEARCH_LENGTH, prefetchSearch, useSearchQuery } from '../../api/catalogue.js';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { Heading } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { spacing } from '../../theme/metrics.js';
import { CategoryGrid } from '../catalogue/CategoryGrid.js';
import { SearchField } from '../../components/SearchField.js';
import { SearchResults } from './SearchResults.js';

const TYPE_LABELS = { product: 'Products', spare: 'Spares' };

function parseSearchParams({ q, type }) {
  return { text: String(q).slice(0, MAX_SEARCH_LENGTH), chosenType: type === 'spare' ? type : undefined };
}

/** Returns `{ text, chosenType }` and its updater. Each navigation here with a `q` parameter overwrites both. */
function useSearchState(params) {
  const [state, setState] = useState({ text: '' });
  const hasNewParams = params !== state.params && params?.q !== undefined;
  const search = hasNewParams ? parseSearchParams(params) : state;
  return [search, (changes) => setState({ ...search, ...changes, params })];
}

/** Until the customer chooses a side, a text that matches only spares shows them. */
const getDefaultType = (typeCounts) =>
  typeCounts?.product === 0 && typeCounts.spare > 0 ? 'spare' : 'product';

function TypeToggle({ type, typeCounts, onChange }) {
  return (
    <Row gap="sm">
      {Object.entries(TYPE_LABELS).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          count={typeCounts?.[value]}
          isSelected={value === type}
          onPress={() => onChange(value)}
          style={{ flexShrink: 1 }}
        />
      ))}
    </Row>
  );
}

function SearchStart({ type }) {
  const isOnline = useIsOnline();
  if (isOnline && type === 'spare') {
    return (
      <EmptyState
        icon="construct-outline"
        title="Find the right spare"
        message="Type the part's name or number, or the model code on your machine's rating plate."
      />
    );
  }
  return (
    <>
      {!isOnline && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="secondary"
          title="Search needs a connection"
          message="You can still browse the categories, and the products that you have opened before."
        />
      )}
      <Heading style={{ paddingTop: spacing.sm }}>Browse by category</Heading>
      <CategoryGrid />
    </>
  );
}

export function SearchScreen({ route }) {
  const isOnline = useIsOnline();
  const inputRef = useRef(null);
  const [{ text, chosenType }, changeSearch] = useSearchState(route.params);
  const q = text.trim();
  const canSearch = (searchText) => isOnline && searchText.length >= MIN_SEARCH_LENGTH;
  const isSearching = canSearch(q);
  const query = useSearchQuery({ q, type: chosenType }, { enabled: isSearching });
  const typeCounts = isSearching ? query.data?.typeCounts : undefined;
  const type = chosenType ?? getDefaultType(typeCounts);
  const chooseType = (value) => changeSearch({ chosenType: value });
  const changeText = (value) => {
    const searchText = value.trim();
    if (searchText !== q && canSearch(searchText)) prefetchSearch({ q: searchText, type: chosenType });
    changeSearch({ text: value });
  };

  const shouldFocusInput = useIsFocused() && isOnline && text === '';
  useEffect(() => {
    if (shouldFocusInput) inputRef.current.focus();
  }, [shouldFocusInput]);

  const toolbar = (
    <>
      <SearchField
        label="Search products and spares"
        placeholder="Name, brand or code"
        inputRef={inputRef}
        value={text}
        isBusy={isSearching && query.isPlaceholderData}
        onChangeText={changeText}
      />
      {isOnline && <TypeToggle type={type} typeCounts={typeCounts} onChange={chooseType} />}
    </>
  );
  return (
    <Screen title="Search" isTab isWide isScrollable={!isSearching} toolbar={toolbar}>
      {isSearching ? (
        <SearchResults key={type} q={q} type={type} onChangeType={chooseType} />
      ) : (
        <SearchStart type={type} />
      )}
    </Screen>
  );
}
