import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { useNavigation } from '@react-navigation/native';
import { useNewestOrdersQuery } from '../../api/newestOrders.js';
import { Card } from '../../components/Card.js';
import { ProductImage } from '../../components/ProductImage.js';
import { Section } from '../../components/Section.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createStyles } from '../../theme/theme.js';
import { Rail } from './Rail.js';

const CARD_WIDTH = 272;

const getDestinationName = ({ depot, deliveryAddress }) => depot?.name ?? deliveryAddress?.name;

/** Keeps the newest of the orders that sent the same goods to the same destination. */
function omitRepeatOrders(orders) {
  const keys = orders.map((order) =>
    String([getDestinationName(order), order.lines.map(({ sku }) => sku).sort()]),
  );
  return orders.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Recent completed orders. Each opens Reorder, which has today's prices. */
export function BuyAgain() {
  const styles = useStyles();
  const navigation = useNavigation();
  const orders = useNewestOrdersQuery('completed').data?.items ?? [];
  if (orders.length === 0) return null;
  const renderOrder = (order) => (
    <Card
      key={order.id}
      onPress={() => navigation.navigate('Reorder', { orderId: order.id })}
      style={styles.card}
    >
      <ProductImage url={order.lines[0].imageUrl} style={styles.image} />
      <Stack gap="xxs" isFlexible>
        <Text variant="captionStrong" numberOfLines={3}>
          {summarizeLines(order.lines)}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {[formatDate(order.createdAt), getDestinationName(order)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Card>
  );
  return (
    <Section title="Buy again" link={{ label: 'All orders', onPress: () => navigation.navigate('Orders') }}>
      <Rail items={omitRepeatOrders(orders)} itemWidth={CARD_WIDTH} renderItem={renderOrder} />
    </Section>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', width: CARD_WIDTH, padding: spacing.md },
  image: { width: sizes.field, height: sizes.field },
}));
