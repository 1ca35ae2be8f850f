import { html } from 'htm/preact';
import { sendDocument, sendPage } from '../platform/pages/sendPage.js';
import { Notice } from './components/content.js';
import { RefusedFormFallback, RequestContext } from './components/forms.js';
import { Layout, STYLESHEET_LINK } from './components/Layout.js';
import { clearCookie, readCookie, setCookie } from './http/cookies.js';
import { sectionGroups } from './sections.js';

const NOTICE_COOKIE = 'staff_notice';

/** Ends a post. The next page shows `notice` once. */
export function sendRedirect(context, response, { redirectTo, notice }) {
  if (notice) setCookie(context, response, NOTICE_COOKIE, notice);
  response.redirect(303, redirectTo);
}

function listNavigationItems(context, request, sections) {
  return Promise.all(
    sections.map(async ({ label, path, countWaitingItems }) => ({
      label,
      href: `/staff${path}`,
      isCurrent: `${request.path}/`.startsWith(`${path}/`),
      waitingCount: await countWaitingItems?.(context),
    })),
  );
}

function listNavigationGroups(context, request) {
  return Promise.all(
    sectionGroups.map(async ({ label, sections }) => ({
      label,
      items: await listNavigationItems(context, request, sections),
    })),
  );
}

/**
 * Sends `page`: `{ title, content, badge?, subtitle?, actions?, isTopLevel? }`. A top-level page has no back link.
 * With `refusal`, an ApiError, the page shows its message and the posted form keeps its values.
 */
export async function sendStaffPage(context, { request, response, session }, page, refusal) {
  const notice = readCookie(request, NOTICE_COOKIE);
  if (notice) clearCookie(context, response, NOTICE_COOKIE);
  const content = html`
    <${Notice} tone="danger">${refusal?.message}<//>
    <${Notice} tone="success">${!refusal && notice}<//>
    ${page.content}
    <${RefusedFormFallback} />
  `;
  const requestState = {
    path: request.baseUrl + request.path,
    query: request.query,
    csrfToken: session?.csrfToken,
    refusedForm: refusal && {
      values: request.body ?? {},
      issues: refusal.details?.issues ?? [],
      isStale: refusal.code === 'stale_form',
    },
  };
  const provideRequest = (children) =>
    html`<${RequestContext.Provider} value=${requestState}>${children}<//>`;
  const documentProps = { title: page.title, head: STYLESHEET_LINK };
  if (!session) return sendPage(response, { ...documentProps, content: provideRequest(content) });

  const navigationGroups = await listNavigationGroups(context, request);
  const layout = html`<${Layout} staff=${session.staff} navigationGroups=${navigationGroups} page=${page}>
    ${content}
    <script type="module" src="/assets/unsaved-input.js"></script>
  <//>`;
  sendDocument(response, { ...documentProps, body: provideRequest(layout) });
}
