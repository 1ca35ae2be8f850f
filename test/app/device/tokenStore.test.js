import { tokenStore } from '../../../app/device/tokenStore.js';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

test('the token is kept in secure storage until it is deleted', async () => {
  await tokenStore.setToken('secret');
  expect(await tokenStore.getToken()).toBe('secret');
  await tokenStore.deleteToken();
  expect(await tokenStore.getToken()).toBeNull();
});
