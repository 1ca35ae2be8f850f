import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const persistedStores = [];

/**
 * Creates a zustand store that is saved under `name`. Stored state that is not JSON, or that fails
 * `isValid(state)`, is ignored. A change of shape needs a higher `version` and a `migrate` function.
 */
export function createPersistedStore({ name, initialState, isValid, version = 1, migrate }) {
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
  persistedStores.push(store);
  return store;
}

export function hydrateStores() {
  return Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
