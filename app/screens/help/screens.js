import { HelpScreen } from './HelpScreen.js';

export const helpScreens = { Help: { component: HelpScreen, path: 'help' } };
