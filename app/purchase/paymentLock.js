import { usePaymentLockStore } from '../stores/paymentLockStore.js';

const UNAVAILABLE_MESSAGE =
  'Set up Face ID, a fingerprint or a passcode in the settings of this device first.';

/** Resolves to whether a saved card may be charged from this device. */
export async function unlockSavedCards(deviceAuthentication) {
  if (!usePaymentLockStore.getState().isEnabled) return true;
  if (!(await deviceAuthentication.checkAvailability())) {
    throw new Error(
      'Saved cards are locked, and this device has no passcode. Set one, or switch the lock off in Saved cards.',
    );
  }
  return deviceAuthentication.authenticateUser({ reason: 'Pay with your saved card' });
}

/** Changes the setting once the user has authenticated. Removing the device's passcode already needed that. */
export async function changePaymentLock(deviceAuthentication, isEnabled) {
  const isAvailable = await deviceAuthentication.checkAvailability();
  if (isEnabled && !isAvailable) throw new Error(UNAVAILABLE_MESSAGE);
  const reason = `${isEnabled ? 'Lock' : 'Stop locking'} your saved cards`;
  if (!isAvailable || (await deviceAuthentication.authenticateUser({ reason }))) {
    await usePaymentLockStore.setState({ isEnabled });
  }
}
