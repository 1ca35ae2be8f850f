import { MAX_FREE_TEXT_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { computeVersion } from '../../platform/http/versions.js';
import { decideRequest, getRequestState } from '../../sales/customerRequests/requestLifecycle.js';
import { Card } from '../components/content.js';
import { Field, Form } from '../components/forms.js';
import { noteSchema } from '../http/schemas.js';

const REFUSAL_STATUSES = ['declined', 'rejected'];

export function computeRequestVersion(request) {
  return computeVersion(getRequestState(request));
}

export function NoteField(props) {
  return html`<${Field}
    name="note"
    type="textarea"
    label="Note to the customer"
    maxlength=${MAX_FREE_TEXT_LENGTH}
    ...${props}
  />`;
}

/**
 * Offers a button for each of `decisions`, a map from status to `{ label, tone? }`, that `request` allows.
 * Absent when it allows none. `children` come before the form.
 */
export function DecisionCard({ title = 'Decide', action, version, type, request, decisions, children }) {
  const buttons = Object.entries(decisions)
    .filter(([status]) => type.canTransition(request, status))
    .map(
      ([status, { label, tone }]) =>
        html`<button name="status" value=${status} class=${tone}>${label}</button>`,
    );
  if (buttons.length === 0) return null;
  return html`<${Card} title=${title}>
    ${children}
    <${Form} action=${action} version=${version ?? computeRequestVersion(request)}>
      <${NoteField} hint="Emailed, and shown in the app." />
      <div class="row">${buttons}</div>
    <//>
  <//>`;
}

/**
 * Builds the route that moves a request of `type` to one of `statuses`. Those in `noteStatuses` need a note.
 * The optional `decide(context, { id, staffId, status, note, idempotencyKey, expectedVersion })` replaces `decideRequest`.
 */
export function createDecisionRoute({
  page,
  type,
  statuses,
  noteStatuses = REFUSAL_STATUSES,
  decide = (context, decision) => decideRequest(context, type, decision),
}) {
  return {
    method: 'post',
    path: `${page.path}/decision`,
    page,
    body: z
      .object({ status: z.enum(statuses), note: noteSchema })
      .refine(({ status, note }) => note || !noteStatuses.includes(status), {
        path: ['note'],
        error: 'Give the customer a reason.',
      }),
    requiresIdempotencyKey: true,
    async handle(context, { staff, params: { id }, body, idempotencyKey, expectedVersion }) {
      await decide(context, { ...body, id, staffId: staff.id, idempotencyKey, expectedVersion });
      return {
        redirectTo: `/staff${page.path.replace(':id', id)}`,
        notice: 'Decision saved and sent to the customer.',
      };
    },
  };
}
