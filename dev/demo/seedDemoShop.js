import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importCatalogueFile } from '../../server/catalogue/import/importCatalogue.js';
import { seedAccounts } from './accounts.js';
import { seedOffers } from './offers.js';
import { seedSettings } from './seedSettings.js';

async function seedCatalogue(context) {
  // Imported on demand, so that starting with a seeded database loads no font, image or PDF library.
  const { writeCatalogue } = await import('./writeCatalogue.js');
  const outputDirectory = await mkdtemp(join(tmpdir(), 'hob-and-hatch-demo-'));
  try {
    await importCatalogueFile(context, await writeCatalogue(outputDirectory, context.clock.now()));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

/**
 * Loads the demo settings, catalogue, offers and logins, unless the database already has accounts.
 * The logins come last, so an interrupted seed runs again at the next start.
 */
export async function seedDemoShop(context) {
  const { rowCount } = await context.pool.query('SELECT FROM users LIMIT 1');
  if (rowCount > 0) return;
  await seedSettings(context);
  await seedCatalogue(context);
  await seedOffers(context);
  await seedAccounts(context);
}
