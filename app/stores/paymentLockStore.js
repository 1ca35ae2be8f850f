import { createPersistedStore } from './createPersistedStore.js';

/** Whether a saved-card payment needs the device's authentication. Signing out does not switch it off. */
export const usePaymentLockStore = createPersistedStore({
  name: 'paymentLock',
  initialState: { isEnabled: false },
  isValid: ({ isEnabled }) => typeof isEnabled === 'boolean',
});
