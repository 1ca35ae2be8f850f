import { runFulfilmentFaults } from '../../../bench/faults/fulfilment/runFulfilmentFaults.js';
import { setUpShop } from '../../support/setUpShop.js';

const TIMEOUT_MS = 240_000;
const EXPECTED_EVENTS = [
  'dispatches',
  'removals',
  'partRefunds',
  'restocks',
  'reversals',
  'cancellations',
  'killedServers',
];

const shop = setUpShop();

test(
  'stock and money match the model after dispatches, removals, refunds, returns, reversals and stock imports',
  async () => {
    const { totals, violations } = await runFulfilmentFaults(shop, { orderCount: 70, seed: 987_654_321 });
    expect(Object.entries(violations).filter(([, count]) => count !== 0)).toEqual([]);
    expect(EXPECTED_EVENTS.filter((name) => totals[name] > 0)).toEqual(EXPECTED_EVENTS);
  },
  TIMEOUT_MS,
);
