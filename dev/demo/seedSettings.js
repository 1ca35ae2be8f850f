import { fileURLToPath } from 'node:url';
import { importSettingsFile } from '../../server/staff/settings/importSettings.js';

export async function seedSettings(context, options) {
  await importSettingsFile(context, fileURLToPath(new URL('settings.json', import.meta.url)), options);
}
