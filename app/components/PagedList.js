import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../theme/metrics.js';
import { Button } from './Button.js';
import { ErrorNotice } from './Notice.js';
import { QueryState } from './QueryState.js';
import { Spinner } from './Spinner.js';
import { Stack } from './Stack.js';
import { Text } from './Text.js';

const CELL_GAP = spacing.md;

const getItemKey = (item) => item.id;

function NextPageState({ query }) {
  return (
    <Stack style={styles.cell}>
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

function LoadedList({
  query,
  renderItem,
  header,
  columnCount = 1,
  bottomClearance = 0,
  scrollResetKey,
  ...listProps
}) {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const renderCell = useCallback((info) => <View style={styles.cell}>{renderItem(info)}</View>, [renderItem]);
  const loadNextPage = async () => {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    // fetchNextPage would cancel a refetch under way, and leave the cached pages out of date.
    if (query.fetchStatus !== 'idle') await query.refetch({ cancelRefetch: false });
    query.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <FlashList
      ref={listRef}
      renderItem={renderCell}
      keyExtractor={getItemKey}
      numColumns={columnCount}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      ListHeaderComponent={header ? <View style={styles.cell}>{header}</View> : null}
      ListFooterComponent={<NextPageState query={query} />}
      contentContainerStyle={{
        paddingHorizontal: gutter - CELL_GAP / 2,
        paddingTop: spacing.xs,
        paddingBottom: insets.bottom + bottomClearance,
      }}
      {...listProps}
    />
  );
}

/**
 * An endless list for a Screen that is not scrollable. `query` is an infinite query whose data is the array of
 * items, unless `getItems(data)` extracts it. `empty` shows when there are none.
 * Optional: `header` scrolls above the items, `columnCount` makes a grid, `bottomClearance` adds space at the
 * end, and a change of `scrollResetKey` returns to the top. Other props go to FlashList.
 */
export function PagedList({ query, getItems = (items) => items, empty, offlineTitle, ...listProps }) {
  const items = query.data === undefined ? [] : getItems(query.data);
  if (items.length > 0) return <LoadedList query={query} data={items} {...listProps} />;
  return (
    <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <QueryState query={query} offlineTitle={offlineTitle}>
        {() => empty}
      </QueryState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CELL_GAP / 2, paddingBottom: CELL_GAP },
  state: { flexGrow: 1 },
});
