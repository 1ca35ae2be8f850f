import { extname } from 'node:path';
import { formatProductCount } from '@hobandhatch/domain/platform/wording.js';
import { exportCatalogue } from '../../catalogue/export/exportCatalogue.js';
import { EXPORT_FORMATS } from '../../catalogue/export/formats.js';
import { readArguments, resolveFileArgument } from '../../platform/commands/commandArguments.js';
import { runDatabaseCommand } from '../../platform/commands/runDatabaseCommand.js';
import { CommandError } from '../../platform/runtime/runCommand.js';

const USAGE = 'npm run catalogue:export -- FILE [--stock]';

await runDatabaseCommand(async (context) => {
  const { argument, values } = readArguments(USAGE, { stock: { type: 'boolean' } });
  const filePath = resolveFileArgument(argument);
  const format = extname(filePath).slice(1).toLowerCase();
  if (!EXPORT_FORMATS.includes(format))
    throw new CommandError(`FILE must end in .${EXPORT_FORMATS.join(' or .')}, received ${argument}`);

  const skuCount = await exportCatalogue(context, { filePath, format, hasStock: values.stock }).catch(
    (error) => {
      throw error.path === filePath
        ? new CommandError(`${filePath} cannot be written (${error.code})`)
        : error;
    },
  );
  console.log(
    `Exported ${formatProductCount(skuCount)} to ${filePath}, ${values.stock ? 'with' : 'without'} stock.`,
  );
});
