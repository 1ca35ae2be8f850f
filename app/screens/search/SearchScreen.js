import { MAX_SEARCH_LENGTH } from '@hobandhatch/domain/limits.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useSearchQuery } from '../../api/catalogue.js';
import { Chip } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Screen } from '../../components/Screen.js';
import { Row } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { CategoryGrid } from '../catalogue/CategoryGrid.js';
import { ProductList } from '../catalogue/ProductList.js';
import { NoResults } from './NoResults.js';
import { SearchField } from './SearchField.js';

const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_MS = 60;
const TYPE_LABELS = { product: 'Products', spare: 'Spares' };

/** Returns the text state, which each navigation to this screen with a `q` parameter overwrites. */
function useSearchText(params) {
  const [state, setState] = useState({ params: undefined, text: '' });
  const hasNewText = params !== state.params && params?.q !== undefined;
  const text = hasNewText ? String(params.q).slice(0, MAX_SEARCH_LENGTH) : state.text;
  return [text, (newText) => setState({ params, text: newText })];
}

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

export function SearchScreen({ route }) {
  const isOnline = useIsOnline();
  const inputRef = useRef(null);
  const [text, setText] = useSearchText(route.params);
  const [type, setType] = useState('product');
  const [q] = useDebounce(text.trim(), DEBOUNCE_MS);
  const isSearching = isOnline && q.length >= MIN_SEARCH_LENGTH;
  const query = useSearchQuery({ q, type }, { enabled: isSearching });
  const { typeCounts, correctedQuery } = query.data ?? {};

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
        onChangeText={setText}
      />
      {isSearching && <TypeToggle type={type} typeCounts={typeCounts} onChange={setType} />}
    </>
  );
  return (
    <Screen title="Search" isTab isWide isScrollable={!isSearching} toolbar={toolbar}>
      {!isOnline && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="secondary"
          title="Search needs a connection"
          message="You can still browse the categories, and the products that you have opened before."
        />
      )}
      {isSearching ? (
        <ProductList
          query={query}
          isTab
          scrollResetKey={`${type} ${q}`}
          header={
            correctedQuery && <Text color="secondary">{`Showing results for “${correctedQuery}”`}</Text>
          }
          empty={
            !query.isPlaceholderData && (
              <NoResults text={q} type={type} typeCounts={typeCounts} onChangeType={setType} />
            )
          }
        />
      ) : (
        <>
          <Heading>Browse by category</Heading>
          <CategoryGrid />
        </>
      )}
    </Screen>
  );
}
