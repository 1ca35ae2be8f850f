import { VoiceSettingsScreen } from './VoiceSettingsScreen.js';

export const voiceScreens = {
  VoiceSettings: { component: VoiceSettingsScreen, path: 'account/voice', requiresSignIn: true },
};
