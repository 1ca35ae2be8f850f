/** Indicative lease costs, from the `leaseRates` setting. Every amount is ex VAT. */
import { MIN_LEASE_TOTAL_PENCE } from './leases.js';

const RATE_BASIS_PENCE = 100_000;
const WEEKS_PER_MONTH = 52 / 12;

export const LEASE_COST_NOTE = 'Indicative, ex VAT and subject to status.';

/** Returns `{ termMonths, weeklyPence, monthlyPence, totalPence }` for each term with a rate, shortest first. */
export function listLeaseCosts(leaseRates, netPence) {
  return leaseRates
    .map(({ termMonths, monthlyPencePerThousand }) => {
      const monthlyPence = Math.round((netPence * monthlyPencePerThousand) / RATE_BASIS_PENCE);
      const weeklyPence = Math.round(monthlyPence / WEEKS_PER_MONTH);
      return { termMonths, weeklyPence, monthlyPence, totalPence: monthlyPence * termMonths };
    })
    .sort((left, right) => left.termMonths - right.termMonths);
}

/** Returns the entry of `listLeaseCosts` to show beside a price, or undefined below the minimum or without rates. */
export function findLowestLeaseCost(leaseRates, netPence) {
  if (netPence < MIN_LEASE_TOTAL_PENCE) return undefined;
  return listLeaseCosts(leaseRates, netPence).sort((left, right) => left.weeklyPence - right.weeklyPence)[0];
}
