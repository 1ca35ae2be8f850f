import { parseArgs } from 'node:util';
import { importSettingsFile } from '../settings/importSettings.js';
import { resolveFileArgument } from './resolveFileArgument.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

await runDatabaseCommand(async (context) => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const filePath = resolveFileArgument(positionals, 'npm run settings:import -- FILE');
  const { sections, removedDepotIds } = await importSettingsFile(context, filePath);
  console.log(`Imported sections: ${sections.join(', ') || 'none'}.`);
  if (removedDepotIds.length > 0) console.log(`Removed depots: ${removedDepotIds.join(', ')}.`);
});
