import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const TOKEN_KEY = 'hobandhatch.token';

export const tokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY),
  setToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY),
};
