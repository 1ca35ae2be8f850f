import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { MIN_SEARCH_LENGTH, prefetchSearch, useSearchQuery } from '../../api/catalogue.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { SearchField } from '../../components/SearchField.js';
import { Stack } from '../../components/Stack.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useLayout } from '../../hooks/useLayout.js';
import { Departments } from '../catalogue/categories/Departments.js';
import { NO_FILTERS } from '../catalogue/filters/filters.js';
import { ListToolbar } from '../catalogue/ListToolbar.js';
import { SearchProgress, SearchResults } from './SearchResults.js';
import { TypeToggle } from './TypeToggle.js';
import { useSearchState } from './useSearchState.js';

const SINGLE_ROW_STYLE = { flexDirection: 'row', alignItems: 'center' };

/**
 * Until the customer chooses a side, a text that matches only spares shows them.
 * Any other response selects undefined, as no response does, so that it does not render the whole screen again.
 */
function selectDefaultType({ pages: [{ typeCounts }] }) {
  return typeCounts.product === 0 && typeCounts.spare > 0 ? 'spare' : undefined;
}

function SearchStart({ type, isOnline }) {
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
      <Departments title="Browse by category" />
    </>
  );
}

/** Returns the ref of an input that takes the focus while its screen is shown and `isEnabled`. */
function useAutoFocus(isEnabled) {
  const inputRef = useRef(null);
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) inputRef.current.focus();
    }, [isEnabled]),
  );
  return inputRef;
}

export function SearchScreen({ route }) {
  const isOnline = useIsOnline();
  const { isShort } = useLayout();
  const [{ text, chosenType, filters, sort }, changeSearch] = useSearchState(route.params);
  const inputRef = useAutoFocus(isOnline && text === '');
  const q = text.trim();
  const isSearching = isOnline && q.length >= MIN_SEARCH_LENGTH;
  const chosenRequest = { q, type: chosenType, ...filters, sort };
  const { data: defaultType } = useSearchQuery(chosenRequest, {
    enabled: isSearching,
    select: selectDefaultType,
  });
  const type = chosenType ?? ((isSearching && defaultType) || 'product');
  const request = { ...chosenRequest, type };

  const chooseType = (value) => changeSearch({ chosenType: value });
  // A filter that leaves no products must not switch the list to spares.
  const refineSearch = (changes) => changeSearch({ ...changes, chosenType: type });
  const changeText = (value) => {
    const searchText = value.trim();
    if (searchText.length < MIN_SEARCH_LENGTH)
      return changeSearch({ text: value, filters: NO_FILTERS, sort: undefined });
    if (isOnline && searchText !== q) prefetchSearch({ ...chosenRequest, q: searchText });
    changeSearch({ text: value });
  };

  const toolbar = (
    <Stack gap="sm" style={isShort && SINGLE_ROW_STYLE}>
      <Stack isFlexible={isShort}>
        <SearchField
          label="Search products and spares"
          placeholder="Name, brand or code"
          inputRef={inputRef}
          value={text}
          onChangeText={changeText}
        />
      </Stack>
      {isSearching && (
        <Stack isFlexible={isShort}>
          <ListToolbar
            scope={{ q, type }}
            filters={filters}
            sort={sort}
            status={<SearchProgress request={request} />}
            onChange={refineSearch}
          />
        </Stack>
      )}
    </Stack>
  );
  const toggle = isOnline && (
    <TypeToggle request={chosenRequest} type={type} isSearching={isSearching} onChange={chooseType} />
  );
  return (
    <Screen title="Search" actions={toggle} isTab isWide isScrollable={!isSearching} toolbar={toolbar}>
      {isSearching ? (
        <SearchResults
          key={type}
          request={request}
          filters={filters}
          onChangeFilters={(newFilters) => refineSearch({ filters: newFilters })}
          onChangeType={chooseType}
        />
      ) : (
        <SearchStart type={type} isOnline={isOnline} />
      )}
    </Screen>
  );
}
