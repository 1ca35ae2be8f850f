/** The entry point of the child process that runs one upload. Its parent sends `{ config, upload }`. */
import { once } from 'node:events';
import { createCommandContext } from '../../platform/commands/createCommandContext.js';
import { runUpload } from './runUpload.js';

// Exiting rolls the transaction back, and the job is retried by the next server process.
process.on('disconnect', () => process.exit(1));

const [{ config, upload }] = await once(process, 'message');
const context = createCommandContext(config);
try {
  await runUpload(context, upload);
  process.exit(0);
} catch (error) {
  context.logger.error({ err: error, uploadId: upload.id }, 'catalogue upload failed');
  process.exit(1);
}
