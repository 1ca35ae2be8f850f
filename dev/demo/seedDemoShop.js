import { importCatalogue } from '../../server/catalogueImport/importCatalogue.js';
import { seedAccounts } from './accounts.js';
import { seedSettings } from './seedSettings.js';

const gasRange = {
  sku: 'BRN-R6G',
  title: 'Brannock six-burner gas range',
  categoryId: 'cooking',
  priceExVatPence: 288_000,
  stock: 40,
  weightKg: 120,
  options: [
    {
      id: 'gas',
      name: 'Gas type',
      kind: 'select',
      choices: [
        { id: 'natural', label: 'Natural gas', skuSuffix: '-N' },
        { id: 'lpg', label: 'LPG', priceDeltaPence: 6000, skuSuffix: '-P' },
      ],
    },
    {
      id: 'extras',
      name: 'Extras',
      kind: 'addon',
      choices: [{ id: 'castors', label: 'Castors', priceDeltaPence: 7500 }],
    },
  ],
};

/** Loads the demo settings, logins and catalogue, unless the database already has accounts. */
export async function seedDemoShop(context) {
  const { rowCount } = await context.pool.query('SELECT FROM users LIMIT 1');
  if (rowCount > 0) return;
  await seedSettings(context);
  await importCatalogue(context, { categories: [{ id: 'cooking', name: 'Cooking' }], products: [gasRange] });
  await seedAccounts(context);
}
