import { publicSectorRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { listUserRequests } from './queries.js';
import { submitRequest } from './submitRequest.js';

export const publicSectorRoutes = [
  {
    method: 'get',
    path: '/public-sector-requests',
    access: 'customer',
    handle: async ({ pool }, { user }) => ({ items: await listUserRequests(pool, user.id) }),
  },
  {
    method: 'post',
    path: '/public-sector-requests',
    access: 'customer',
    status: 201,
    body: z.object({
      organisationName: createRuleSchema(publicSectorRules.organisationName).trim(),
      reference: createRuleSchema(publicSectorRules.reference).trim(),
    }),
    handle: (context, { user, body }) => submitRequest(context, user, body),
  },
];
