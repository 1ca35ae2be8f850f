import { CompareScreen } from '../compare/CompareScreen.js';
import { VoiceSettingsScreen } from '../voice/VoiceSettingsScreen.js';
import { CategoryScreen } from './CategoryScreen.js';

export const catalogueScreens = {
  Category: { component: CategoryScreen, path: 'categories/:categoryId' },
  Compare: { component: CompareScreen, path: 'compare' },
  VoiceSettings: { component: VoiceSettingsScreen, path: 'account/voice', requiresSignIn: true },
};
