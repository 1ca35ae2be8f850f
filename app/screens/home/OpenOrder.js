import { summarizeLines } from '@hobandhatch/domain/orders/lineSummary.js';
import { useNavigation } from '@react-navigation/native';
import { useNewestOrdersQuery } from '../../api/newestOrders.js';
import { Card } from '../../components/Card.js';
import { Icon, IconDisc } from '../../components/Icon.js';
import { Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { spacing } from '../../theme/metrics.js';
import { describeOrderStatus, getStatusAppearance } from '../orders/statusWording.js';

const CARD_STYLE = { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs, padding: spacing.md };

/** The status of the customer's newest open order. */
export function OpenOrder() {
  const navigation = useNavigation();
  const order = useNewestOrdersQuery('open').data?.items[0];
  if (!order) return null;
  const { label, icon, tone } = getStatusAppearance(order);
  return (
    <Card onPress={() => navigation.navigate('Order', { orderId: order.id })} style={CARD_STYLE}>
      <IconDisc name={icon} tone={tone} />
      <Stack gap="xxs" isFlexible>
        <Text variant="bodyStrong">{`${order.number} · ${label}`}</Text>
        <Text variant="caption">{describeOrderStatus(order)}</Text>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {summarizeLines(order.lines)}
        </Text>
      </Stack>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Card>
  );
}
