import { importSettingsFile } from '../staff/settings/importSettings.js';
import { readArguments, resolveFileArgument } from '../platform/commands/commandArguments.js';
import { runDatabaseCommand } from '../platform/commands/runDatabaseCommand.js';

await runDatabaseCommand(async (context) => {
  const { argument } = readArguments('npm run settings:import -- FILE');
  const { sections, removedDepotIds } = await importSettingsFile(context, resolveFileArgument(argument));
  console.log(`Imported sections: ${sections.join(', ') || 'none'}.`);
  if (removedDepotIds.length > 0) console.log(`Removed depots: ${removedDepotIds.join(', ')}.`);
});
