import { formatPence } from '@hobandhatch/domain/platform/money.js';
import { formatDate } from '@hobandhatch/domain/platform/ukTime.js';
import { getLeaseStatuses, LEASE_STATUSES, MIN_LEASE_TOTAL_PENCE } from '@hobandhatch/domain/sales/leases.js';
import { useState } from 'react';
import { useLeasesQuery } from '../../api/leases.js';
import { navigateToTab } from '../../services/rootNavigation.js';
import { RequestCard } from '../customerRequests/RequestCard.js';
import { RequestListScreen } from '../customerRequests/RequestListScreen.js';

const EMPTY_STATE = {
  icon: 'calendar-outline',
  title: 'No lease requests yet',
  message: `Spread the cost of a basket or quote of ${formatPence(MIN_LEASE_TOTAL_PENCE)} or more.`,
  action: { label: 'Open basket', onPress: () => navigateToTab('Basket') },
};

export function LeasesScreen({ navigation }) {
  const [status, setStatus] = useState();
  return (
    <RequestListScreen
      title="Lease requests"
      statuses={LEASE_STATUSES}
      status={status}
      onSelectStatus={setStatus}
      query={useLeasesQuery(status)}
      emptyState={EMPTY_STATE}
      renderRequest={(lease) => (
        <RequestCard
          title={lease.number}
          totalPence={lease.totalPence}
          status={getLeaseStatuses(lease)[lease.status]}
          caption={`${lease.termMonths} months · ${formatDate(lease.createdAt)}`}
          lines={lease.lines}
          lineCount={lease.lineCount}
          onPress={() => navigation.navigate('Lease', { leaseId: lease.id })}
        />
      )}
    />
  );
}
