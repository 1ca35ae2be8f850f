/** The entry point of the child process of `runCatalogueTask`. */
import { once } from 'node:events';
import { createCommandContext } from '../../platform/commands/createCommandContext.js';
import { limitHeapGrowth } from './limitHeapGrowth.js';

limitHeapGrowth();
// Exiting rolls the transaction back, and a job is retried by the next server process.
process.on('disconnect', () => process.exit(1));

const [{ config, importStepUrls, moduleUrl, exportName, input }] = await once(process, 'message');
const context = { ...createCommandContext(config), importStepUrls };
try {
  await (await import(moduleUrl))[exportName](context, input);
  process.exit(0);
} catch (error) {
  context.logger.error({ err: error }, `catalogue task ${exportName} failed`);
  process.exit(1);
}
