import { workerData } from 'node:worker_threads';
import { createCommandContext } from '../../platform/commands/createCommandContext.js';

const { config, importStepUrls, moduleUrl, exportName, input } = workerData;
const context = { ...createCommandContext(config), importStepUrls };
try {
  await (await import(moduleUrl))[exportName](context, input);
  process.exit(0);
} catch (error) {
  context.logger.error({ err: error }, `catalogue task ${exportName} failed`);
  process.exit(1);
}
