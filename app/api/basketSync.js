import { rebaseBasketEdits } from '@hobandhatch/domain/sales/basketEdits.js';
import { useBasketStore } from '../stores/basketStore.js';
import { api } from './client.js';

/** Requests wait this long after an edit, so that the edit is drawn first and quick taps share one request. */
export const EDIT_DEBOUNCE_MS = 300;

let lastSync = Promise.resolve();
let flushTimeout;

/** Sends `basket` if it has pending edits, and returns the server's basket, also after a version conflict. */
async function exchangeBasket({ version, lines, pendingEdits }) {
  if (pendingEdits.length === 0) return api.get('/basket');
  try {
    return await api.put('/basket', { version, lines, editIds: pendingEdits.map((edit) => edit.id) });
  } catch (error) {
    if (error.code === 'basket_conflict') return error.details;
    throw error;
  }
}

async function syncBasket({ shouldRead }) {
  const sentBasket = useBasketStore.getState();
  if (!sentBasket.ownerId || (sentBasket.pendingEdits.length === 0 && !shouldRead)) return;
  const serverBasket = await exchangeBasket(sentBasket);
  const { ownerId, pendingEdits } = useBasketStore.getState();
  if (ownerId === sentBasket.ownerId) useBasketStore.setState(rebaseBasketEdits(serverBasket, pendingEdits));
  await syncBasket({ shouldRead: false });
}

/** Runs one sync at a time. A caller may ignore a rejection, because the edits stay pending for the next sync. */
function enqueueSync(options) {
  const sync = lastSync.then(() => syncBasket(options));
  lastSync = sync.catch(() => {});
  return sync;
}

/** Sends the pending edits. Without any, it makes no request. */
export function flushBasketEdits() {
  if (useBasketStore.getState().pendingEdits.length === 0) return Promise.resolve();
  return enqueueSync({ shouldRead: false });
}

export function scheduleBasketFlush() {
  clearTimeout(flushTimeout);
  flushTimeout = setTimeout(flushBasketEdits, EDIT_DEBOUNCE_MS);
}

/** Sends the pending edits, and takes what other devices have changed. */
export function refreshBasket() {
  return enqueueSync({ shouldRead: true });
}
