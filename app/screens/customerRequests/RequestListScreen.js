import { Chip } from '../../components/Chip.js';
import { ChipRow } from '../../components/ChipRow.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PagedList } from '../../components/PagedList.js';
import { Screen } from '../../components/Screen.js';
import { useLayout } from '../../hooks/useLayout.js';

/**
 * Lists quotes, lease requests or forms, with a chip for each of `statuses`.
 * `query` loads those in `status`, and `emptyState` holds the EmptyState props for an account without any.
 */
export function RequestListScreen({
  title,
  actions,
  notice,
  statuses,
  status,
  onSelectStatus,
  query,
  emptyState,
  renderRequest,
}) {
  const hasNoRequests = !status && query.data?.length === 0;
  const showAll = () => onSelectStatus(undefined);
  const filter = (
    <ChipRow>
      <Chip label="All" isSelected={!status} onPress={showAll} />
      {Object.entries(statuses).map(([value, { label }]) => (
        <Chip key={value} label={label} isSelected={status === value} onPress={() => onSelectStatus(value)} />
      ))}
    </ChipRow>
  );
  const noMatchState = {
    icon: 'funnel-outline',
    title: 'None with this status',
    action: { label: 'Show all', onPress: showAll },
  };
  return (
    <Screen
      title={title}
      actions={actions}
      isWide
      isScrollable={false}
      toolbar={
        <>
          {!hasNoRequests && filter}
          {notice}
        </>
      }
    >
      <PagedList
        query={query}
        columnCount={useLayout().isTablet ? 2 : 1}
        scrollResetKey={status}
        empty={<EmptyState {...(status ? noMatchState : emptyState)} />}
        renderItem={({ item }) => renderRequest(item)}
      />
    </Screen>
  );
}
