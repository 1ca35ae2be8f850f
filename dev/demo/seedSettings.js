import { fileURLToPath } from 'node:url';
import { importSettingsFile } from '../../server/settings/importSettings.js';

export async function seedSettings(context) {
  await importSettingsFile(context, fileURLToPath(new URL('settings.json', import.meta.url)));
}
