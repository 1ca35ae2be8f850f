import { assignStoreOwners, createPersistedStore } from './createPersistedStore.js';

/** Holds the profile. The token is kept out of it, because it belongs in the device's secure `tokenStore`. */
export const useSessionStore = createPersistedStore({
  name: 'session',
  // `endReason` is why the last session ended: 'signedOut' or 'expired'.
  initialState: { user: null, endReason: null },
  isValid: ({ user }) => user === null || (typeof user?.id === 'string' && typeof user.name === 'string'),
});

let tokenStore;
let token = null;
let pendingAction = null;

export function useUser() {
  return useSessionStore((state) => state.user);
}

export function getSessionToken() {
  return token;
}

/**
 * Call after the stores are hydrated. A token without a profile, or the reverse, is no session.
 * From then on, the account-owned stores follow the session.
 */
export async function restoreSession(deviceTokenStore) {
  tokenStore = deviceTokenStore;
  token = useSessionStore.getState().user ? await tokenStore.getToken().catch(() => null) : null;
  if (!token && useSessionStore.getState().user)
    useSessionStore.setState({ user: null, endReason: 'expired' });
  assignStoreOwners(useSessionStore.getState());
  subscribeToAccountChange(assignStoreOwners);
}

export async function startSession(session) {
  await tokenStore.setToken(session.token);
  token = session.token;
  useSessionStore.setState({ user: session.user, endReason: null });
}

export async function endSession(endReason) {
  token = null;
  useSessionStore.setState({ user: null, endReason });
  await tokenStore.deleteToken();
}

/** Ignores a profile that arrives after its account has signed out. */
export function updateSessionUser(user) {
  if (useSessionStore.getState().user?.id === user.id) useSessionStore.setState({ user });
}

/** Calls `listener({ user, endReason })` after each sign-in and sign-out. Returns the unsubscribe function. */
export function subscribeToAccountChange(listener) {
  return useSessionStore.subscribe((state, previousState) => {
    if (state.user?.id !== previousState.user?.id) listener(state);
  });
}

/** Stores the action to resume after sign-in. */
export function setPendingAction(action) {
  pendingAction = action;
}

export function takePendingAction() {
  const action = pendingAction;
  pendingAction = null;
  return action;
}
