import { VoiceSettingsScreen } from './VoiceSettingsScreen.js';

export const voiceScreens = {
  VoiceSettings: { getComponent: () => VoiceSettingsScreen, path: 'account/voice', requiresSignIn: true },
};
