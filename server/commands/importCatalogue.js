import { importCatalogueFile } from '../catalogueImport/importCatalogue.js';
import { CommandError } from './runCommand.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (context) => {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new CommandError('Usage: npm run catalogue:import -- FILE');
  const { productCount } = await importCatalogueFile(context, filePath);
  console.log(`Imported ${productCount} products.`);
});
