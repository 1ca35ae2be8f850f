import { validateKwhPrice, validateSpeechRate } from '@hobandhatch/domain/accountSettings.js';
import { accountRules } from '@hobandhatch/domain/fieldRules.js';
import { z } from 'zod';
import { createOptionalRuleSchema, createRuleSchema } from '../http/schemas.js';
import { updateUser } from './queries.js';
import { registerUser } from './registerUser.js';
import { endSession } from './sessions.js';
import { signInUser } from './signInUser.js';

const emailSchema = createRuleSchema(accountRules.email).trim();
const profileShape = {
  name: createRuleSchema(accountRules.name).trim(),
  company: createOptionalRuleSchema(accountRules.company),
};

const getClientAddress = ({ request }) => request.ip;
const getEmail = ({ body }) => body.email.toLowerCase();

export const accountRoutes = [
  {
    method: 'post',
    path: '/auth/register',
    access: 'public',
    status: 201,
    body: z.object({
      email: emailSchema,
      password: createRuleSchema(accountRules.newPassword),
      ...profileShape,
    }),
    rateLimits: [{ action: 'sign-up', limit: 30, windowSeconds: 3600, getKey: getClientAddress }],
    handle: (context, { body }) => registerUser(context, body),
  },
  {
    method: 'post',
    path: '/auth/login',
    access: 'public',
    body: z.object({ email: emailSchema, password: createRuleSchema(accountRules.currentPassword) }),
    rateLimits: [
      { action: 'sign-in', scope: 'address', limit: 100, windowSeconds: 900, getKey: getClientAddress },
      { action: 'sign-in', scope: 'email', limit: 10, windowSeconds: 900, getKey: getEmail },
    ],
    handle: (context, { body }) => signInUser(context, body),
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
];
