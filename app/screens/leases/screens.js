import { LeaseRequestScreen } from './LeaseRequestScreen.js';
import { LeaseScreen } from './LeaseScreen.js';
import { LeasesScreen } from './LeasesScreen.js';

export const leaseScreens = {
  Leases: { component: LeasesScreen, path: 'leases', requiresSignIn: true },
  LeaseRequest: { component: LeaseRequestScreen, path: 'leases/new', requiresSignIn: true },
  Lease: { component: LeaseScreen, path: 'leases/:leaseId', requiresSignIn: true },
};
