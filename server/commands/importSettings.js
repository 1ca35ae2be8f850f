import { readArguments, resolveFileArgument } from '../platform/commands/commandArguments.js';
import { runDatabaseCommand } from '../platform/commands/runDatabaseCommand.js';
import { importSettingsFile } from '../staff/settings/importSettings.js';

await runDatabaseCommand(async (context) => {
  const { argument, values } = readArguments('npm run settings:import -- FILE [--overwrite]', {
    overwrite: { type: 'boolean' },
  });
  const { sections, keptSections, removedDepotIds } = await importSettingsFile(
    context,
    resolveFileArgument(argument),
    { shouldOverwrite: values.overwrite },
  );
  console.log(`Imported sections: ${sections.join(', ') || 'none'}.`);
  if (keptSections.length > 0) {
    console.log(
      `Kept the later back-office changes to: ${keptSections.join(', ')}. --overwrite replaces them.`,
    );
  }
  if (removedDepotIds.length > 0) console.log(`Removed depots: ${removedDepotIds.join(', ')}.`);
});
