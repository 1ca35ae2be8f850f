import { canTransitionLease, LEASE_STATUSES } from '@hobandhatch/domain/leases.js';
import { useLeaseQuery, useWithdrawLeaseMutation } from '../../api/leases.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { DetailRow } from '../../components/DetailRow.js';
import { LineItemList } from '../../components/LineItem.js';
import { MenuRow } from '../../components/MenuRow.js';
import { QueryScreen } from '../../components/QueryState.js';
import { Screen } from '../../components/Screen.js';
import { showError, showPrompt } from '../../stores/feedbackStore.js';
import { RequestHistory, RequestSummary } from '../customerRequests/RequestProgress.js';

const TITLE = 'Lease request';

const STATUS_WORDING = {
  submitted: {
    icon: 'hourglass-outline',
    title: 'Lease requested',
    message: 'We’ll be in touch with the monthly figure and our decision. There is nothing to pay now.',
  },
  approved: { icon: 'checkmark', title: 'Lease approved', message: 'Follow your equipment on its order.' },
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
};

const WITHDRAW_PROMPT = {
  icon: 'arrow-undo-outline',
  tone: 'danger',
  title: 'Withdraw this request?',
  message: 'Its order will be cancelled too.',
  confirmLabel: 'Withdraw',
  cancelLabel: 'Keep it',
};

function WithdrawButton({ leaseId }) {
  const mutation = useWithdrawLeaseMutation(leaseId);
  const withdrawLease = async () => {
    if (!(await showPrompt(WITHDRAW_PROMPT))) return;
    await mutation.mutateAsync().catch((error) => showError('We couldn’t withdraw it', error));
  };
  return (
    <Button
      label="Withdraw request"
      variant="outline"
      isBusy={mutation.isPending}
      requiresConnection
      onPress={withdrawLease}
    />
  );
}

function LeaseDetail({ navigation, lease }) {
  const { orderId, quoteId } = lease;
  return (
    <Screen
      title={TITLE}
      footer={canTransitionLease(lease, 'withdrawn') && <WithdrawButton leaseId={lease.id} />}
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
          <RequestHistory request={lease} statuses={LEASE_STATUSES} />
        </>
      }
    >
      <RequestSummary request={lease} statuses={LEASE_STATUSES} wording={STATUS_WORDING[lease.status]}>
        <DetailRow label="Term" value={`${lease.termMonths} months`} />
        <DetailRow label="Business" value={lease.businessName} />
        <DetailRow label="Years trading" value={lease.yearsTrading} />
      </RequestSummary>
      <Card title="Equipment">
        <LineItemList lines={lease.lines} />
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
