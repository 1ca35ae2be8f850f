import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const TOKEN_KEY = 'hobandhatch.token';
const REVOCATIONS_KEY = 'hobandhatch.pendingRevocations';

export const tokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
  /** The tokens of signed-out sessions that the server has not revoked yet. */
  getPendingRevocations: async () => JSON.parse(await getItemAsync(REVOCATIONS_KEY)) ?? [],
  setPendingRevocations: (tokens) => setItemAsync(REVOCATIONS_KEY, JSON.stringify(tokens)),
};
