import { html } from 'htm/preact';
import { z } from 'zod';
import { credentialsSchema } from '../../accounts/users/schemas.js';
import { Field, Form } from '../components/forms.js';
import { signInStaff, signOutStaff } from './sessions.js';

const HOME_PATH = '/staff/orders';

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
    body: credentialsSchema,
    async handle(context, { query, ...input }) {
      await signInStaff(context, input);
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
