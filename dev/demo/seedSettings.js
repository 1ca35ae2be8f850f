import { readFile } from 'node:fs/promises';
import { importSettings } from '../../server/settings/importSettings.js';

export async function seedSettings(context) {
  await importSettings(
    context,
    JSON.parse(await readFile(new URL('settings.json', import.meta.url), 'utf8')),
  );
}
