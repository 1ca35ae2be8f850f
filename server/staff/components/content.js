import { getAddressLines } from '@hobandhatch/domain/accounts/addresses.js';
import { formatDateTime } from '@hobandhatch/domain/platform/ukTime.js';
import { html } from 'htm/preact';

const MAX_SHOWN_COUNT = 999;

export function Card({ title, children }) {
  return html`<section class="card stack">${title && html`<h2>${title}</h2>`}${children}</section>`;
}

/** A detail page: `children` in the wide column, and `aside` in the narrow one. */
export function Columns({ aside, children }) {
  return html`<div class="columns">
    <div class="stack">${children}</div>
    <div class="stack">${aside}</div>
  </div>`;
}

/** `tone` is primary, secondary, success, warning, danger or info. */
export function Pill({ tone = 'primary', children }) {
  return html`<span class="pill tone-${tone}">${children}</span>`;
}

export function CountBadge({ count }) {
  if (!count) return null;
  const text = count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count;
  return html`<span class="count">${text}<span class="visually-hidden">${' waiting'}</span></span>`;
}

/** Takes the tones of Pill. Renders nothing without `children`. */
export function Notice({ tone = 'info', children }) {
  if (!children) return null;
  return html`<p class="notice tone-${tone}" role=${{ danger: 'alert', success: 'status' }[tone]}>
    ${children}
  </p>`;
}

/** `details` maps each label to its value. Absent values are left out. */
export function DetailList({ details }) {
  const entries = Object.entries(details).filter(([, value]) => value || value === 0);
  return html`<dl>
    ${entries.map(
      ([label, value]) =>
        html`<dt>${label}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>`;
}

/** A line of secondary text in a table cell. */
export function renderCaption(text) {
  return text && html`<div class="secondary">${text}</div>`;
}

export function EmailLink({ email }) {
  return html`<a href="mailto:${encodeURIComponent(email)}">${email}</a>`;
}

export function Address({ address }) {
  const lines = [address.contactName ?? address.name, ...getAddressLines(address), address.phone];
  return lines.filter(Boolean).map((line) => html`<div>${line}</div>`);
}

/** Shows who did what. `events` come from `listStaffEvents`, and `getLabel(status)` labels each. */
export function History({ events, getLabel }) {
  return html`<ol class="history">
    ${events.map(
      ({ status, note, staffName, createdAt }) =>
        html`<li>
          <strong>${getLabel(status)}</strong>
          <div class="secondary">${formatDateTime(createdAt)}${staffName && ` · ${staffName}`}</div>
          ${note && html`<p class="quoted">${note}</p>`}
        </li>`,
    )}
  </ol>`;
}
