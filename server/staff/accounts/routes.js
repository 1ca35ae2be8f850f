import { accountRules } from '@hobandhatch/domain/platform/fieldRules.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { createRuleSchema } from '../../platform/http/schemas.js';
import { Field, Form } from '../components/forms.js';
import { signInStaff, signOutStaff } from './sessions.js';

const HOME_PATH = '/staff/orders';
const SIGN_IN_LIMIT = { action: 'staff sign-in', windowSeconds: 900 };

// `next` must be a back-office path, so that sign-in cannot redirect to another site.
const signInQuerySchema = z.object({
  next: z
    .string()
    .max(1000)
    .regex(/^\/staff\/\w/)
    .catch(HOME_PATH),
});

export function buildSignInUrl(next) {
  return `/staff/sign-in${next ? `?${new URLSearchParams({ next })}` : ''}`;
}

const signInPage = {
  method: 'get',
  path: '/sign-in',
  isPublic: true,
  query: signInQuerySchema,
  handle: (context, { query }) => ({
    title: 'Staff sign-in',
    content: html`<${Form} action=${buildSignInUrl(query.next)} submitLabel="Sign in">
      <${Field} name="email" label="Email" type="email" autocomplete="username" required />
      <${Field} name="password" label="Password" type="password" autocomplete="current-password" required />
    <//>`,
  }),
};

export const staffAccountRoutes = [
  { method: 'get', path: '/', handle: () => ({ redirectTo: HOME_PATH }) },
  signInPage,
  {
    ...signInPage,
    method: 'post',
    page: signInPage,
    body: z.object({
      email: createRuleSchema(accountRules.email).trim(),
      password: createRuleSchema(accountRules.currentPassword),
    }),
    rateLimits: [
      { ...SIGN_IN_LIMIT, scope: 'address', limit: 50, getKey: ({ request }) => request.ip },
      { ...SIGN_IN_LIMIT, scope: 'email', limit: 10, getKey: ({ body }) => body.email.toLowerCase() },
    ],
    async handle(context, { query, body, response }) {
      await signInStaff(context, response, body);
      return { redirectTo: query.next };
    },
  },
  {
    method: 'post',
    path: '/sign-out',
    async handle(context, { request, response }) {
      await signOutStaff(context, request, response);
      return { redirectTo: buildSignInUrl(), notice: 'You have signed out.' };
    },
  },
];
