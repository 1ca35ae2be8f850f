import { html } from 'htm/preact';
import { useContext } from 'preact/hooks';
import { CountBadge } from './content.js';
import { Form, RequestContext } from './forms.js';

export const STYLESHEET_LINK = html`<link rel="stylesheet" href="/assets/staff.css" />`;

function NavigationLink({ label, href, isCurrent, waitingCount }) {
  return html`<a href=${href} aria-current=${isCurrent ? 'page' : undefined}
    >${label}<${CountBadge} count=${waitingCount}
  /></a>`;
}

export function Layout({ staff, navigationItems, page, children }) {
  const { path } = useContext(RequestContext);
  const parent = navigationItems.find((item) => item.isCurrent && item.href !== path);
  return html`<div class="shell">
    <header class="sidebar">
      <a class="brand" href="/staff"><img src="/assets/logo.svg" alt="" />${'Hob & Hatch'}</a>
      <nav aria-label="Sections">
        ${navigationItems.map((item) => html`<${NavigationLink} ...${item} />`)}
      </nav>
      <div class="account">
        <span>${staff.name}</span>
        <${Form} action="/staff/sign-out" submitLabel="Sign out" tone="tinted" />
      </div>
    </header>
    <main class="stack">
      <div class="page-header">
        <div>
          ${parent && html`<a class="back-link" href=${parent.href}>Back to the list</a>`}
          <div class="row">
            <h1>${page.title}</h1>
            ${page.badge}
          </div>
          ${page.subtitle && html`<p class="secondary">${page.subtitle}</p>`}
        </div>
        ${page.actions && html`<div class="row">${page.actions}</div>`}
      </div>
      ${children}
    </main>
  </div>`;
}
