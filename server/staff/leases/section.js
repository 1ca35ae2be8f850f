export const leaseSection = { label: 'Leases', path: '/leases', routes: [] };
