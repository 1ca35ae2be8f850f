const TOKEN_KEY = 'hobandhatch.token';
const REVOCATIONS_KEY = 'hobandhatch.pendingRevocations';

export const tokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  getPendingRevocations: async () => JSON.parse(localStorage.getItem(REVOCATIONS_KEY)) ?? [],
  setPendingRevocations: async (tokens) => localStorage.setItem(REVOCATIONS_KEY, JSON.stringify(tokens)),
};
