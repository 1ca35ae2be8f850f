import { useProductsQuery } from '../../api/catalogue.js';
import { Card } from '../../components/Card.js';
import { Price } from '../../components/Price.js';
import { QueryState } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { StockPill } from '../../components/StockPill.js';
import { Text } from '../../components/Text.js';

export function CategoryScreen({ navigation, route }) {
  return (
    <Screen title="Products">
      <QueryState query={useProductsQuery(route.params)}>
        {({ items }) =>
          items.map((product) => (
            <Card key={product.id} onPress={() => navigation.push('Product', { productId: product.id })}>
              <Text variant="subheading">{product.title}</Text>
              <Price exVatPence={product.priceExVatPence} vatRate={product.vatRate} />
              <StockPill product={product} />
            </Card>
          ))
        }
      </QueryState>
    </Screen>
  );
}
