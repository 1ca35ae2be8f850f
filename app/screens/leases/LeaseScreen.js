import { listRemainingLines } from '@hobandhatch/domain/orders/orderLines.js';
import { PAYMENT_METHODS } from '@hobandhatch/domain/orders/paymentMethods.js';
import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { canTransitionLease, getLeaseStatuses } from '@hobandhatch/domain/sales/leases.js';
import { useLeaseQuery, useWithdrawLeaseMutation } from '../../api/leases.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { LineItemList } from '../../components/LineItem.js';
import { MenuRow } from '../../components/MenuRow.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { EndRequestButton } from '../customerRequests/EndRequestButton.js';
import { RequestHistory, RequestSummary } from '../customerRequests/RequestProgress.js';

const TITLE = 'Lease request';

const STATUS_WORDING = {
  submitted: {
    icon: 'hourglass-outline',
    title: 'Lease requested',
    message: 'We’ll be in touch with the monthly figure and our decision. There is nothing to pay now.',
  },
  approved: {
    icon: 'checkmark',
    title: 'Lease approved',
    message: 'Your order is confirmed. Open it to follow your equipment.',
  },
  declined: {
    icon: 'close',
    title: 'Lease declined',
    message: 'The order is cancelled and you owe nothing. You can still buy the equipment.',
  },
  withdrawn: {
    icon: 'arrow-undo-outline',
    title: 'Request withdrawn',
    message: 'The order is cancelled and you owe nothing.',
  },
  cancelled: {
    icon: 'close',
    title: 'Lease cancelled',
    message: `The order is cancelled. ${PAYMENT_METHODS.lease.cancellationText}`,
  },
};

const WITHDRAW_PROMPT = {
  icon: 'arrow-undo-outline',
  title: 'Withdraw this request?',
  message: 'Its order will be cancelled too.',
  confirmLabel: 'Withdraw',
};

/** What the customer can do next with `lease`. */
function LeaseAction({ navigation, lease }) {
  const { id, status, orderId, quoteId } = lease;
  const mutation = useWithdrawLeaseMutation(id);
  if (canTransitionLease(lease, 'withdrawn')) {
    return (
      <EndRequestButton
        label="Withdraw request"
        variant="outline"
        prompt={WITHDRAW_PROMPT}
        mutation={mutation}
      />
    );
  }
  if (status === 'approved' || lease.isCancelled) {
    return <Button label="View order" onPress={() => navigation.navigate('Order', { orderId })} />;
  }
  const [screenName, params] = quoteId ? ['Quote', { quoteId }] : ['Reorder', { orderId }];
  return <Button label="Buy it instead" onPress={() => navigation.navigate(screenName, params)} />;
}

function LeaseDetail({ navigation, lease }) {
  const { orderId, quoteId } = lease;
  const statuses = getLeaseStatuses(lease);
  const wording = STATUS_WORDING[lease.isCancelled ? 'cancelled' : lease.status];
  return (
    <Screen
      title={TITLE}
      footer={<LeaseAction navigation={navigation} lease={lease} />}
      sidebar={
        <>
          <Card>
            <MenuRow
              icon="cube-outline"
              label={`Order ${lease.orderNumber}`}
              onPress={() => navigation.navigate('Order', { orderId })}
            />
            {Boolean(quoteId) && (
              <MenuRow
                icon="document-text-outline"
                label="View the quote"
                onPress={() => navigation.navigate('Quote', { quoteId })}
              />
            )}
          </Card>
          <RequestHistory request={lease} statuses={statuses} />
        </>
      }
    >
      <RequestSummary request={lease} statuses={statuses} wording={wording}>
        <DetailRow label="Total inc VAT" value={formatPence(lease.totalPence)} />
        <DetailRow label="Term" value={`${lease.termMonths} months`} />
        <DetailRow label="Business" value={lease.businessName} />
        <DetailRow label="Years trading" value={lease.yearsTrading} />
        {Boolean(lease.companyNumber) && <DetailRow label="Company number" value={lease.companyNumber} />}
      </RequestSummary>
      <Card title="Equipment">
        <LineItemList lines={lease.status === 'approved' ? listRemainingLines(lease.lines) : lease.lines} />
      </Card>
    </Screen>
  );
}

export function LeaseScreen({ navigation, route }) {
  return (
    <QueryScreen title={TITLE} query={useLeaseQuery(route.params.leaseId)}>
      {(lease) => <LeaseDetail navigation={navigation} lease={lease} />}
    </QueryScreen>
  );
}
