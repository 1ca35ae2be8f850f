import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout.js';
import { useStagedItems } from '../hooks/useStagedItems.js';
import { spacing } from '../theme/metrics.js';
import { Button } from './Button.js';
import { ErrorNotice } from './Notice.js';
import { QueryState } from './QueryState.js';
import { Spinner } from './Spinner.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

const CELL_GAP = spacing.md;
const NO_ITEMS = [];
const UNANCHORED_SCROLLING = { disabled: true };

const getItemKey = (item) => item.id;

function NextPageState({ query }) {
  return (
    <Stack style={styles.footer}>
      {query.isFetchingNextPage && <Spinner />}
      {query.hasNextPage && query.isPaused && (
        <Text color="secondary" isCentered>
          More will load when you're back online.
        </Text>
      )}
      {query.isFetchNextPageError && !query.isFetching && (
        <>
          <ErrorNotice error={query.error} />
          <Button label="Try again" variant="tinted" onPress={() => query.fetchNextPage()} />
        </>
      )}
    </Stack>
  );
}

async function loadNextPage(query) {
  if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
  // fetchNextPage would cancel a refetch under way, and leave the cached pages out of date.
  if (query.fetchStatus !== 'idle') await query.refetch({ cancelRefetch: false });
  query.fetchNextPage({ cancelRefetch: false });
}

/**
 * An endless list for a Screen that is not scrollable. `query` is an infinite query whose data is the array of
 * items, unless `getItems(data)` extracts it. `empty` shows when there are none.
 * Optional: `header` scrolls above the items and every other state, `columnCount` makes a grid, `isFlush` removes
 * the space around the items, and a change of `scrollResetKey` returns to the top. The first `leadingRowCount` rows
 * of new data render one frame before the others. Other props go to FlashList.
 */
export function PagedList({
  query,
  getItems = (items) => items,
  renderItem,
  header,
  empty,
  offlineTitle,
  columnCount = 1,
  isFlush,
  scrollResetKey,
  leadingRowCount = 0,
  ...listProps
}) {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const items = query.data === undefined ? NO_ITEMS : getItems(query.data);
  const stagedItems = useStagedItems(items, leadingRowCount * columnCount);
  const isEmpty = items.length === 0;
  const renderCell = useCallback((info) => <View style={styles.cell}>{renderItem(info)}</View>, [renderItem]);
  const paddingHorizontal = isFlush ? 0 : gutter - CELL_GAP / 2;
  return (
    <FlashList
      ref={listRef}
      data={stagedItems}
      renderItem={isFlush ? renderItem : renderCell}
      keyExtractor={getItemKey}
      numColumns={columnCount}
      onEndReached={stagedItems === items ? () => loadNextPage(query) : undefined}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED_SCROLLING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      tabIndex={isEmpty ? 0 : undefined}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={{ paddingHorizontal: gutter - paddingHorizontal }}
      ListEmptyComponent={
        <QueryState query={query} offlineTitle={offlineTitle}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={isEmpty ? null : <NextPageState query={query} />}
      contentContainerStyle={{
        flexGrow: 1,
        paddingHorizontal,
        paddingTop: isFlush ? 0 : spacing.xs,
        paddingBottom: insets.bottom,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
  footer: { padding: CELL_GAP },
});
