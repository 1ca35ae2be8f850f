import {
  MAX_FORM_PHOTOS,
  SERVICE_FORM_KINDS,
  serviceFormRules,
} from '@hobandhatch/domain/sales/serviceForms.js';
import { getFormWindow } from '@hobandhatch/domain/sales/serviceFormWindows.js';
import { z } from 'zod';
import { findOrder } from '../../orders/queries.js';
import { requireFound } from '../../platform/http/ApiError.js';
import { createRuleSchema, idSchema } from '../../platform/http/schemas.js';
import { createReadRoutes } from '../customerRequests/routes.js';
import { createServiceForm } from './createServiceForm.js';
import { listOrderForms } from './queries.js';
import { serviceFormType } from './serviceFormType.js';

const serviceFormSchema = z.object({
  kind: z.enum(SERVICE_FORM_KINDS),
  orderId: idSchema,
  lineId: idSchema,
  qty: z.int().min(1).optional(),
  reason: createRuleSchema(serviceFormRules.reason).trim(),
  description: createRuleSchema(serviceFormRules.description).trim(),
  photoKeys: z
    .array(idSchema)
    .transform((keys) => [...new Set(keys)])
    .refine((keys) => keys.length <= MAX_FORM_PHOTOS, `Add up to ${MAX_FORM_PHOTOS} photos.`)
    .default([]),
});

export const serviceFormRoutes = [
  {
    method: 'post',
    path: '/forms',
    access: 'customer',
    status: 201,
    requiresIdempotencyKey: true,
    body: serviceFormSchema,
    rateLimits: [{ action: 'return or claim', limit: 60, windowSeconds: 3600 }],
    handle: createServiceForm,
  },
  ...createReadRoutes('/forms', serviceFormType),
  {
    method: 'get',
    path: '/orders/:id/form-windows',
    access: 'customer',
    async handle({ pool, clock }, { user, params }) {
      const order = requireFound(await findOrder(pool, user.id, params.id), params);
      return {
        items: SERVICE_FORM_KINDS.map((kind) => getFormWindow(kind, order, clock.now())),
        forms: await listOrderForms(pool, order.id),
      };
    },
  },
];
