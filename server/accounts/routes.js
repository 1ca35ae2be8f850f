import { validateKwhPrice, validateSpeechRate } from '@hobandhatch/domain/accounts/accountSettings.js';
import { accountRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { z } from 'zod';
import { createOptionalRuleSchema, createRuleSchema } from '../platform/http/schemas.js';
import { deleteAccount } from './deletion/deleteAccount.js';
import { accountPageRoutes } from './pageRoutes.js';
import { changePassword, requestPasswordReset } from './passwords/passwords.js';
import { registerUser } from './registerUser.js';
import { deleteSession, updateSessionAuthentication } from './sessions/queries.js';
import { createSession } from './sessions/sessions.js';
import { confirmPassword, verifyCredentials } from './sessions/verifyCredentials.js';
import { updateUser } from './users/queries.js';
import { PASSWORD_RESET_RATE_LIMITS, SIGN_UP_RATE_LIMITS } from './users/rateLimits.js';
import { credentialsSchema, currentPasswordSchema, emailSchema, newPasswordSchema } from './users/schemas.js';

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
    handle: async (context, { body, request }) =>
      createSession(context, await verifyCredentials(context, { ...body, request })),
  },
  {
    method: 'post',
    path: '/auth/logout',
    access: 'customer',
    handle: ({ pool }, { session }) => deleteSession(pool, session.tokenHash),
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
    async handle(context, { body, session, ...input }) {
      const login = await confirmPassword(context, input, body.currentPassword);
      await changePassword(context, { login, session, newPassword: body.newPassword });
    },
  },
  {
    method: 'post',
    path: '/me/reauthenticate',
    access: 'customer',
    body: z.object({ password: currentPasswordSchema }),
    async handle(context, { body, session, ...input }) {
      await confirmPassword(context, input, body.password);
      await updateSessionAuthentication(context.pool, session.tokenHash, context.clock.now());
    },
  },
  {
    method: 'delete',
    path: '/me',
    access: 'customer',
    body: z.object({ password: currentPasswordSchema }),
    async handle(context, { body, ...input }) {
      await deleteAccount(context, await confirmPassword(context, input, body.password));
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
