import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Notice } from '../../components/Notice.js';
import { Spinner } from '../../components/Spinner.js';
import { Row } from '../../components/Stack.js';
import { navigateToTab } from '../../navigation/rootNavigation.js';
import { ProductCard } from '../catalogue/ProductCard.js';

export function LookupResult({ lookup, onRetry, onReset }) {
  const { variables: code, data: products, error } = lookup;
  if (lookup.isIdle) return null;
  if (lookup.isPending) return <Spinner label="Looking up the code" />;
  if (error) {
    return (
      <Notice tone="danger" title={`We couldn't look up ${code}`} message={error.message}>
        <Button
          label="Try again"
          variant="outline"
          isCompact
          requiresConnection
          onPress={() => onRetry(code)}
        />
      </Notice>
    );
  }
  const resetButton = <Button label="Scan again" variant="text" isCompact onPress={onReset} />;
  if (products.length === 0) {
    return (
      <Notice
        tone="warning"
        title="No product for this code"
        message={`Nothing matches ${code}. Try searching by name, model or part number.`}
      >
        <Row gap="sm" isWrapping>
          <Button
            label="Search instead"
            variant="outline"
            isCompact
            onPress={() => navigateToTab('Search', { q: code })}
          />
          {resetButton}
        </Row>
      </Notice>
    );
  }
  return (
    <Card title={products.length === 1 ? 'Last match' : 'Choose a product'} action={resetButton}>
      {products.map((product) => (
        <ProductCard key={product.id} product={product} layout="inline" />
      ))}
    </Card>
  );
}
