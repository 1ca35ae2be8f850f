import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const deviceAuthentication = {
  /** Resolves to false on a device that has neither a passcode nor biometrics. */
  checkAvailability: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  /** Shows `reason` in the system's biometric or passcode prompt. Resolves to true only when that succeeds. */
  authenticateUser: async ({ reason }) => (await authenticateAsync({ promptMessage: reason })).success,
};
