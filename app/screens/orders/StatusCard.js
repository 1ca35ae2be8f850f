import { getDeclineMessage } from '@hobandhatch/domain/payments/payments.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { StatusRail } from './StatusRail.js';
import { describeOrderStatus, getStatusAppearance } from './statusWording.js';

export function StatusCard({ order }) {
  const { status, events, latestPaymentAttempt: attempt } = order;
  const { label, icon, tone } = getStatusAppearance(order);
  const { note } = events.at(-1);
  return (
    <Card>
      <Row style={styles.header}>
        <IconDisc name={icon} tone={tone} size={52} />
        <Stack gap="xxs" isFlexible>
          <Heading variant="title">{label}</Heading>
          <Text color="secondary">{describeOrderStatus(order)}</Text>
        </Stack>
      </Row>
      {Boolean(note) && (
        <Notice tone="primary">
          <Text color="primary" selectable>
            {note}
          </Text>
        </Notice>
      )}
      {status === 'pending' && attempt?.status === 'declined' && (
        <Notice tone="danger" message={getDeclineMessage(attempt.declineReason, attempt.method)} />
      )}
      {status !== 'cancelled' && <StatusRail order={order} />}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'flex-start' } });
