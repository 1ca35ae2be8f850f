import { useProductQueries } from '../../api/catalogue.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import {
  clearComparedProducts,
  COMPARE_LIMITS,
  removeComparedProduct,
  useComparedItems,
} from '../../stores/compareStore.js';
import { useUser } from '../../stores/sessionStore.js';
import { buildComparedProduct } from './buildComparedProduct.js';
import { buildComparisonRows } from './buildComparisonRows.js';
import { ComparisonTable } from './ComparisonTable.js';

const FIND_PRODUCTS_ACTION = { label: 'Find products', onPress: () => navigateToTab('Search') };

/** Explains the `entries`, each `{ id, title, query }`, that have no column. */
function UnloadedProducts({ entries }) {
  const failedEntries = entries.filter(({ query }) => !query.isFetching);
  if (failedEntries.length === 0) return <Spinner />;
  const [{ title, query: firstQuery }, ...otherEntries] = failedEntries;
  const refetchAll = () => failedEntries.forEach(({ query }) => query.refetch());
  const removeAll = () => failedEntries.forEach(({ id }) => removeComparedProduct(id));
  return (
    <Notice
      tone="warning"
      title={`${title}${otherEntries.length > 0 ? ` and ${otherEntries.length} more` : ''} didn't load`}
      message={firstQuery.error?.message ?? 'This needs a connection.'}
      actions={[
        { label: 'Try again', requiresConnection: true, onPress: refetchAll },
        { label: 'Remove', onPress: removeAll },
      ]}
    />
  );
}

export function CompareScreen({ navigation }) {
  const items = useComparedItems();
  const queries = useProductQueries(
    items.map((item) => item.id),
    buildComparedProduct,
  );
  const kwhPricePence = useUser()?.kwhPricePence;
  const requireSignIn = useRequireSignIn();

  if (items.length === 0) {
    return (
      <Screen title="Compare">
        <EmptyState
          icon="git-compare-outline"
          title="Nothing to compare yet"
          message={`Press Compare on ${COMPARE_LIMITS.min} to ${COMPARE_LIMITS.max} products to see them side by side.`}
          action={FIND_PRODUCTS_ACTION}
        />
      </Screen>
    );
  }

  // An item's id can be a variant's, whose product has the id of its family.
  const entries = items.map((item, index) => ({
    ...item,
    query: queries[index],
    product: queries[index].data,
  }));
  const columns = entries.filter(({ product }) => product);
  const products = columns.map(({ product }) => product);
  const notice =
    columns.length < entries.length ? (
      <UnloadedProducts entries={entries.filter(({ product }) => !product)} />
    ) : (
      items.length < COMPARE_LIMITS.min && (
        <Notice message="Add another product to see how they differ." actions={[FIND_PRODUCTS_ACTION]} />
      )
    );
  const kwhPriceLink = !kwhPricePence && products.some(({ powerType }) => powerType !== 'none') && (
    <MenuRow
      icon="flash-outline"
      label="Set your kWh price"
      description="Compare what each one costs to run for a year."
      onPress={() => requireSignIn(() => navigation.navigate('KwhPrice'))}
    />
  );
  return (
    <Screen
      title="Compare"
      actions={<IconButton icon="trash-outline" label="Clear comparison" onPress={clearComparedProducts} />}
      toolbar={notice}
      isWide
      isScrollable={false}
    >
      {columns.length > 0 && (
        <ComparisonTable
          columns={columns}
          rows={buildComparisonRows(products, kwhPricePence)}
          footer={kwhPriceLink}
        />
      )}
    </Screen>
  );
}
