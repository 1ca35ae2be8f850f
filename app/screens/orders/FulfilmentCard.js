import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { findAddressChange } from '@hobandhatch/domain/orders/amendments.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createDirectionsAction } from '../collection/createDirectionsAction.js';

function CollectionCard({ order: { depot, status } }) {
  return (
    <Card title="Collection">
      <Stack gap="xxs">
        <Text variant="bodyStrong">{`${depot.name} depot`}</Text>
        <Text>{formatAddress(depot)}</Text>
        <Text color="secondary">{depot.openingHours.join('\n')}</Text>
      </Stack>
      {status !== 'cancelled' && (
        <Row>
          <Button {...createDirectionsAction(depot)} variant="tinted" isCompact />
        </Row>
      )}
    </Card>
  );
}

function DeliveryCard({ order }) {
  const { name, contactName, phone, instructions } = order.deliveryAddress;
  const addressChange = findAddressChange(order);
  return (
    <Card title="Delivery">
      <Stack gap="xxs">
        <Text variant="bodyStrong">{name ?? contactName}</Text>
        <Text>{formatAddress(order.deliveryAddress)}</Text>
        <Text color="secondary">{name ? `${contactName}, ${phone}` : phone}</Text>
        {Boolean(instructions) && <Text color="secondary">{instructions}</Text>}
        {addressChange && (
          <Text
            variant="captionStrong"
            color="info"
          >{`We changed these details on ${formatDate(addressChange.createdAt)}`}</Text>
        )}
      </Stack>
    </Card>
  );
}

export function FulfilmentCard({ order }) {
  return order.depot ? <CollectionCard order={order} /> : <DeliveryCard order={order} />;
}
