import { formatAddress } from '@hobandhatch/domain/accounts/addresses.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Row, Stack } from '../../components/Stack.js';
import { Text } from '../../components/Text.js';
import { createDirectionsAction } from '../collection/createDirectionsAction.js';

export function FulfilmentCard({ order: { depot, deliveryAddress } }) {
  return (
    <Card title={depot ? 'Collection' : 'Delivery'}>
      <Stack gap="xxs">
        <Text variant="bodyStrong">{depot ? `${depot.name} depot` : deliveryAddress.contactName}</Text>
        <Text>{formatAddress(depot ?? deliveryAddress)}</Text>
        <Text color="secondary">{depot ? depot.openingHours.join('\n') : deliveryAddress.phone}</Text>
      </Stack>
      {depot && (
        <Row>
          <Button {...createDirectionsAction(depot)} variant="tinted" isCompact />
        </Row>
      )}
    </Card>
  );
}
