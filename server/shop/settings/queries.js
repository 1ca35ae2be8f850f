import { queryRow } from '../../platform/database/query.js';

/** Returns the named sections of the shop settings as one object. */
export async function getSettings(database, sections) {
  const { settings } = await queryRow(
    database,
    'SELECT json_object_agg(section, value) AS settings FROM shop_settings WHERE section = ANY($1)',
    [sections],
  );
  return settings;
}

export async function updateSettings(database, settings) {
  await queryRow(database, 'UPDATE shop_settings SET value = $1::jsonb -> section WHERE $1 ? section', [
    settings,
  ]);
}
