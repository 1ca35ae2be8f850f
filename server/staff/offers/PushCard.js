import { html } from 'htm/preact';
import { Card, DetailList, Notice } from '../components/content.js';
import { Form } from '../components/forms.js';

const PLATFORM_LABELS = { ios: 'iPhone and iPad', android: 'Android' };

function describeDelay({ platform, lastError }, platforms) {
  const prefix = `${PLATFORM_LABELS[platform]} pushes are waiting`;
  if (!platforms.includes(platform)) return `${prefix}, because they aren't set up on this server.`;
  return (
    lastError && `${prefix}, and will be tried again until the offer ends. For your developer: ${lastError}`
  );
}

function PushProgress({ progress: { sentCount, failedCount, expiredCount, waiting }, platforms }) {
  const details = {
    Sent: sentCount,
    Failed: failedCount,
    Waiting: waiting.reduce((sum, { count }) => sum + count, 0),
    'Not sent before the end': expiredCount || null,
  };
  return html`<${DetailList} details=${details} />
    ${failedCount > 0 && html`<p class="secondary">A push usually fails because the app has been removed.</p>`}
    ${waiting.map((group) => html`<${Notice} tone="warning">${describeDelay(group, platforms)}<//>`)}`;
}

function PushForm({ offer, version, isLive, platforms, deviceCount }) {
  const unavailableReason =
    (platforms.length === 0 &&
      "Push isn't set up on this server. The offer still shows on Home and in the inbox.") ||
    (!isLive && 'An offer can be sent while it is live.') ||
    (deviceCount === 0 && 'No customer has turned on notifications yet.');
  if (unavailableReason) return html`<${Notice}>${unavailableReason}<//>`;
  return html`<${Form} action="/staff/offers/${offer.id}/push" version=${version} submitLabel="Send push">
    <p>${`Opted-in devices: ${deviceCount}. Each offer can be sent once.`}</p>
  <//>`;
}

/** `platforms` are those that the server has a sender for. */
export function PushCard(props) {
  return html`<${Card} title="Push notification">
    <${props.offer.isPushRequested ? PushProgress : PushForm} ...${props} />
  <//>`;
}
