import { LEASE_TERMS_MONTHS, leaseRules } from '@hobandhatch/domain/sales/leases.js';
import { z } from 'zod';
import { createOptionalRuleSchema, createRuleSchema } from '../../platform/http/schemas.js';
import { ORDER_RATE_LIMIT } from '../checkout/routes.js';
import { checkoutSchema } from '../checkout/schemas.js';
import { decideRequest } from '../customerRequests/requestLifecycle.js';
import { createActionRoute, createReadRoutes } from '../customerRequests/routes.js';
import { createLease } from './createLease.js';
import { leaseType } from './leaseType.js';

const leaseRequestSchema = checkoutSchema.safeExtend({
  termMonths: z.literal(LEASE_TERMS_MONTHS),
  businessName: createRuleSchema(leaseRules.businessName).trim(),
  companyNumber: createOptionalRuleSchema(leaseRules.companyNumber),
  yearsTrading: createRuleSchema((years) => leaseRules.yearsTrading(String(years)), z.number()),
});

export const leaseRoutes = [
  {
    method: 'post',
    path: '/lease-requests',
    access: 'customer',
    status: 201,
    requiresIdempotencyKey: true,
    body: leaseRequestSchema,
    rateLimits: [ORDER_RATE_LIMIT],
    handle: createLease,
  },
  ...createReadRoutes('/lease-requests', leaseType),
  createActionRoute('/lease-requests/:id/withdraw', leaseType, (context, reference) =>
    decideRequest(context, leaseType, { ...reference, status: 'withdrawn' }),
  ),
];
