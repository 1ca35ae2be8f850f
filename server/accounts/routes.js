import { validateKwhPrice, validateSpeechRate } from '@hobandhatch/domain/accounts/accountSettings.js';
import { accountRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { createOptionalRuleSchema, createRuleSchema } from '../platform/http/schemas.js';
import { deleteAccount } from './deletion/deleteAccount.js';
import { accountPageRoutes } from './pageRoutes.js';
import { changePassword, requestPasswordReset } from './passwords/passwords.js';
import { updateUser } from './users/queries.js';
import { PASSWORD_RESET_RATE_LIMITS, SIGN_IN_RATE_LIMITS, SIGN_UP_RATE_LIMITS } from './users/rateLimits.js';
import { registerUser } from './registerUser.js';
import { credentialsSchema, currentPasswordSchema, emailSchema, newPasswordSchema } from './users/schemas.js';
import { createSession, endSession, readSessionTokenHash } from './sessions/sessions.js';
import { confirmPassword, verifyCredentials } from './sessions/verifyCredentials.js';

const profileShape = {
  name: createRuleSchema(accountRules.name).trim(),
  company: createOptionalRuleSchema(accountRules.company),
};

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/register',
    access: 'public',
    status: 201,
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      ...profileShape,
    }),
    rateLimits: SIGN_UP_RATE_LIMITS,
    handle: (context, { body }) => registerUser(context, body),
  },
  {
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: credentialsSchema,
    rateLimits: SIGN_IN_RATE_LIMITS,
    handle: async (context, { body }) => createSession(context, await verifyCredentials(context, body)),
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'customer',
    handle: (context, { request }) => endSession(context, request),
  },
  { method: 'get', path: '/me', access: 'customer', handle: (context, { user }) => user },
  {
    method: 'patch',
    path: '/me',
    access: 'customer',
    body: z
      .object({
        ...profileShape,
        kwhPricePence: createRuleSchema(validateKwhPrice, z.number()).nullable(),
        voiceId: z.string().max(200).nullable(),
        speechRate: createRuleSchema(validateSpeechRate, z.number()),
        pushOptIn: z.boolean(),
      })
      .partial(),
    handle: ({ pool }, { user, body }) => updateUser(pool, user.id, body),
  },
  {
    method: 'post',
    path: '/me/password',
    access: 'customer',
    body: z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
    rateLimits: SIGN_IN_RATE_LIMITS,
    async handle(context, { user, body, request }) {
      await confirmPassword(context, user, body.currentPassword);
      await changePassword(context, {
        user,
        newPassword: body.newPassword,
        keptTokenHash: readSessionTokenHash(request),
      });
    },
  },
  {
    method: 'delete',
    path: '/me',
    access: 'customer',
    body: z.object({ password: currentPasswordSchema }),
    rateLimits: SIGN_IN_RATE_LIMITS,
    async handle(context, { user, body }) {
      await confirmPassword(context, user, body.password);
      await deleteAccount(context, user);
    },
  },
  {
    method: 'post',
    path: '/auth/password-reset',
    access: 'public',
    body: z.object({ email: emailSchema }),
    rateLimits: PASSWORD_RESET_RATE_LIMITS,
    handle: (context, { body }) => requestPasswordReset(context, body.email),
  },
  ...accountPageRoutes,
];
