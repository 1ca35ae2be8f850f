import { MIN_LEASE_TOTAL_MESSAGE } from '@hobandhatch/domain/sales/leases.js';
import { describeStockShortages } from '../../catalogue/stock/errors.js';

export const leaseErrors = {
  lease_below_minimum: { status: 422, message: MIN_LEASE_TOTAL_MESSAGE },
  lease_stock_unavailable: {
    status: 409,
    message: ({ shortages }) =>
      `There isn’t enough stock to approve this lease: ${describeStockShortages(shortages)}.`,
  },
};
