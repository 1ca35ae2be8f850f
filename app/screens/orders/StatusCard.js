import { getDeclineMessage } from '@hobandhatch/domain/payments/payments.js';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card.js';
import { IconDisc } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Divider, Row, Stack } from '../../components/Stack.js';
import { Heading, Text } from '../../components/Text.js';
import { StatusRail } from './StatusRail.js';
import { describeOrderStatus, getStatusAppearance } from './statusWording.js';
import { TrackingRow } from './TrackingRow.js';

export function StatusCard({ order }) {
  const { status, events, tracking, latestPaymentAttempt: attempt } = order;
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
        <Notice isPlain tone="primary">
          <Text color="primary" selectable>
            {note}
          </Text>
        </Notice>
      )}
      {status === 'pending' && attempt?.status === 'declined' && (
        <Notice isPlain tone="danger" message={getDeclineMessage(attempt.declineReason, attempt.method)} />
      )}
      {status !== 'cancelled' && <StatusRail order={order} />}
      {tracking && (
        <>
          <Divider />
          <TrackingRow tracking={tracking} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'flex-start' } });
