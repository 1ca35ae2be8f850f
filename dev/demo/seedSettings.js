import { fileURLToPath } from 'node:url';
import { importSettingsFile } from '../../server/shop/settings/importSettings.js';

export async function seedSettings(context) {
  await importSettingsFile(context, fileURLToPath(new URL('settings.json', import.meta.url)));
}
