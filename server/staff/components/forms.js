import { randomUUID } from 'node:crypto';
import { formatDecimalPounds } from '@hobandhatch/domain/platform/money.js';
import { html } from 'htm/preact';
import { createContext } from 'preact';
import { useContext, useId } from 'preact/hooks';

/** Holds `{ path, query, csrfToken, refusedForm? }` for the request that is being handled. */
export const RequestContext = createContext();
const RefusedFormContext = createContext();

/** Returns `{ values, issues, isStale }` inside a Form whose post was refused. */
export function useRefusedForm() {
  return useContext(RefusedFormContext);
}

/**
 * A post form with its CSRF token and idempotency key. `submitLabel` adds a button, whose `tone` is primary,
 * tinted or danger. After a refusal of `action`, the fields inside show the posted values and their errors.
 * `version`, from `computeVersion`, identifies the state that the page shows.
 */
export function Form({ action, version, submitLabel, tone, isMultipart, children, ...attributes }) {
  const { path, csrfToken, refusedForm } = useContext(RequestContext);
  const [actionPath] = action.split('?');
  const isRefused = Boolean(refusedForm) && actionPath === path;
  if (isRefused) refusedForm.isRendered = true;
  // The posted values belong to the posted version until the user has been told of the change.
  const postedVersion = isRefused && !refusedForm.isStale ? refusedForm.values.expectedVersion : undefined;
  const encoding = isMultipart ? 'multipart/form-data' : undefined;
  return html`<form
    method="post"
    action=${action}
    enctype=${encoding}
    data-refused=${isRefused || undefined}
    ...${attributes}
  >
    <input type="hidden" name="csrfToken" value=${csrfToken} />
    <input type="hidden" name="submissionId" value=${randomUUID()} />
    ${version && html`<input type="hidden" name="expectedVersion" value=${postedVersion ?? version} />`}
    <${RefusedFormContext.Provider} value=${isRefused ? refusedForm : undefined}>${children}<//>
    ${submitLabel && html`<button class=${tone}>${submitLabel}</button>`}
  </form>`;
}

/** A Form behind a disclosure, for an action that is rare or cannot be undone. A refusal leaves it open. */
export function CollapsedForm({ summary, ...formProps }) {
  const { path } = useContext(RequestContext);
  return html`<details open=${formProps.action === path}>
    <summary>${summary}</summary>
    <${Form} ...${formProps} />
  </details>`;
}

/** The first of the `options` of a select that has no default. */
export const PLACEHOLDER_OPTION = { value: '', label: 'Choose…' };

function Control({ type = 'text', options, value, ...attributes }) {
  if (options) {
    return html`<select ...${attributes}>
      ${options.map(
        (option) =>
          html`<option value=${option.value} selected=${String(option.value) === value}>
            ${option.label}
          </option>`,
      )}
    </select>`;
  }
  if (type === 'textarea') return html`<textarea rows="3" value=${value} ...${attributes} />`;
  const isValueShown = type !== 'password' && type !== 'file';
  return html`<input type=${type} value=${isValueShown ? value : undefined} ...${attributes} />`;
}

/**
 * A labelled control. `type` is an input type or 'textarea'; `options`, a list of `{ value, label }`, makes it a
 * select. `value` is the initial value. `isLabelHidden` suits a table cell. Other props become attributes.
 */
export function Field({ name, label, hint, value, isLabelHidden, ...props }) {
  const id = useId();
  const refusedForm = useRefusedForm();
  const error = refusedForm?.issues.find(({ parameter }) => parameter === name)?.message;
  const description = error ?? hint;
  const postedValue = refusedForm?.values[name];
  return html`<div class="field">
    <label for=${id} class=${isLabelHidden ? 'visually-hidden' : undefined}>${label}</label>
    <${Control}
      id=${id}
      name=${name}
      value=${typeof postedValue === 'string' ? postedValue : String(value ?? '')}
      aria-invalid=${error && 'true'}
      aria-describedby=${description ? `${id}-description` : undefined}
      ...${props}
    />
    ${description && html`<p id="${id}-description" class=${error ? 'error' : 'secondary'}>${description}</p>`}
  </div>`;
}

/** A Field for an amount in pounds. A null `pence` leaves it empty. */
export function PoundsField({ pence, ...props }) {
  const value = pence === null ? '' : formatDecimalPounds(pence);
  return html`<${Field} value=${value} inputmode="decimal" autocomplete="off" required ...${props} />`;
}

/** Posts "on" under `name` when ticked, and nothing otherwise. */
export function Checkbox({ name, label, isChecked, ...attributes }) {
  const refusedForm = useRefusedForm();
  const checked = refusedForm ? name in refusedForm.values : isChecked;
  return html`<label class="checkbox">
    <input type="checkbox" name=${name} checked=${checked} ...${attributes} />${label}
  </label>`;
}

/** Repeats the text of a posted form that cannot be shown again, so that none is lost. */
export function PostedValues({ values = {} }) {
  const { csrfToken, submissionId, expectedVersion, password, status, ...fields } = values;
  const texts = Object.values(fields).filter((value) => typeof value === 'string' && value.trim());
  if (texts.length === 0) return null;
  return html`<h2>What you entered</h2>
    ${texts.map((text) => html`<p class="quoted">${text}</p>`)}`;
}

/** Follows the page's content. It has output when the item has moved on and no longer has the refused form. */
export function RefusedFormFallback() {
  const { refusedForm } = useContext(RequestContext);
  return refusedForm && !refusedForm.isRendered && html`<${PostedValues} values=${refusedForm.values} />`;
}
