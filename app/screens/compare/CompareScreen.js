import { useProductQueries } from '../../api/catalogue.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { EmptyState } from '../../components/EmptyState.js';
import { MenuRow } from '../../components/MenuRow.js';
import { Notice } from '../../components/Notice.js';
import { Screen } from '../../components/Screen.js';
import { Spinner } from '../../components/Spinner.js';
import { Text } from '../../components/Text.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useRequireSignIn } from '../../hooks/useRequireSignIn.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import {
  clearComparedProducts,
  COMPARE_LIMITS,
  removeComparedProduct,
  useComparedItems,
} from '../../stores/compareStore.js';
import { useUser } from '../../stores/sessionStore.js';
import { buildComparisonRows } from './buildComparisonRows.js';
import { ComparisonTable } from './ComparisonTable.js';

const FIND_PRODUCTS_ACTION = { label: 'Find products', onPress: () => navigateToTab('Search') };

function UnloadedProduct({ item, query }) {
  if (query.data) return null;
  if (query.isFetching) return <Spinner />;
  return (
    <Notice
      tone="warning"
      title={`${item.title} didn't load`}
      message={query.error?.message ?? 'It needs a connection.'}
      actions={[
        { label: 'Try again', requiresConnection: true, onPress: () => query.refetch() },
        { label: 'Remove', onPress: () => removeComparedProduct(item.id) },
      ]}
    />
  );
}

export function CompareScreen({ navigation }) {
  const { isTablet } = useLayout();
  const items = useComparedItems();
  const queries = useProductQueries(items.map((item) => item.id));
  const kwhPricePence = useUser()?.kwhPricePence;
  const requireSignIn = useRequireSignIn();
  const products = queries.flatMap((query) => query.data ?? []);
  const hasEnoughItems = items.length >= COMPARE_LIMITS.min;
  const isWide = items.length > COMPARE_LIMITS.min;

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
  return (
    <Screen title="Compare" isWide={isWide}>
      {!hasEnoughItems && (
        <Notice message="Add another product to see how they differ." actions={[FIND_PRODUCTS_ACTION]} />
      )}
      {items.map((item, index) => (
        <UnloadedProduct key={item.id} item={item} query={queries[index]} />
      ))}
      {isWide && !isTablet && (
        <Text
          variant="caption"
          color="secondary"
          isCentered
        >{`Swipe sideways to see all ${items.length}`}</Text>
      )}
      {products.length > 0 && (
        <ComparisonTable
          key={products.length}
          products={products}
          rows={buildComparisonRows(products, kwhPricePence)}
        />
      )}
      {!kwhPricePence && (
        <Card>
          <MenuRow
            icon="flash-outline"
            label="Set your kWh price"
            description="Compare what each one costs to run for a year."
            onPress={() => requireSignIn(() => navigation.navigate('KwhPrice'))}
          />
        </Card>
      )}
      <Button label="Clear comparison" variant="text" onPress={clearComparedProducts} />
    </Screen>
  );
}
