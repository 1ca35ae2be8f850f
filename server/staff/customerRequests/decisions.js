import { createTextRule } from '@hobandhatch/domain/fieldRules.js';
import { MAX_FREE_TEXT_LENGTH } from '@hobandhatch/domain/limits.js';
import { html } from 'htm/preact';
import { z } from 'zod';
import { createOptionalRuleSchema } from '../../http/schemas.js';
import { Card } from '../components/content.js';
import { Field, Form } from '../components/forms.js';

const REFUSAL_STATUSES = ['declined', 'rejected'];

export const noteSchema = createOptionalRuleSchema(createTextRule({ maxLength: MAX_FREE_TEXT_LENGTH }));

export function NoteField(props) {
  return html`<${Field}
    name="note"
    type="textarea"
    label="Note to the customer"
    maxlength=${MAX_FREE_TEXT_LENGTH}
    ...${props}
  />`;
}

/** Offers those of `decisions`, a map from status to label, that `request` allows. Absent when it allows none. */
export function DecisionCard({ action, type, request, decisions }) {
  const options = Object.entries(decisions)
    .filter(([status]) => type.canTransition(request, status))
    .map(([value, label]) => ({ value, label }));
  if (options.length === 0) return null;
  return html`<${Card} title="Decide">
    <${Form} action=${action} submitLabel="Save decision">
      <${Field}
        name="status"
        label="Decision"
        options=${[{ value: '', label: 'Choose…' }, ...options]}
        required
      />
      <${NoteField} hint="Emailed and shown in the app. A refusal needs a reason." />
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
