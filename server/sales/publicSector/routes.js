import { publicSectorRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { createListRoute } from '../customerRequests/routes.js';
import { publicSectorType } from './publicSectorType.js';
import { submitRequest } from './submitRequest.js';

export const publicSectorRoutes = [
  createListRoute('/public-sector-requests', publicSectorType),
  {
    method: 'post',
    path: '/public-sector-requests',
    access: 'customer',
    status: 201,
    body: z.object({
      organisationName: createRuleSchema(publicSectorRules.organisationName).trim(),
      reference: createRuleSchema(publicSectorRules.reference).trim(),
    }),
    rateLimits: [{ action: 'public sector request', limit: 20, windowSeconds: 3600 }],
    handle: (context, { user, body }) => submitRequest(context, user.id, body),
  },
];
