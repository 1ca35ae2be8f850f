import { Button } from '../../../components/Button.js';
import { ErrorNotice } from '../../../components/Notice.js';

/** Loads the next page of the infinite `query`, for a list inside a card. */
export function ShowMoreButton({ query, label }) {
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <ErrorNotice error={query.error} />}
      <Button
        label={label}
        variant="tinted"
        isCompact
        requiresConnection
        isBusy={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </>
  );
}
