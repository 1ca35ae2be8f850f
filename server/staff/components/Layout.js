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

function NavigationGroup({ label, items }) {
  return html`<div>
    <p class="secondary">${label}</p>
    ${items.map((item) => html`<${NavigationLink} ...${item} />`)}
  </div>`;
}

/** The navigation is a sidebar on a wide screen, and a popover on a narrow one. */
export function Layout({ staff, navigationGroups, page, children }) {
  const { path } = useContext(RequestContext);
  const navigationItems = navigationGroups.flatMap((group) => group.items);
  const waitingCount = navigationItems.reduce((sum, item) => sum + (item.waitingCount ?? 0), 0);
  const parent = !page.isTopLevel && navigationItems.find((item) => item.isCurrent && item.href !== path);
  return html`<div class="shell">
    <header class="sidebar">
      <a class="brand" href="/staff"><img src="/assets/logo.svg" alt="" />${'Hob & Hatch'}</a>
      <button class="tinted" popovertarget="sections">Menu<${CountBadge} count=${waitingCount} /></button>
      <nav id="sections" popover="auto" aria-label="Sections">
        ${navigationGroups.map((group) => html`<${NavigationGroup} ...${group} />`)}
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
