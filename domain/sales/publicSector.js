export const PUBLIC_SECTOR_TRANSITIONS = {
  submitted: ['approved', 'declined'],
  approved: ['revoked'],
  declined: [],
  revoked: [],
};

export const PUBLIC_SECTOR_STATUS_LABELS = {
  submitted: 'Under review',
  approved: 'Approved',
  declined: 'Declined',
  revoked: 'Ended',
};
