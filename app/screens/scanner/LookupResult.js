import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Spinner } from '../../components/Spinner.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { ProductCard } from '../catalogue/ProductCard.js';

export function LookupResult({ lookup, onRetry, onReset }) {
  const { variables: code, data: products, error } = lookup;
  if (lookup.isIdle) return null;
  if (lookup.isPending) return <Spinner label="Looking up the code" />;
  const resetAction = { label: 'Scan again', variant: 'text', onPress: onReset };
  if (error) {
    return (
      <Notice
        tone="danger"
        title={`We couldn't look up ${code}`}
        message={error.message}
        actions={[{ label: 'Try again', requiresConnection: true, onPress: () => onRetry(code) }]}
      />
    );
  }
  if (products.length === 0) {
    return (
      <Notice
        tone="warning"
        title="No product for this code"
        message={`Nothing matches ${code}. Try searching by name, model or part number.`}
        actions={[
          { label: 'Search instead', onPress: () => navigateToTab('Search', { q: code }) },
          resetAction,
        ]}
      />
    );
  }
  return (
    <Card
      title={products.length === 1 ? 'Last match' : 'Choose a product'}
      action={<Button {...resetAction} isCompact />}
    >
      {products.map((product) => (
        <ProductCard key={product.id} product={product} layout="inline" />
      ))}
    </Card>
  );
}
