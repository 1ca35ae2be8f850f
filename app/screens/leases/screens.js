import { LeaseRequestScreen } from './LeaseRequestScreen.js';
import { LeaseScreen } from './LeaseScreen.js';
import { LeasesScreen } from './LeasesScreen.js';

export const leaseScreens = {
  Leases: { getComponent: () => LeasesScreen, path: 'leases', requiresSignIn: true },
  LeaseRequest: { getComponent: () => LeaseRequestScreen, path: 'leases/new', requiresSignIn: true },
  Lease: { getComponent: () => LeaseScreen, path: 'leases/:leaseId', requiresSignIn: true },
};
