import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout.js';
import { spacing } from '../theme/metrics.js';
import { Button } from './Button.js';
import { ErrorNotice } from './Notice.js';
import { QueryState } from './QueryState.js';
import { Spinner } from './Spinner.js';
import { Stack } from './Stack.js';

function ItemSeparator() {
  return <View style={{ height: spacing.md }} />;
}

function NextPageState({ query }) {
  return (
    <Stack style={{ paddingTop: spacing.lg }}>
      {query.isFetchingNextPage && <Spinner />}
      {query.isFetchNextPageError && !query.isFetching && (
        <>
          <ErrorNotice error={query.error} />
          <Button label="Try again" variant="tinted" onPress={() => query.fetchNextPage()} />
        </>
      )}
    </Stack>
  );
}

/**
 * An endless list for a Screen that is not scrollable. `query` is an infinite query whose data is the array of
 * items, unless `getItems(data)` extracts it. `empty` shows when there are none. Other props go to FlashList.
 */
export function PagedList({ query, getItems = (items) => items, empty, offlineTitle, ...listProps }) {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) query.fetchNextPage();
  };
  return (
    <QueryState query={query} offlineTitle={offlineTitle}>
      {(data) =>
        getItems(data).length === 0 ? (
          empty
        ) : (
          <FlashList
            data={getItems(data)}
            keyExtractor={(item) => item.id}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1.5}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            ItemSeparatorComponent={ItemSeparator}
            ListFooterComponent={<NextPageState query={query} />}
            contentContainerStyle={{
              paddingHorizontal: gutter,
              paddingTop: spacing.xs,
              paddingBottom: insets.bottom + spacing.sm,
            }}
            {...listProps}
          />
        )
      }
    </QueryState>
  );
}
