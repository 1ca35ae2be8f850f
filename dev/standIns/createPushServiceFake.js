import { showSystemDialog } from './showSystemDialog.js';

const PERMISSION_KEY = 'pushFake.permission';
const TOKEN_KEY = 'pushFake.token';
const POLL_INTERVAL_MS = 1000;

/** A PushService that collects its pushes from the dev server's outbox at `outboxUrl`. */
export function createPushServiceFake(outboxUrl) {
  async function deliverPushes(listener) {
    const token = localStorage.getItem(TOKEN_KEY);
    if (!token || !navigator.onLine) return;
    const response = await fetch(`${outboxUrl}/pushes?token=${token}`).catch(() => null);
    for (const { title, body, data } of (await response?.json())?.items ?? []) {
      listener({ offerId: data.offerId, isOpened: false });
      const label = await showSystemDialog({ title, message: body, buttonLabels: ['Open', 'Dismiss'] });
      if (label === 'Open') listener({ offerId: data.offerId, isOpened: true });
    }
  }

  return {
    async register({ shouldPrompt }) {
      if (shouldPrompt && localStorage.getItem(PERMISSION_KEY) !== 'Allow') {
        const label = await showSystemDialog({
          title: 'Notification permission stand-in',
          message: 'Hob & Hatch would like to send you notifications.',
          buttonLabels: ['Allow', "Don't allow"],
        });
        localStorage.setItem(PERMISSION_KEY, label);
      }
      if (localStorage.getItem(PERMISSION_KEY) !== 'Allow') return null;
      const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID();
      localStorage.setItem(TOKEN_KEY, token);
      return { token, platform: 'ios' };
    },
    onReceive(listener) {
      const interval = setInterval(() => deliverPushes(listener), POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    unregister: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
