const PUBLIC_SECTOR_TRANSITIONS = {
  submitted: ['approved', 'declined', 'withdrawn'],
  approved: ['revoked'],
  declined: [],
  revoked: [],
  withdrawn: [],
};

export const PUBLIC_SECTOR_STATUSES = {
  submitted: { label: 'Under review', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  revoked: { label: 'Ended', tone: 'secondary' },
  withdrawn: { label: 'Withdrawn', tone: 'secondary' },
};

export function canTransitionPublicSectorRequest(request, nextStatus) {
  return PUBLIC_SECTOR_TRANSITIONS[request.status].includes(nextStatus);
}
