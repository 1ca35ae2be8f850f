import { HelpScreen } from './HelpScreen.js';

export const helpScreens = { Help: { getComponent: () => HelpScreen, path: 'help' } };
