import { MAX_FREE_TEXT_LENGTH } from '@hobandhatch/domain/platform/limits.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { Card } from '../components/content.js';
import { Field, Form } from '../components/forms.js';
import { noteSchema } from '../http/schemas.js';

const REFUSAL_STATUSES = ['declined', 'rejected'];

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
export function DecisionCard({ title = 'Decide', action, type, request, decisions, children }) {
  const buttons = Object.entries(decisions)
    .filter(([status]) => type.canTransition(request, status))
    .map(
      ([status, { label, tone }]) =>
        html`<button name="status" value=${status} class=${tone}>${label}</button>`,
    );
  if (buttons.length === 0) return null;
  return html`<${Card} title=${title}>
    ${children}
    <${Form} action=${action}>
      <${NoteField} hint="Emailed, and shown in the app." />
      <div class="row">${buttons}</div>
    <//>
  <//>`;
}

/** Builds the route below `page` that calls `decide(context, { id, staffId, status, note })`. */
export function createDecisionRoute({ page, statuses, decide }) {
  return {
    method: 'post',
    path: `${page.path}/decision`,
    page,
    body: z
      .object({ status: z.enum(statuses), note: noteSchema })
      .refine(({ status, note }) => note || !REFUSAL_STATUSES.includes(status), {
        path: ['note'],
        error: 'Give the customer a reason.',
      }),
    async handle(context, { staff, params: { id }, body }) {
      await decide(context, { ...body, id, staffId: staff.id });
      return {
        redirectTo: `/staff${page.path.replace(':id', id)}`,
        notice: 'Decision saved and sent to the customer.',
      };
    },
  };
}
