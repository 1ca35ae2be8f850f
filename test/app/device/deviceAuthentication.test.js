import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { deviceAuthentication } from '../../../app/device/deviceAuthentication.js';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('with the security level %s, availability is %s', async (level, expectedAvailability) => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel[level]);
  expect(await deviceAuthentication.checkAvailability()).toBe(expectedAvailability);
});

test.each([
  [{ success: true }, true],
  [{ success: false, error: 'user_cancel' }, false],
  [{ success: false, error: 'not_enrolled' }, false],
])('the native result %j gives %s, and the passcode fallback stays enabled', async (result, expected) => {
  authenticateAsync.mockResolvedValueOnce(result);
  expect(await deviceAuthentication.authenticateUser({ reason: 'Pay £12.00' })).toBe(expected);
  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Pay £12.00' });
});
