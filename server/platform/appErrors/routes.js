import {
  APP_ERROR_LIMITS,
  redactErrorMessage,
  redactErrorStack,
} from '@hobandhatch/domain/platform/appErrors.js';
import { z } from 'zod';
import { deleteOldAppErrors, upsertAppError } from './queries.js';

const reportSchema = z.object({
  platform: z.enum(['ios', 'android']),
  version: z.string().regex(/^[\d.]{1,14}$/),
  buildNumber: z.string().regex(/^[\d.]{1,14}$/),
  screen: z
    .string()
    .regex(/^[A-Za-z]{1,40}$/)
    .nullable()
    .default(null),
  message: z.string().max(APP_ERROR_LIMITS.messageLength).transform(redactErrorMessage),
  stack: z.string().max(APP_ERROR_LIMITS.stackLength).transform(redactErrorStack).default(''),
  isFatal: z.boolean().default(false),
});

export const appErrorRoutes = [
  {
    method: 'post',
    path: '/app-errors',
    access: 'public',
    body: reportSchema,
    rateLimits: [{ action: 'error report', limit: 30, windowSeconds: 3600 }],
    async handle({ pool, clock }, { body }) {
      await upsertAppError(pool, body, clock.now());
      await deleteOldAppErrors(pool, clock.now());
    },
  },
];
