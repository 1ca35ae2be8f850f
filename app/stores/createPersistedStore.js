import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const registeredStores = [];
let hasHydrationStarted = false;

/**
 * Creates a zustand store that is saved under `name`. Stored state that is not JSON, or that fails
 * `isValid(state)`, is ignored. A change of shape needs a higher `version` and a `migrate` function.
 *
 * With `isAccountOwned`, the state has an `ownerId`, which is null for a guest. It is reset when its owner signs
 * out or another account signs in. It survives an expired session, and a guest's passes to the account that signs in.
 * `getExpiredState(state)` and `getAdoptedState(guestState, ownerId)` may change the state at those two moments.
 */
export function createPersistedStore({ name, isValid, version = 1, migrate, ...options }) {
  if (hasHydrationStarted)
    throw new Error(`store "${name}" was created after hydration: import it in persistedStores.js`);
  const initialState = { ...options.initialState, ...(options.isAccountOwned && { ownerId: null }) };
  const store = create(
    persist(() => initialState, {
      name: `hobandhatch.${name}`,
      storage: createJSONStorage(() => AsyncStorage),
      version,
      migrate,
      skipHydration: true,
      merge: (stored, current) => (stored && isValid(stored) ? { ...current, ...stored } : current),
    }),
  );
  registeredStores.push({ ...options, store });
  return store;
}

/** Hydrates in the order of creation, so that a store's `migrate` can write to an earlier store. */
export async function hydrateStores() {
  hasHydrationStarted = true;
  for (const { store } of registeredStores) await store.persist.rehydrate();
}

function assignStoreOwner({ store, getExpiredState, getAdoptedState }, { user, endReason }) {
  const state = store.getState();
  const ownerId = user?.id ?? null;
  if (state.ownerId === ownerId) return;
  if (!state.ownerId) store.setState({ ...getAdoptedState?.(state, ownerId), ownerId });
  else if (user || endReason !== 'expired') store.setState({ ...store.getInitialState(), ownerId });
  else if (getExpiredState) store.setState(getExpiredState(state));
}

/** Applies `session`, a `{ user, endReason }`, to every store that `isAccountOwned`. */
export function assignStoreOwners(session) {
  for (const entry of registeredStores) {
    if (entry.isAccountOwned) assignStoreOwner(entry, session);
  }
}
