import { runCheckoutFaults } from '../../../bench/faults/runCheckoutFaults.js';
import { setUpShop } from '../../support/setUpShop.js';

const TIMEOUT_MS = 240_000;

const shop = setUpShop();

test(
  'the ledger matches the orders after duplicate requests, lost responses, late webhooks and killed servers',
  async () => {
    const { totals, violations } = await runCheckoutFaults(shop, { checkoutCount: 120, seed: 987_654_321 });
    expect(Object.entries(violations).filter(([, count]) => count !== 0)).toEqual([]);
    for (const name of [
      'cardCharges',
      'applePayCharges',
      'paypalCharges',
      'payLaterCharges',
      'duplicateRequests',
      'lostProviderMessages',
      'webhooks',
      'killedServers',
    ]) {
      expect(totals[name]).toBeGreaterThan(0);
    }
  },
  TIMEOUT_MS,
);
