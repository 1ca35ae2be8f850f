import { EmptyState } from '../../../components/EmptyState.js';
import { QueryScreen } from '../../../components/QueryState.js';
import { navigateToTab } from '../../../services/rootNavigation.js';

/** `message` and `action` default to those for a link that names nothing. */
export function UnavailableItem({
  message = 'The link may be out of date or incomplete. Try searching for it instead.',
  action = { label: 'Search the shop', onPress: () => navigateToTab('Search') },
}) {
  return (
    <EmptyState icon="unlink-outline" title="Item no longer available" message={message} action={action} />
  );
}

/** A QueryScreen for a product or configuration, which a link may name after it has gone. */
export function ItemQueryScreen({ title = 'Product', ...props }) {
  return <QueryScreen {...props} title={title} notFound={<UnavailableItem />} />;
}

/** A list's summary has no options, so a screen that starts from selections waits for the whole product. */
export function omitPlaceholder(query) {
  return query.isPlaceholderData ? { ...query, data: undefined } : query;
}
