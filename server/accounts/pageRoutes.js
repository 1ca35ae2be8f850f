/** The account pages that work without the app: password reset and account deletion. */
import { ACCOUNT_DELETION_EFFECTS } from '@hobandhatch/domain/accounts/accountSettings.js';
import { MIN_PASSWORD_LENGTH } from '@hobandhatch/domain/platform/fieldRules.js';
import express from 'express';
import { html } from 'htm/preact';
import { z } from 'zod';
import { ApiError } from '../platform/http/ApiError.js';
import { describeError } from '../platform/http/errorHandler.js';
import { parseInput } from '../platform/http/schemas.js';
import { sendErrorPage, sendPage } from '../platform/pages/sendPage.js';
import { deleteAccount } from './deletion/deleteAccount.js';
import { getPasswordResetUser, resetPassword } from './passwords/passwords.js';
import { verifyCredentials } from './sessions/verifyCredentials.js';
import { credentialsSchema, newPasswordSchema } from './users/schemas.js';

/** Builds the GET and POST routes of a form. A refusal from `submitForm` shows the form again, with its message. */
function createFormRoutes({ path, title, body, checkLink, renderFields, submitForm, confirmation }) {
  const sendForm = (response, values, error) =>
    sendPage(response, {
      title,
      content: html`${error && html`<p class="notice danger" role="alert">${error.message}</p>`}
        <form method="post">${renderFields(values)}</form>`,
    });
  const page = { path, access: 'public', sendError: sendErrorPage };
  return [
    {
      ...page,
      method: 'get',
      async handle(context, input) {
        await checkLink?.(context, input);
        sendForm(input.response, {});
      },
    },
    {
      ...page,
      method: 'post',
      bodyParser: express.urlencoded({ limit: '1mb' }),
      body,
      async handle(context, input) {
        try {
          await submitForm(context, input);
          sendPage(input.response, {
            title: confirmation.title,
            content: html`<p>${confirmation.message}</p>`,
          });
        } catch (error) {
          if (!(error instanceof ApiError)) throw error;
          const refusal = describeError(context, error);
          sendForm(input.response.status(refusal.status), input.body, refusal);
        }
      },
    },
  ];
}

const passwordResetRoutes = createFormRoutes({
  path: '/password-reset/:token',
  title: 'Choose a new password',
  body: z.object({ newPassword: z.string() }),
  checkLink: (context, { params }) => getPasswordResetUser(context, context.pool, params.token),
  renderFields: () =>
    html`<label
        >New password<input
          name="newPassword"
          type="password"
          autocomplete="new-password"
          minlength=${MIN_PASSWORD_LENGTH}
          required
      /></label>
      <button>Save password</button>`,
  submitForm: (context, { params, body }) =>
    resetPassword(context, {
      token: params.token,
      newPassword: parseInput(newPasswordSchema, body.newPassword),
    }),
  confirmation: {
    title: 'Password changed',
    message: 'Open the Hob & Hatch app and sign in with your new password.',
  },
});

const accountDeletionRoutes = createFormRoutes({
  path: '/account-deletion',
  title: 'Delete your account',
  body: z.object({ email: z.string(), password: z.string() }),
  renderFields: ({ email }) =>
    html`<ul>
        ${ACCOUNT_DELETION_EFFECTS.map((effect) => html`<li>${effect}</li>`)}
      </ul>
      <label>Email<input name="email" type="email" autocomplete="email" value=${email} required /></label>
      <label
        >Password<input name="password" type="password" autocomplete="current-password" required
      /></label>
      <button>Delete my account</button>`,
  submitForm: async (context, { body, request }) =>
    deleteAccount(
      context,
      await verifyCredentials(context, { ...parseInput(credentialsSchema, body), request }),
    ),
  confirmation: {
    title: 'Account deleted',
    message: 'Your account is closed and you are signed out everywhere.',
  },
});

export const accountPageRoutes = [...passwordResetRoutes, ...accountDeletionRoutes];
