import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { api, RequestError } from '../../app/api/client.js';
import { useIdempotentMutation } from '../../app/api/useIdempotentMutation.js';
import { getCheckoutDraft, getOrderScope, getPaymentScope } from '../../app/stores/checkoutStore.js';
import { hydrateStores } from '../../app/stores/createPersistedStore.js';
import { getFormDraft, getFormDraftId, getFormScope } from '../../app/stores/formDraftStore.js';
import { obtainIdempotencyKey } from '../../app/stores/idempotencyKeyStore.js';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const LOST_RESPONSE = new RequestError({ code: 'timeout', message: 'Timed out' });
const KEY_REUSED = new RequestError({ code: 'idempotency_key_reused', message: 'Reused' }, 422);

const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;

/** Posts `body` from a newly mounted hook, failing with `error` if given. Returns the key that was sent. */
async function sendRequest(path, body, error) {
  const post = jest.spyOn(api, 'post').mockImplementation(() => (error ? Promise.reject(error) : {}));
  const { result, unmount } = await renderHook(
    () => useIdempotentMutation({ path, getFingerprint: ({ productId }) => productId }),
    { wrapper },
  );
  await act(() => result.current.mutateAsync(body).catch(() => {}));
  await unmount();
  return post.mock.lastCall[2].idempotencyKey;
}

function storeVersion1State(name, state) {
  return AsyncStorage.setItem(`hobandhatch.${name}`, JSON.stringify({ version: 1, state }));
}

test('a key is stored and reused until a request succeeds', async () => {
  const key = await sendRequest('/quotes', { productId: 'oven' }, LOST_RESPONSE);
  expect(await AsyncStorage.getItem('hobandhatch.idempotencyKeys')).toContain(key);
  expect(await sendRequest('/quotes', { productId: 'oven' })).toBe(key);
  expect(await sendRequest('/quotes', { productId: 'oven' })).not.toBe(key);
});

test('a different fingerprint gets a new key', async () => {
  const key = await sendRequest('/quotes', { productId: 'oven' }, LOST_RESPONSE);
  expect(await sendRequest('/quotes', { productId: 'fryer' })).not.toBe(key);
});

test('a key that the server reports as reused is released', async () => {
  const key = await sendRequest('/quotes', { productId: 'oven' }, KEY_REUSED);
  expect(await sendRequest('/quotes', { productId: 'oven' })).not.toBe(key);
});

test('the keys that release 1.0.0 stored inside drafts are kept', async () => {
  const formDraft = { values: { kind: 'damage', description: 'Dented door' }, photos: [] };
  await storeVersion1State('formDrafts', {
    ownerId: 'owner',
    drafts: { 'order-1': { ...formDraft, idempotencyKey: 'form-key' } },
  });
  await storeVersion1State('checkout', {
    ownerId: 'owner',
    choice: { poNumber: '' },
    drafts: {
      basket: {
        orderId: 'order-2',
        orderRequest: { key: 'order-key', fingerprint: 'lines' },
        payRequest: { key: 'payment-key', fingerprint: 'card' },
      },
    },
  });
  await hydrateStores();

  const draftId = getFormDraftId('order-1', 'damage');
  expect(getFormDraft(draftId)).toEqual(formDraft);
  expect(getCheckoutDraft('basket')).toEqual({ orderId: 'order-2' });
  expect(await obtainIdempotencyKey(getFormScope(draftId))).toBe('form-key');
  expect(await obtainIdempotencyKey(getOrderScope('basket'), 'lines')).toBe('order-key');
  expect(await obtainIdempotencyKey(getPaymentScope('basket'), 'card')).toBe('payment-key');
});
